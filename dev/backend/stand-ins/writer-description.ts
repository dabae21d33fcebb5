import type { DescriptionInput } from '@pulang/backend/gateways/language-model'
import { translatePet } from '@pulang/backend/i18n/pets'
import { createTranslator } from '@pulang/backend/i18n/translator'
import type { PetFacts } from '@pulang/shared/contracts/assistant'
import type { Locale } from '@pulang/shared/rules/locale'
import { formatRinggit } from '@pulang/shared/rules/money'

const translatePhrase = createTranslator({
  en: {
    greeting: 'Meet {{name}}!',
    single: 'This {{species}} is looking for a loving home.',
    group: 'These {{size}} companions are looking for loving homes.',
    newborn: 'Less than a month old.',
    oneMonth: 'About a month old.',
    months: 'About {{months}} months old.',
    years: 'About {{years}} years old.',
    breed: 'Breed: {{breed}}.',
    notes: 'What we have learnt so far: {{notes}}.',
    vaccinated: 'Already vaccinated.',
    unvaccinated: 'Not vaccinated yet.',
    spayed: 'Already neutered.',
    unspayed: 'Not neutered yet.',
    fee: 'The adoption fee is {{amount}}.',
    location: 'You are welcome to visit in {{location}}.',
    invitation: 'If you can offer a safe home for life, send a message and tell us about yourself.',
  },
  ms: {
    greeting: 'Kenali {{name}}!',
    single: 'Seekor {{species}} sedang mencari keluarga yang penyayang.',
    group: '{{size}} ekor {{species}} sedang mencari keluarga yang penyayang.',
    newborn: 'Umurnya belum sebulan.',
    oneMonth: 'Umurnya kira-kira sebulan.',
    months: 'Umurnya kira-kira {{months}} bulan.',
    years: 'Umurnya kira-kira {{years}} tahun.',
    breed: 'Baka: {{breed}}.',
    notes: 'Yang kami tahu setakat ini: {{notes}}.',
    vaccinated: 'Sudah divaksin.',
    unvaccinated: 'Belum divaksin.',
    spayed: 'Sudah dimandulkan.',
    unspayed: 'Belum dimandulkan.',
    fee: 'Yuran adopsi ialah {{amount}}.',
    location: 'Anda dialu-alukan untuk melawat di {{location}}.',
    invitation:
      'Jika anda boleh memberi rumah yang selamat seumur hidup, hantar mesej dan ceritakan tentang diri anda.',
  },
  zh: {
    greeting: '来认识{{name}}吧！',
    single: '这只{{species}}正在寻找一个有爱的家。',
    group: '这 {{size}} 只{{species}}正在寻找有爱的家。',
    newborn: '还不满一个月大。',
    oneMonth: '大约一个月大。',
    months: '大约 {{months}} 个月大。',
    years: '大约 {{years}} 岁。',
    breed: '品种是{{breed}}。',
    notes: '我们目前了解到：{{notes}}。',
    vaccinated: '已经接种疫苗。',
    unvaccinated: '还没有接种疫苗。',
    spayed: '已经绝育。',
    unspayed: '还没有绝育。',
    fee: '领养费是 {{amount}}。',
    location: '欢迎到 {{location}} 来探望。',
    invitation: '如果你愿意提供一个安全、长久的家，请发消息给我们，聊聊你的情况。',
  },
})

type Sentence = string | false | null | undefined

function describeAge(locale: Locale, months: number): string {
  if (months === 0) return translatePhrase(locale, 'newborn')
  if (months === 1) return translatePhrase(locale, 'oneMonth')
  if (months < 24) return translatePhrase(locale, 'months', { months })
  return translatePhrase(locale, 'years', { years: Math.floor(months / 12) })
}

function composeIntroduction(locale: Locale, facts: PetFacts): Sentence[] {
  const { name, breed, ageMonths, groupSize: size = 1 } = facts
  const species = translatePet(locale, `species.${facts.species ?? 'other'}`).toLowerCase()
  return [
    name && translatePhrase(locale, 'greeting', { name }),
    translatePhrase(locale, size > 1 ? 'group' : 'single', { species, size }),
    typeof ageMonths === 'number' && describeAge(locale, ageMonths),
    breed && translatePhrase(locale, 'breed', { breed }),
  ]
}

function composeDetails({ locale, keywords, facts }: DescriptionInput): Sentence[] {
  const { vaccinated, spayed, feeSen = 0 } = facts
  const notes = keywords
    .split(/[,;\n，、；。]|\.(?:\s|$)/)
    .map((note) => note.trim())
    .filter(Boolean)
  const noteList =
    locale === 'zh' ? notes.join('、') : new Intl.ListFormat(`${locale}-MY`).format(notes)
  return [
    noteList && translatePhrase(locale, 'notes', { notes: noteList }),
    vaccinated !== undefined && translatePhrase(locale, vaccinated ? 'vaccinated' : 'unvaccinated'),
    spayed !== undefined && translatePhrase(locale, spayed ? 'spayed' : 'unspayed'),
    feeSen > 0 && translatePhrase(locale, 'fee', { amount: formatRinggit(feeSen) }),
  ]
}

export function composeDescription(input: DescriptionInput): string {
  const { locale, facts } = input
  const location = facts.city ?? facts.state
  const closing = [
    location && translatePhrase(locale, 'location', { location }),
    translatePhrase(locale, 'invitation'),
  ]
  return [composeIntroduction(locale, facts), composeDetails(input), closing]
    .map((sentences) => sentences.filter(Boolean).join(locale === 'zh' ? '' : ' '))
    .filter(Boolean)
    .join('\n\n')
}
