import { hash } from 'node:crypto'
import type { ImportedField, RowValues } from './parse-row'

export type ValueHashes = Partial<Record<ImportedField, string>>

const HASH_LENGTH = 12

function hashValue(value: unknown): string {
  return hash('sha256', JSON.stringify(value), 'base64url').slice(0, HASH_LENGTH)
}

/** A date of birth is hashed instead of the age that it gives, which changes with time. */
export function hashValues({ values, birthDay }: RowValues): ValueHashes {
  const stableValues = birthDay === undefined ? values : { ...values, ageMonths: { birthDay } }
  return Object.fromEntries(
    Object.entries(stableValues).map(([field, value]) => [field, hashValue(value)]),
  )
}

/** Ignores case, and the zeros that a spreadsheet drops from "007". */
function normalizeCode(code: string): string {
  return code
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Dash}/gu, '-')
    .replace(/^0+(\d+)$/, '$1')
}

/**
 * Returns a function that gives each row of one file its key. A row without a code is identified by
 * its values and by how many identical rows precede it, so the same file never adds it twice.
 */
export function createImportKeyBuilder(): (code: string, valueHashes: ValueHashes) => string {
  const occurrenceCounts = new Map<string, number>()
  return (code, valueHashes) => {
    if (code) return normalizeCode(code)
    const rowHash = hashValue(valueHashes)
    const occurrence = (occurrenceCounts.get(rowHash) ?? 0) + 1
    occurrenceCounts.set(rowHash, occurrence)
    // Normalised codes are lower-case, so none can collide with this prefix.
    return `ROW:${rowHash}:${occurrence}`
  }
}
