import { z } from 'zod'
import { STATE_NAMES } from '../geo/states'
import { LOCALES } from '../rules/locale'
import { countCodePoints } from '../rules/text'

// PostgreSQL can store neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u
// Zero-width characters, direction marks and blank fillers, which `trim` keeps.
const INVISIBLE_TEXT = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164]+$/

/** Trimmed user text. Lengths count code points, as PostgreSQL's `char_length` does. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => (INVISIBLE_TEXT.test(text) ? '' : text))
    .check(({ value, issues }) => {
      const length = countCodePoints(value)
      const issue = { origin: 'string', inclusive: true, input: value } as const
      if (length < minLength) issues.push({ ...issue, code: 'too_small', minimum: minLength })
      if (length > maxLength) issues.push({ ...issue, code: 'too_big', maximum: maxLength })
      if (UNSTORABLE_CHARACTER.test(value)) {
        issues.push({ code: 'custom', input: value, message: 'Contains an invalid character' })
      }
    })
    .meta({ minLength, maxLength })
}

/** A number in a query string. Clients supply a number; the server receives its text. */
export function createQueryNumberSchema(
  minimum: number,
  maximum: number,
): z.ZodCoercedNumber<number> {
  return z.coerce.number<number>().min(minimum).max(maximum)
}

// Lower-cased so that an id compares equal to the one PostgreSQL returns.
export const idSchema = z.uuid().toLowerCase()
export const idParamsSchema = z.object({ id: idSchema })

// Judged in UTC, as it is stored, so that an offset cannot move a time out of the range.
function hasSupportedYear(dateOrTimestamp: string): boolean {
  const year = new Date(dateOrTimestamp).getUTCFullYear()
  return year >= 1900 && year <= 2999
}

const YEAR_RANGE_MESSAGE = 'Expected a year from 1900 to 2999'
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)

export const localeSchema = z.enum(LOCALES)
export const stateSchema = z.enum(STATE_NAMES)
export const queryBooleanSchema = z.union([z.boolean(), z.stringbool()])

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
})

export const pointQuerySchema = z.object({
  lat: createQueryNumberSchema(-90, 90),
  lng: createQueryNumberSchema(-180, 180),
})

export const pageQuerySchema = z.object({
  cursor: z.string().max(400).optional(),
  limit: createQueryNumberSchema(1, 100).int().default(20),
})
export type PageQuery = z.output<typeof pageQuerySchema>

/** The record version that an edit was based on. A stale value is rejected with VERSION_CONFLICT. */
export const baseVersionSchema = z.int32().min(1).optional()
