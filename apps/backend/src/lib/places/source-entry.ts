import { createTextSchema } from '@pulang/shared/contracts/fields'
import {
  newPlaceSchema,
  placeFieldsSchema,
  type NewPlace,
  type PlaceFields,
} from '@pulang/shared/contracts/places'
import { PLACE_LIMITS } from '@pulang/shared/rules/places'
import { isInMalaysia } from '../geo/malaysia'
import { parseStateName } from '../geo/state-names'
import { toPlaceFields } from './place-record'

export interface SkippedEntry {
  /** Where the entry is in the file, such as "row 12" or "node/123", and its name. */
  label: string
  skipReason: string
}

interface AcceptedEntry {
  label: string
  sourceRef: string
  fields: PlaceFields
  warnings: string[]
}

/** One row or OpenStreetMap element of an imported file. */
export type SourceEntry = SkippedEntry | AcceptedEntry

/** Absent text is an empty string. */
interface SourceValues extends Pick<NewPlace, 'type' | 'lat' | 'lng' | 'services'> {
  sourceRef: string
  name: string
  address: string
  city: string
  state: string
  phone: string
  hours: string
}

const sourcedPlaceSchema = newPlaceSchema.extend({
  sourceRef: createTextSchema(1, PLACE_LIMITS.maxSourceRefLength),
})

export function buildEntryLabel(position: string, name: string): string {
  return name ? `${position} (${name})` : position
}

/** Applies the rules that every source shares. A bad optional value is dropped with a warning. */
export function buildSourceEntry(label: string, values: SourceValues): SourceEntry {
  const { lat, lng } = values
  if (!isInMalaysia(values)) {
    const hint = isInMalaysia({ lat: lng, lng: lat }) ? '; lat and lng seem to be swapped' : ''
    return { label, skipReason: `outside Malaysia (${lat}, ${lng})${hint}` }
  }
  if (values.name === '') return { label, skipReason: 'no name' }

  const warnings: string[] = []
  const state = parseStateName(values.state)
  if (values.state && !state) {
    warnings.push(`state "${values.state}" is not recognised; used the nearest town's`)
  }
  const [phone, hours, city] = (['phone', 'hours', 'city'] as const).map((field) => {
    const { data } = placeFieldsSchema.shape[field].safeParse(values[field])
    if (values[field] && !data) warnings.push(`${field} "${values[field]}" is not valid; left out`)
    return data || undefined
  })

  const { data, error } = sourcedPlaceSchema.safeParse({ ...values, state, phone, hours, city })
  if (data) return { label, sourceRef: data.sourceRef, fields: toPlaceFields(data), warnings }
  const issues = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`)
  return { label, skipReason: issues.join('; ') }
}
