import type { Core } from '@pulang/backend/assembly/feature'
import { photosApi } from '@pulang/shared/contracts/photos'
import type { ApiClient } from '../api-client'
import type { SampleAccountName } from './accounts'

/** Samples are created through the API, so they obey the same rules as real data. */
export interface SampleContext {
  clients: Record<SampleAccountName, ApiClient>
  core: Core
}

/** Returns the id of the uploaded photo. */
export async function uploadPicture(client: ApiClient, picture: Buffer): Promise<string> {
  const file = new File([new Uint8Array(picture)], 'picture.jpg')
  const photo = await client.call(photosApi.uploadPhoto, { body: {}, file })
  return photo.id
}
