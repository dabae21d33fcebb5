import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { parseRinggit } from '@pulang/shared/rules/money'
import { MAX_COLOUR_COUNT, type Colour, type Gender, type Species } from '@pulang/shared/rules/pets'
import { truncateText } from '@pulang/shared/rules/text'
import { createAliasLookup, splitIntoWords } from '../words'
import { parseDate } from './parse-date'
import type { CellResult } from './problems'

const UNSURE_ALIASES = `not sure, unsure, unknown, unk, u, dont know, tbc, tak pasti, tidak pasti,
  tak tahu, tidak tahu, tidak diketahui, 不确定, 不確定, 不知道, 不详, 未知`

const findSpecies = createAliasLookup<Species>({
  cat: 'cats, kitten, kittens, feline, kucing, anak kucing, 猫, 貓, 猫咪, 小猫, 幼猫',
  dog: 'dogs, puppy, puppies, pup, canine, anjing, anak anjing, 狗, 犬, 狗狗, 小狗, 幼犬',
  rabbit: 'rabbits, bunny, arnab, 兔, 兔子',
  bird: 'birds, parrot, budgie, cockatiel, burung, 鸟, 鳥, 鹦鹉',
  other: `others, hamster, guinea pig, ferret, hedgehog, sugar glider, mouse, rat, tortoise, turtle,
    reptile, fish, lain, lain-lain, tikus belanda, kura-kura, ikan, 其他, 仓鼠, 豚鼠, 乌龟`,
})

const findGender = createAliasLookup<Gender | 'ambiguous'>({
  male: 'm, boy, jantan, j, lelaki, 公, 雄, 雄性, 男',
  female: 'f, girl, betina, perempuan, 母, 雌, 雌性, 女',
  unknown: `mixed, both, campur, campuran, ${UNSURE_ALIASES}`,
  // "Boy" or "betina".
  ambiguous: 'b',
})

const findAnswer = createAliasLookup({
  yes: `y, true, 1, done, complete, completed, vaccinated, fully vaccinated, spayed,
    neutered, ya, sudah, dah, ada, lengkap, 是, 有, 已, 已接种, 已绝育`,
  no: `n, false, 0, not yet, none, not vaccinated, unvaccinated, not spayed, not neutered,
    intact, tidak, tak, belum, tiada, 否, 不, 没有, 无, 未, 未接种, 未绝育`,
  unsure: UNSURE_ALIASES,
  // "X" is a tick or a cross, and "T" is "true" or "tidak".
  ambiguous: 'x, t',
})
const ANSWER_VALUES = { yes: true, no: false, unsure: null }

const findColourName = createAliasLookup({
  black: 'hitam, 黑',
  white: 'putih, 白',
  grey: 'gray, silver, kelabu, 灰',
  brown: 'chocolate, tan, brindle, coklat, perang, 棕, 褐',
  orange: 'ginger, oren, oyen, jingga, 橘, 橙',
  cream: 'beige, fawn, krim, 米',
  other: 'lain',
  calico: 'kaliko',
  tortoiseshell: 'tortie',
  tuxedo: '',
})
const COAT_COLOURS: Record<string, Colour[]> = {
  calico: ['white', 'orange', 'black'],
  tortoiseshell: ['black', 'orange'],
  tuxedo: ['black', 'white'],
}

// As in "1 250" and "1.250,00". A bare "1.250" is ambiguous, so it stays unrecognised.
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\d)( (?=\d{3}\b)|\.(?=\d{3},))/

const findFeeWord = createAliasLookup({
  free: 'foc, none, nil, no fee, percuma, tiada, 免费, 免費',
})

const findStatusWord = createAliasLookup({
  unavailable: `adopted, rehomed, archived, deceased, dead, died, euthanised, released, reclaimed,
    transferred, not available, not for adoption, diadopsi, sudah diadopsi, diambil, sudah diambil,
    mati, dilepaskan, 已领养, 已被领养, 死亡, 已去世`,
})

export function isUnsure(text: string): boolean {
  return /^[?？]+$/.test(text) || findAnswer(text) === 'unsure'
}

/** Whether a status cell says that the animal is no longer up for adoption. */
export function isUnavailableStatus(text: string): boolean {
  return findStatusWord(text) !== undefined
}

export function parseText(text: string, maxLength: number): CellResult<string> {
  // A code point has at most two code units, so the rest of a huge cell need not be counted.
  const value =
    text.length <= maxLength ? text : truncateText(text.slice(0, 2 * maxLength + 2), maxLength)
  return value === text ? { value } : { value, problem: 'shortened' }
}

export function parseSpecies(text: string): CellResult<Species> {
  const value = findSpecies(text)
  return value ? { value } : { problem: 'unrecognised' }
}

export function parseGender(text: string): CellResult<Gender> {
  const value = isUnsure(text) ? 'unknown' : findGender(text.replace(/^♂/, 'm').replace(/^♀/, 'f'))
  if (value === 'ambiguous') return { problem: 'ambiguous' }
  return value ? { value } : { problem: 'unrecognised' }
}

/** Null means "not sure". A past date means yes; `today` is in days since 1970. */
export function parseAnswer(text: string, today: number): CellResult<boolean | null> {
  const answer = isUnsure(text)
    ? 'unsure'
    : findAnswer(text.replace(/^[✓✔✅☑√]/, 'yes').replace(/^[✗✘❌]/, 'no'))
  if (answer === 'ambiguous') return { problem: 'ambiguous' }
  if (answer) return { value: ANSWER_VALUES[answer] }

  const days = [parseDate(text, 'dmy'), parseDate(text, 'mdy')].flatMap(({ value }) => value ?? [])
  if (days.length === 0) return { problem: 'unrecognised' }
  // A future date may be a first appointment or a booster.
  return Math.min(...days) <= today ? { value: true } : { problem: 'ambiguous' }
}

export function parseColours(text: string): CellResult<Colour[]> {
  const words = splitIntoWords(text.replace(/\p{Script=Han}/gu, ' $& '))
  const names = words.flatMap((word) => findColourName(word) ?? [])
  const colours = [...new Set(names.flatMap((name) => COAT_COLOURS[name] ?? (name as Colour)))]
  if (colours.length === 0) return { problem: 'unrecognised' }
  const value = colours.slice(0, MAX_COLOUR_COUNT)
  return colours.length > MAX_COLOUR_COUNT ? { value, problem: 'shortened' } : { value }
}

export function parseQuantity(text: string): CellResult<number> {
  const [, digits] =
    /^\+?(\d+)(?:[.,]0{1,2})? *(?:ekor|pets?|只|隻)?$/i.exec(text.normalize('NFKC')) ?? []
  if (digits === undefined) return { problem: 'unrecognised' }
  const value = Number(digits)
  return value >= 1 && value <= LISTING_LIMITS.maxGroupSize
    ? { value }
    : { problem: 'out_of_range' }
}

/** Parses ringgit into sen. */
export function parseFee(text: string): CellResult<number> {
  const amount = text
    .normalize('NFKC')
    .replace(/^\+| ?(ringgit|myr|rm|令吉|\/-)$/gi, '')
    .replace(THOUSANDS_SEPARATOR_PATTERN, '')
  const value = findFeeWord(text) ? 0 : parseRinggit(amount)
  if (value === undefined) return { problem: 'unrecognised' }
  return value <= LISTING_LIMITS.maxFeeSen ? { value } : { problem: 'out_of_range' }
}
