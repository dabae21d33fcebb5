import type { Place } from '@pulang/shared/contracts/places'
import { getMinuteOfWeek, getOpenStatus } from '@pulang/shared/rules/weekly-schedule'
import type { PlaceRow } from '../db/places'

export function toPlace(row: PlaceRow, now: Date): Place {
  return {
    id: row.id,
    type: row.type,
    name: row.name,
    address: row.address,
    city: row.city,
    state: row.state,
    lat: row.lat,
    lng: row.lng,
    phone: row.phone,
    hours: row.hours,
    services: row.services,
    sourceRef: row.sourceRef,
    version: row.version,
    schedule: row.schedule,
    openStatus: getOpenStatus(row.schedule, getMinuteOfWeek(now)),
  }
}
