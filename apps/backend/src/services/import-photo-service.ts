import { createHash } from 'node:crypto'
import type { PhotoMatch } from '@pulang/shared/contracts/imports'
import { getPhotoVisibility, LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { listPhotoCandidates } from '../db/listing-codes'
import { findListing, lockListing, updateListings } from '../db/listings'
import { ApiError, requireFound } from '../lib/api-error'
import { matchPhotos } from '../lib/imports/match-photos'
import { buildListingRecord, toListingFields } from '../lib/listings/listing-record'
import type { Actor, Context } from './context'
import { assertNotHidden, requireOwnListing } from './listing-access'
import type { PhotoService } from './photo-service'

/** Returns a version 8 UUID that is the same each time a file is sent for a listing. */
function derivePhotoId(listingId: string, content: Buffer): string {
  const digest = createHash('sha256').update(listingId).update(content).digest('hex')
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5')
}

/** Adds photos to imported listings in bulk. */
export class ImportPhotoService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
  ) {}

  async matchPhotos(actor: Actor, fileNames: string[]): Promise<PhotoMatch[]> {
    return matchPhotos(fileNames, await listPhotoCandidates(this.context.database, actor.id))
  }

  async addPhoto(actor: Actor, listingId: string, content: Buffer): Promise<void> {
    const { database, clock } = this.context
    requireOwnListing(await findListing(database, listingId), actor)
    const photoId = derivePhotoId(listingId, content)
    await this.photos.createPhoto(actor, content, { id: photoId })

    await database.runTransaction(async (transaction) => {
      const row = requireFound(await lockListing(transaction, listingId))
      if (row.photoIds.includes(photoId)) return
      assertNotHidden(row)
      const photoIds = [...row.photoIds, photoId]
      if (photoIds.length > LISTING_LIMITS.maxPhotoCount) throw new ApiError('PHOTO_LIMIT_REACHED')

      await this.photos.attachPhotos(transaction, {
        ownerId: actor.id,
        subject: { type: 'listing', id: listingId },
        photoIds,
        visibility: getPhotoVisibility(row.visibleStatus),
      })
      const now = clock.now()
      const fields = { ...toListingFields(row, now), photoIds }
      await updateListings(
        transaction,
        [buildListingRecord(listingId, fields, now, row.birthDay)],
        now,
      )
    })
  }
}
