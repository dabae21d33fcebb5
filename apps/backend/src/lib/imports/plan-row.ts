import { isDeepStrictEqual } from 'node:util'
import type { ImportProblem } from '@pulang/shared/contracts/imports'
import { EMPTY_LISTING_FIELDS, type ListingFields } from '@pulang/shared/contracts/listings'
import type { ImportAction, ImportColumn } from '@pulang/shared/rules/imports'
import {
  findMissingRequirements,
  isPublicStatus,
  type ListingStatus,
} from '@pulang/shared/rules/listing-lifecycle'
import { resolveLocation } from '../listings/listing-location'
import { toListingFields, type StoredListingFields } from '../listings/listing-record'
import { cleanCell } from '../tables/sheet'
import type { ValueHashes } from './identify-rows'
import { normalizeTownName } from './parse-location'
import { FIELD_COLUMNS, type ImportedField, type ImportedValues } from './parse-row'
import type { ParsedRow } from './parse-spreadsheet'
import { buildProblem } from './problems'

/** The listing that a row refers to. */
export interface MatchedListing extends StoredListingFields {
  id: string
  visibleStatus: ListingStatus
  /** The key that it was found by: an import key, or its own id. */
  importKey: string
  valueHashes: ValueHashes
}

export interface RowPlan {
  action: ImportAction
  /** The listing after the import; absent if the row is skipped. */
  fields?: ListingFields
  changedColumns: ImportColumn[]
  problems: ImportProblem[]
}

function planSkip(problem: ImportProblem): RowPlan {
  return { action: 'skipped', changedColumns: [], problems: [problem] }
}

/** Adds what the listing needs before publishing, except photos and columns already reported. */
function addMissingRequirements(problems: ImportProblem[], fields: ListingFields): ImportProblem[] {
  const missingProblems = findMissingRequirements(fields).flatMap((requirement) => {
    if (requirement === 'photo') return []
    const column = requirement === 'location' ? 'state' : requirement
    if (problems.some((problem) => problem.column === column)) return []
    const isTooShort = column === 'description' && fields.description !== ''
    return buildProblem(isTooShort ? 'too_short' : 'missing', column)
  })
  return [...problems, ...missingProblems]
}

/** Compares a stored value as it would be read back from an export. */
function isSameValue(field: ImportedField, storedValue: unknown, cellValue: unknown): boolean {
  if (typeof storedValue !== 'string') return isDeepStrictEqual(storedValue, cellValue)
  const text = cleanCell(storedValue)
  if (field === 'description') return text === cellValue
  const singleLine = text.replaceAll('\n', ' ')
  return (field === 'city' ? normalizeTownName(singleLine) : singleLine) === cellValue
}

function applyValues(
  current: ListingFields,
  values: ImportedValues,
  row: ParsedRow,
): ListingFields {
  const species = values.species ?? current.species ?? row.defaults.species ?? null
  const state = values.state ?? current.state ?? row.defaults.state
  // A new state resets the town, unless the row names one.
  const city = state === current.state ? values.city : row.values.city
  return { ...current, ...values, species, ...resolveLocation(current, { state, city }) }
}

export function planCreation(row: ParsedRow, hasNamesake: boolean): RowPlan {
  if (row.rejection) return planSkip(row.rejection)
  const fields = applyValues(EMPTY_LISTING_FIELDS, row.values, row)
  const problems = addMissingRequirements(row.problems, fields)
  if (hasNamesake) {
    problems.push(buildProblem('possible_duplicate', 'name', fields.name))
  }
  return { action: 'created', fields, changedColumns: [], problems }
}

/** A three-way merge: only the cells that changed since the last import are applied. */
export function planUpdate(row: ParsedRow, listing: MatchedListing, now: Date): RowPlan {
  const { visibleStatus } = listing
  const isClosed = visibleStatus === 'adopted' || visibleStatus === 'archived'
  if (row.rejection && row.rejection.code !== 'not_adoptable') return planSkip(row.rejection)
  if (row.rejection && !isClosed) return planSkip(buildProblem('still_listed'))

  const current = toListingFields(listing, now)
  const problems = [...row.problems]
  const isDescriptionTooShort =
    isPublicStatus(visibleStatus) &&
    findMissingRequirements({ ...current, ...row.values }).includes('description')
  const changes: ImportedValues = {}
  for (const field of Object.keys(row.values) as ImportedField[]) {
    if (isSameValue(field, current[field], row.values[field])) continue
    if (row.valueHashes[field] === listing.valueHashes[field]) {
      // An age differs from its unchanged cell simply because time has passed.
      if (field !== 'ageMonths') problems.push(buildProblem('edited_in_app', FIELD_COLUMNS[field]))
    } else if (field === 'description' && isDescriptionTooShort) {
      problems.push(buildProblem('too_short_to_stay_published', 'description'))
    } else {
      Object.assign(changes, { [field]: row.values[field] })
    }
  }

  const fields = applyValues(current, changes, row)
  const changedColumns = (Object.keys(FIELD_COLUMNS) as ImportedField[])
    .filter((field) => fields[field] !== current[field])
    .map((field) => FIELD_COLUMNS[field])
  if (changedColumns.length > 0 && visibleStatus === 'hidden') {
    return planSkip(buildProblem('hidden'))
  }
  const action = changedColumns.length > 0 ? 'updated' : 'unchanged'
  return {
    action,
    fields,
    changedColumns,
    problems: isClosed ? problems : addMissingRequirements(problems, fields),
  }
}
