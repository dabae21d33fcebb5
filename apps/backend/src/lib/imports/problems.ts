import type { ImportProblem } from '@pulang/shared/contracts/imports'
import {
  IMPORT_LIMITS,
  type ImportColumn,
  type ImportProblemCode,
} from '@pulang/shared/rules/imports'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { truncateText } from '@pulang/shared/rules/text'

/** A cell's value, a problem, or both when the value had to be adjusted. */
export interface CellResult<Value> {
  value?: Value
  problem?: ImportProblemCode
}

const MAX_EXCERPT_LENGTH = 60
const { minDescriptionLength } = LISTING_LIMITS

const MESSAGES: Record<ImportProblemCode, (column: string, value: string) => string> = {
  missing: (column) => `${column} is needed before publishing.`,
  too_short: (column) => `${column} needs ${minDescriptionLength} characters before publishing.`,
  shortened: (column, value) => `${column} "${value}" is too long and was shortened.`,
  unrecognised: (column, value) => `${column} "${value}" is not recognised and was left out.`,
  out_of_range: (column, value) => `${column} "${value}" is out of range and was left out.`,
  ambiguous: (column, value) => `${column} "${value}" is ambiguous and was left out.`,
  ambiguous_age_unit: (column, value) =>
    `${column} "${value}" could be months or years. Add the unit, or set ageUnit.`,
  ambiguous_date: (column, value) =>
    `${column} "${value}" could be day/month or month/day. Use YYYY-MM-DD, or set dateOrder.`,
  possible_duplicate: (_column, value) =>
    `The row has no code, and the account already has a pet named "${value}". Set sameName=update if it is that pet.`,
  edited_in_app: (column) => `${column} was edited in the app after the last import, and was kept.`,
  too_short_to_stay_published: (column) =>
    `${column} was kept: a published listing needs ${minDescriptionLength} characters.`,
  duplicate_code: (_column, value) => `The row has the same code as row ${value}.`,
  code_too_long: (column) => `${column} exceeds ${IMPORT_LIMITS.maxCodeLength} characters.`,
  extra_cells: () => 'The row has more cells than columns. Quote text that contains the separator.',
  not_adoptable: () => 'The file marks this animal as not for adoption.',
  still_listed: () => 'The file marks this animal as not for adoption, but its listing is open.',
  hidden: () => 'The listing is hidden by moderation and cannot be changed.',
}

export function toExcerpt(text: string): string {
  return truncateText(text.slice(0, 4 * MAX_EXCERPT_LENGTH), MAX_EXCERPT_LENGTH)
}

export function buildProblem(
  code: ImportProblemCode,
  column: ImportColumn | null = null,
  text = '',
): ImportProblem {
  const value = toExcerpt(text)
  return { code, column, value, message: MESSAGES[code](column ?? '', value) }
}
