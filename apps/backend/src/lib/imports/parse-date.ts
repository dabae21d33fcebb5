import type { DateOrder } from '@pulang/shared/rules/imports'
import { millisecondsInDay } from 'date-fns/constants'
import { isExists } from 'date-fns/isExists'
import type { CellResult } from './problems'

// The spreadsheet serial number of 1970-01-01.
const UNIX_EPOCH_SERIAL = 25_569

/** English and Malay. */
const MONTH_PATTERNS = [
  /^jan(uar[yi])?$/,
  /^feb(ruar[yi])?$/,
  /^(mar(ch)?|mac)$/,
  /^apr(il)?$/,
  /^(may|mei)$/,
  /^june?$/,
  /^jul(y|ai)?$/,
  /^(aug(ust)?|ogos?)$/,
  /^sep(t|tember)?$/,
  /^o[ck]t(ober)?$/,
  /^nov(ember)?$/,
  /^(dec|dis)(ember)?$/,
]
const TIME_PATTERN = /(t|,? +)\d\d?:\d\d.*$/
const FILLER_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th|hb)\b/g

type DateParts = [year: string, month: string, day: string]

function splitDate(text: string): string[] {
  const dateText = text.normalize('NFKC').toLowerCase().replace(TIME_PATTERN, '')
  const compactParts = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(dateText)?.slice(1)
  return compactParts ?? dateText.replace(FILLER_PATTERN, '').match(/\d+|[a-z]+/g) ?? []
}

function toMonthNumber(month: string): number {
  return Number(month) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1
}

function toEpochDay([yearText, monthText, dayText]: DateParts): number | undefined {
  if (!/^(\d\d){1,2}$/.test(yearText)) return undefined
  const year = Number(yearText.padStart(4, '20'))
  const [monthIndex, day] = [toMonthNumber(monthText) - 1, Number(dayText)]
  return isExists(year, monthIndex, day)
    ? Date.UTC(year, monthIndex, day) / millisecondsInDay
    : undefined
}

/** Returns the date, in days since 1970, under each order in which it is valid. */
function readInBothOrders(text: string): Partial<Record<DateOrder, number>> {
  if (/^[34]\d{4}(\.\d+)?$/.test(text)) {
    const epochDay = Math.floor(Number(text)) - UNIX_EPOCH_SERIAL
    return { dmy: epochDay, mdy: epochDay }
  }
  const [first, second, third, ...rest] = splitDate(text)
  if (!first || !second || !third || rest.length > 0) return {}
  const dmy = toEpochDay([third, second, first])
  const mdy = toEpochDay([third, first, second])
  if (first.length <= 2 && /^\d+$/.test(first + second)) return { dmy, mdy }

  // A leading year or a month name leaves one reading, which says nothing about other dates.
  const epochDay = /^\d{4}$/.test(first) ? toEpochDay([first, second, third]) : (dmy ?? mdy)
  return { dmy: epochDay, mdy: epochDay }
}

/** Returns the order that the file's own dates prove, as 25/12/2024 proves day first. */
export function inferDateOrder(texts: string[]): DateOrder | undefined {
  const readings = texts.map(readInBothOrders)
  const provesDmy = readings.some(({ dmy, mdy }) => dmy !== undefined && mdy === undefined)
  const provesMdy = readings.some(({ dmy, mdy }) => mdy !== undefined && dmy === undefined)
  if (provesDmy === provesMdy) return undefined
  return provesDmy ? 'dmy' : 'mdy'
}

/** Returns the date in days since 1970. `order` is used only if both readings are valid. */
export function parseDate(text: string, order: DateOrder | undefined): CellResult<number> {
  const readings = readInBothOrders(text)
  const { dmy = readings.mdy, mdy = readings.dmy } = readings
  if (dmy === undefined) return { problem: 'unrecognised' }
  if (dmy === mdy) return { value: dmy }
  return order ? { value: readings[order] } : { problem: 'ambiguous_date' }
}
