import type { Photo } from '@pulang/shared/contracts/photos'
import { addHours } from 'date-fns/addHours'
import { deleteExpiredGrants, findGrantedPhoto, upsertPhotoGrants } from '../db/photo-grants'
import type { PhotoRow } from '../db/photos'
import { requireFound } from '../lib/api-error'
import { addPhotoUrl } from '../lib/photos/photo-url'
import type { Actor, Context } from './context'

export const GRANT_KEY_PREFIX = 'grants/'
const GRANT_HOURS = 1

export type PhotoMapper = (photo: PhotoRow) => Photo

/** Lets moderators load hidden photos. An image element sends no token, so the URL is the credential. */
export class PhotoGrantService {
  constructor(private readonly context: Context) {}

  /** Returns a function that replaces the key of each of `photos` with a temporary one. */
  async grantPhotos(moderator: Actor, photos: PhotoRow[]): Promise<PhotoMapper> {
    const { database, clock, settings } = this.context
    const photoIds = photos.map(({ id }) => id)
    const expiresAt = addHours(clock.now(), GRANT_HOURS)
    const grants = await upsertPhotoGrants(database, moderator.sessionId, photoIds, expiresAt)
    const keys = new Map(grants.map(({ id, photoId }) => [photoId, `${GRANT_KEY_PREFIX}${id}`]))
    return (photo) =>
      addPhotoUrl(settings.PUBLIC_URL, { ...photo, key: requireFound(keys.get(photo.id)) })
  }

  async resolveDirectory(grantId: string): Promise<string> {
    const { database, clock, mediaStore } = this.context
    const { key } = requireFound(await findGrantedPhoto(database, grantId, clock.now()))
    return mediaStore.resolveDirectory(key)
  }

  purgeExpiredGrants(): Promise<void> {
    return deleteExpiredGrants(this.context.database, this.context.clock.now())
  }
}
