import type { StateName } from '@pulang/shared/geo/states'
import { createAliasLookup, splitIntoWords } from '../words'

/** The other names of each state, separated by commas. */
export const STATE_ALIASES: Record<StateName, string> = {
  Johor: 'johore, jhr, 柔佛',
  Kedah: 'kdh, 吉打',
  Kelantan: 'ktn, 吉兰丹, 吉蘭丹',
  'Kuala Lumpur': 'kl, wpkl, k lumpur, kul, 吉隆坡',
  Labuan: 'lbn, 纳闽, 納閩',
  Melaka: 'malacca, mlk, 马六甲, 馬六甲',
  'Negeri Sembilan': 'negri sembilan, n sembilan, n9, ns, nsn, 森美兰, 森美蘭',
  Pahang: 'phg, 彭亨',
  Perak: 'prk, 霹雳, 霹靂',
  Perlis: 'pls, 玻璃市',
  'Pulau Pinang': 'penang, p pinang, pinang, png, 槟城, 檳城',
  Putrajaya: 'pjy, 布城',
  Sabah: 'sbh, 沙巴',
  Sarawak: 'swk, 砂拉越',
  Selangor: 'sgr, sel, 雪兰莪, 雪蘭莪',
  Terengganu: 'trengganu, trg, 登嘉楼, 登嘉樓',
}

const findState = createAliasLookup(STATE_ALIASES)

const TITLE_PATTERN =
  /^(wilayah persekutuan|federal territory( of)?|w ?p) | (darul \w+|indera kayangan|malaysia)$|州$/g

/** Recognises a state by its Malay, English or Chinese name, its full title or its abbreviation. */
export function parseStateName(text: string): StateName | undefined {
  return findState(splitIntoWords(text).join(' ').replace(TITLE_PATTERN, ''))
}
