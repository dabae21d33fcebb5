import type { NewPlace, PlaceFields } from '@pulang/shared/contracts/places'
import { projectToMercator } from '@pulang/shared/geo/distance'
import type { WeeklySchedule } from '@pulang/shared/rules/weekly-schedule'
import { findNearestTown } from '../geo/malaysia'
import { splitIntoWords } from '../words'
import { compileHours, UNKNOWN_HOURS } from './opening-hours'

// PostgreSQL's levenshtein() rejects long arguments.
const MAX_SEARCH_WORD_LENGTH = 100

/** The stored fields and the values derived from them. */
export interface PlaceRecord extends PlaceFields {
  id: string
  sourceRef: string
  sortPoint: string
  searchWords: string[]
  schedule: WeeklySchedule | null
  openMinutes: string
  scheduleDate: string | null
}

export function toSearchWords(text: string): string[] {
  return splitIntoWords(text).map((word) =>
    Array.from(word).slice(0, MAX_SEARCH_WORD_LENGTH).join(''),
  )
}

/** Returns the fields of `place` and nothing else, with defaults for those that are absent. */
export function toPlaceFields(place: NewPlace): PlaceFields {
  const { type, name, lat, lng, address = '', phone = null, hours = null, services = [] } = place
  const fields = { type, name, lat, lng, address, phone, hours, services }
  if (place.state && place.city !== undefined) {
    return { ...fields, state: place.state, city: place.city }
  }
  const town = findNearestTown(place)
  const state = place.state ?? town.state
  return { ...fields, state, city: place.city ?? (state === town.state ? town.city : '') }
}

/** `date` is today in Malaysia, as YYYY-MM-DD. */
export function buildPlaceRecord(
  { id, sourceRef }: { id: string; sourceRef: string },
  fields: PlaceFields,
  date: string,
): PlaceRecord {
  const { x, y } = projectToMercator(fields)
  const { schedule, isDateDependent } = fields.hours
    ? compileHours(fields.hours, fields.state, date)
    : UNKNOWN_HOURS
  const openRanges = schedule?.open.map(([start, end]) => `[${start},${end})`) ?? []
  return {
    ...fields,
    id,
    sourceRef,
    sortPoint: `(${x},${y})`,
    searchWords: toSearchWords(`${fields.name} ${fields.city}`),
    schedule,
    openMinutes: `{${openRanges.join(',')}}`,
    scheduleDate: isDateDependent ? date : null,
  }
}
