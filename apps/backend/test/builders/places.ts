import type { ApiClient } from '@pulang/dev-backend/api-client'
import { placesApi, type NewPlace } from '@pulang/shared/contracts/places'
import { PETALING_JAYA } from './points'

export function createPlace(admin: ApiClient, fields: Partial<NewPlace> & { id?: string } = {}) {
  const body = { type: 'vet', name: 'Klinik Contoh', ...PETALING_JAYA, ...fields } as const
  return admin.call(placesApi.createPlace, { body })
}
