import type { Enhancement } from '@pulang/shared/contracts/assistant'
import type { OwnPhoto } from '@pulang/shared/contracts/photos'
import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import { findOriginalPhotoId } from '../db/enhancements'
import { findPhotoVisibility } from '../db/photos'
import { ApiError } from '../lib/api-error'
import type { VisionPool } from '../lib/vision/vision-pool'
import type { Actor, Context } from './context'
import type { PhotoService } from './photo-service'

export class EnhancementService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
    private readonly vision: VisionPool,
  ) {}

  /** Creates a new photo. A discarded one is never attached, so the sweep removes it. */
  async enhancePhoto(actor: Actor, photoId: string, allowsCrop: boolean): Promise<Enhancement> {
    const { database, mediaStore } = this.context
    const { key } = await this.photos.getOwnPhoto(actor, photoId)
    // A copy would be served at a new address, which would undo the moderation.
    if ((await findPhotoVisibility(database, key)) === 'hidden') throw new ApiError('ITEM_HIDDEN')

    const { content, ...changes } = await this.vision.runTask('enhanceImage', {
      content: await mediaStore.readFile(key, PHOTO_FILE_NAMES.full),
      allowsCrop,
    })
    const photo = await this.photos.createPhoto(actor, Buffer.from(content), { enhanced: true })
    await database.runTransaction((transaction) =>
      this.photos.attachPhotos(transaction, {
        ownerId: actor.id,
        subject: { type: 'enhancement', id: photo.id },
        photoIds: [photoId],
        visibility: 'private',
      }),
    )
    return { photo, ...changes }
  }

  /** Returns null for a photo that is not an enhanced copy. */
  async getOriginalPhoto(actor: Actor, photoId: string): Promise<OwnPhoto | null> {
    await this.photos.getOwnPhoto(actor, photoId)
    const originalId = await findOriginalPhotoId(this.context.database, photoId)
    return originalId ? this.photos.getOwnPhoto(actor, originalId) : null
  }
}
