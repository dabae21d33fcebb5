import type { ReportFields } from '@pulang/shared/contracts/reports'
import { toCellCentre } from '@pulang/shared/geo/grid'
import type { StateName } from '@pulang/shared/geo/states'
import { isFutureTime } from '@pulang/shared/rules/reports'
import { ApiError } from '../api-error'
import { assertInMalaysia, findNearestTown } from '../geo/malaysia'

export const DEFAULT_REPORT_FIELDS = {
  placeLabel: '',
  petName: null,
  description: '',
  gender: 'unknown',
  colours: [],
  custody: null,
  microchip: null,
} satisfies Partial<ReportFields>

/** The normalised fields of a report, with the columns derived from them. */
export interface ReportRecord extends ReportFields {
  areaLat: number
  areaLng: number
  state: StateName
  city: string
}

/** Rejects a future time. One within the skew of a phone's clock is taken to mean `now`. */
export function resolveSeenTime(timestamp: string, now: Date): string {
  if (isFutureTime(timestamp, now)) throw new ApiError('TIME_IN_FUTURE')
  return new Date(Math.min(Date.parse(timestamp), now.getTime())).toISOString()
}

export function buildReportRecord(
  fields: ReportFields & { city?: string },
  now: Date,
): ReportRecord {
  const { kind, species, lat, lng, placeLabel, description, gender, photoIds } = fields
  assertInMalaysia({ lat, lng })
  const area = toCellCentre({ lat, lng }, 'report')
  // The town is public, so it must depend on the grid cell and not on the exact point.
  const { state, city } = findNearestTown(area)
  return {
    kind,
    species,
    lat,
    lng,
    description,
    gender,
    photoIds,
    state,
    city,
    areaLat: area.lat,
    areaLng: area.lng,
    // A label that only named the previous town follows the pin.
    placeLabel: placeLabel && placeLabel !== fields.city ? placeLabel : city,
    lastSeenAt: resolveSeenTime(fields.lastSeenAt, now),
    petName: fields.petName || null,
    colours: [...new Set(fields.colours)],
    custody: kind === 'found' ? fields.custody : null,
    microchip: fields.microchip || null,
  }
}
