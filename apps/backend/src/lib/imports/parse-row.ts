import type { ImportOptions, ImportProblem } from '@pulang/shared/contracts/imports'
import type { ListingFields } from '@pulang/shared/contracts/listings'
import { computeAgeMonths, estimateBirthDay, MAX_AGE_MONTHS } from '@pulang/shared/rules/age'
import type { DateOrder, ImportColumn } from '@pulang/shared/rules/imports'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { parseStateName } from '../geo/state-names'
import { parseAge } from './parse-age'
import { parseDate } from './parse-date'
import { normalizeTownName, parseLocality } from './parse-location'
import {
  isUnsure,
  parseAnswer,
  parseColours,
  parseFee,
  parseGender,
  parseQuantity,
  parseSpecies,
  parseText,
} from './parse-values'
import { buildProblem, type CellResult } from './problems'

/** The listing fields that a spreadsheet can set, and the column that each is reported under. */
export const FIELD_COLUMNS = {
  name: 'name',
  species: 'species',
  breed: 'breed',
  ageMonths: 'age',
  gender: 'gender',
  colours: 'colours',
  vaccinated: 'vaccinated',
  spayed: 'spayed',
  state: 'state',
  city: 'city',
  description: 'description',
  groupSize: 'quantity',
  feeSen: 'fee',
} as const satisfies Partial<Record<keyof ListingFields, ImportColumn>>

export type ImportedField = keyof typeof FIELD_COLUMNS
export type ImportedValues = Partial<Pick<ListingFields, ImportedField>>

/** The text of each column; an empty string where the cell is blank or the column is absent. */
export type RowTexts = Record<ImportColumn, string>

export interface RowValues {
  /** Has no key for a blank or unreadable cell, so that such a cell never erases anything. */
  values: ImportedValues
  /** Days since 1970, if the row has a date of birth. */
  birthDay?: number
  problems: ImportProblem[]
}

// Malaysia's date is up to one day ahead of the UTC date.
function getLatestToday(now: Date): number {
  return estimateBirthDay(0, now) + 1
}

function parseBirthDay(text: string, order: DateOrder | undefined, now: Date): CellResult<number> {
  const { value, problem } = parseDate(text, order)
  if (value === undefined) return isUnsure(text) ? {} : { problem }
  const isInRange =
    value <= getLatestToday(now) && value > estimateBirthDay(MAX_AGE_MONTHS + 1, now)
  return isInRange ? { value } : { problem: 'out_of_range' }
}

function parseLocation(
  texts: RowTexts,
): Pick<ImportedValues, 'state' | 'city'> & { problem?: ImportProblem } {
  const state = parseStateName(texts.state)
  if (state) return { state, city: normalizeTownName(texts.city) }

  // The state column may hold a town, and the town column may be the only one.
  const column = texts.state ? 'state' : 'city'
  const { city, states } = parseLocality(texts[column])
  const givenCity = column === 'state' ? normalizeTownName(texts.city) : ''
  if (states.length === 1) return { state: states[0], city: givenCity || city }
  if (states.length > 1) return { city, problem: buildProblem('ambiguous', 'state', texts[column]) }
  if (column === 'city') return { city }
  return { city: givenCity, problem: buildProblem('unrecognised', 'state', texts.state) }
}

export function parseRow(texts: RowTexts, options: ImportOptions, now: Date): RowValues {
  const location = parseLocation(texts)
  const problems = location.problem ? [location.problem] : []

  function readCell<Value>(
    column: ImportColumn,
    parseCell: (text: string) => CellResult<Value>,
    text = texts[column],
  ): Value | undefined {
    if (text === '') return undefined
    const { value, problem } = parseCell(text)
    if (problem) problems.push(buildProblem(problem, column, text))
    return value
  }

  const birthDay = readCell('birthDate', (text) => parseBirthDay(text, options.dateOrder, now))
  const values: ImportedValues = {
    name: readCell('name', (text) => parseText(text, LISTING_LIMITS.maxNameLength)),
    species: readCell('species', parseSpecies),
    breed: readCell('breed', (text) => parseText(text, LISTING_LIMITS.maxBreedLength)),
    ageMonths:
      birthDay === undefined
        ? readCell('age', (text) => (isUnsure(text) ? {} : parseAge(text, options.ageUnit)))
        : computeAgeMonths(birthDay, now),
    gender: readCell('gender', parseGender),
    colours: readCell('colours', parseColours),
    vaccinated: readCell('vaccinated', (text) => parseAnswer(text, getLatestToday(now))),
    spayed: readCell('spayed', (text) => parseAnswer(text, getLatestToday(now))),
    state: location.state,
    city: readCell(
      'city',
      (text) => parseText(text, LISTING_LIMITS.maxCityLength),
      location.city ?? '',
    ),
    description: readCell('description', (text) =>
      parseText(text, LISTING_LIMITS.maxDescriptionLength),
    ),
    groupSize: readCell('quantity', parseQuantity),
    feeSen: readCell('fee', parseFee),
  }
  const presentEntries = Object.entries(values).filter(([, value]) => value !== undefined)
  return { values: Object.fromEntries(presentEntries), birthDay, problems }
}
