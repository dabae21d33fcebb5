import { placesApi } from '@pulang/shared/contracts/places'
import { staffApi } from '@pulang/shared/contracts/staff'
import { createPlace } from '../../builders/places'
import { PETALING_JAYA } from '../../builders/points'
import { defineRow, toIdRequest } from '../row'

// Statuses: visitor, stranger, owner, moderator, admin.
export const DIRECTORY_ROWS = [
  defineRow(placesApi.listPlaces, [200, 200, 200, 200, 200]),
  defineRow(placesApi.listPlaces, [200, 200, 200, 200, 200], () => ({ query: PETALING_JAYA })),
  defineRow(placesApi.listPlacePins, [200, 200, 200, 200, 200], () => ({ query: PETALING_JAYA })),
  defineRow(placesApi.getPlace, [200, 200, 200, 200, 200], ({ place }) => toIdRequest(place)),
  defineRow(placesApi.createPlace, [401, 403, 403, 403, 201], () => ({
    body: { type: 'vet', name: 'Klinik Contoh', ...PETALING_JAYA },
  })),
  defineRow(placesApi.updatePlace, [401, 403, 403, 403, 200], ({ place }) =>
    toIdRequest(place, { name: 'Klinik Baru' }),
  ),
  defineRow(placesApi.deletePlace, [401, 403, 403, 403, 200], async ({ admin }) =>
    toIdRequest(await createPlace(admin)),
  ),
  defineRow(placesApi.previewHours, [401, 403, 403, 403, 200], () => ({
    query: { hours: 'Mo-Fr 09:00-18:00', state: 'Selangor' },
  })),

  defineRow(staffApi.listStaff, [401, 403, 403, 403, 200]),
  defineRow(staffApi.changeRole, [401, 403, 403, 403, 200], ({ moderator }) => ({
    body: { address: moderator.email, role: 'moderator' },
  })),
]
