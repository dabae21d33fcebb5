import { MAX_AGE_MONTHS } from '@pulang/shared/rules/age'
import type { AgeUnit } from '@pulang/shared/rules/imports'
import type { CellResult } from './problems'

const UNITS = [
  { pattern: /^(y|yo|yrs?|years?|thn?|tahun|[岁歲年])$/, monthCount: 12 },
  { pattern: /^(m|mos?|mn?ths?|months?|bln|bulan|[个個]?月)$/, monthCount: 1 },
  // Four weeks count as a month, as rescuers count them.
  { pattern: /^(w|wks?|weeks?|minggu|[周週]|[个個]?星期)$/, monthCount: 1 / 4 },
  { pattern: /^(d|days?|hari|天)$/, monthCount: 1 / 30 },
]

const CHINESE_DIGITS = '零一二三四五六七八九'
const QUALIFIER_PATTERN =
  /\b(about|around|approx(imately)?|est(imated)?|old|and|dan|lebih kurang|lebih|anggaran|kira-kira|sekitar)\b|大?约|左右|[大多~±+()]|[.,](?!\d)/g
const RANGE_PATTERN = /\d\D*(-|–|\/|\bto\b|\bor\b|hingga|atau|至|到)\s*\d|[<>]/
const AMOUNT_PATTERN = /(\d+(?:\.\d+)?) *([^\d ]+) */g

function replaceNumberWords(text: string): string {
  return text
    .replaceAll('两', '二')
    .replace(/[一二三四五六七八九]/g, (digit) => String(CHINESE_DIGITS.indexOf(digit)))
    .replace(/(\d?)十(\d?)/g, (_match, tens: string, ones: string) => `${tens || 1}${ones || 0}`)
    .replace(/\bse(?=tahun|bulan|minggu)/g, '1 ')
    .replace(/^(setengah tahun|half a year|半年)$|(?<=tahun )setengah$|(?<=[岁歲年])半$/, '6 m')
}

/** Returns the unit that a header such as "Umur (bulan)" states. */
export function findHeaderAgeUnit(header: string): AgeUnit | undefined {
  const statesMonths = /month|mth|bulan|月/i.test(header)
  const statesYears = /year|yrs|tahun|[岁歲]/i.test(header)
  if (statesMonths === statesYears) return undefined
  return statesMonths ? 'months' : 'years'
}

/** Parses "3 bulan", "2 yrs", "1y 6m" or "两岁半" into whole months. `unit` is for a bare number. */
export function parseAge(cell: string, unit: AgeUnit | undefined): CellResult<number> {
  const text = replaceNumberWords(cell.normalize('NFKC').toLowerCase())
    .replace(QUALIFIER_PATTERN, ' ')
    .replace(/(?<=\d),(?=\d)/, '.')
    .trim()
  if (/^(0|newborn|baru lahir|新生)$/.test(text)) return { value: 0 }
  if (RANGE_PATTERN.test(text)) return { problem: 'ambiguous' }
  const isBareNumber = /^\d+(\.\d+)?$/.test(text)
  if (isBareNumber && !unit) return { problem: 'ambiguous_age_unit' }

  const fullText = isBareNumber ? `${text} ${unit}` : text
  const monthCounts = Array.from(fullText.matchAll(AMOUNT_PATTERN), ([, amount, unitText = '']) => {
    const matchedUnit = UNITS.find(({ pattern }) => pattern.test(unitText))
    return Number(amount) * (matchedUnit?.monthCount ?? NaN)
  })
  const ageMonths = Math.floor(monthCounts.reduce((sum, monthCount) => sum + monthCount, 0))
  const isFullyRead = monthCounts.length > 0 && fullText.replace(AMOUNT_PATTERN, '') === ''
  if (!isFullyRead || Number.isNaN(ageMonths)) return { problem: 'unrecognised' }
  return ageMonths > MAX_AGE_MONTHS ? { problem: 'out_of_range' } : { value: ageMonths }
}
