import { randomBytes, randomUUID } from 'node:crypto'
import type { OwnPhoto } from '@pulang/shared/contracts/photos'
import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import pLimit from 'p-limit'
import type { Transaction } from '../db/database'
import {
  findPhoto,
  findPhotoVisibility,
  insertPhoto,
  lockOwnedPhotos,
  replaceAttachments,
  type OwnPhotoRow,
  type PhotoRow,
  type PhotoSubject,
  type PhotoVisibility,
} from '../db/photos'
import { ApiError, requireFound } from '../lib/api-error'
import { encodeLinkPreview, encodePhoto, LINK_PREVIEW } from '../lib/photos/encode-photo'
import { addPhotoUrl } from '../lib/photos/photo-url'
import type { Actor, Context } from './context'

// Leaves two of libuv's four threads free for file reads.
const MAX_CONCURRENT_ENCODES = 2
const MAX_QUEUED_ENCODES = 32

interface Attachment {
  ownerId: string
  subject: PhotoSubject
  photoIds: string[]
  visibility: PhotoVisibility
}

export class PhotoService {
  private readonly encodeQueue = pLimit(MAX_CONCURRENT_ENCODES)

  constructor(private readonly context: Context) {}

  async createPhoto(
    actor: Actor,
    content: Buffer,
    { id = randomUUID(), enhanced = false }: { id?: string; enhanced?: boolean } = {},
  ): Promise<OwnPhoto> {
    const { database, settings } = this.context
    const photo =
      (await findPhoto(database, id)) ??
      (await this.storePhoto({ id, ownerId: actor.id, enhanced }, content))
    if (photo.ownerId !== actor.id) throw new ApiError('ID_CONFLICT')
    return addPhotoUrl(settings.PUBLIC_URL, photo)
  }

  async getOwnPhoto(actor: Actor, photoId: string): Promise<OwnPhoto> {
    const photo = await findPhoto(this.context.database, photoId)
    if (photo?.ownerId !== actor.id) throw new ApiError('NOT_FOUND')
    return addPhotoUrl(this.context.settings.PUBLIC_URL, photo)
  }

  /** Makes `photoIds` the subject's only photos, and returns them in order. */
  async attachPhotos(transaction: Transaction, attachment: Attachment): Promise<PhotoRow[]> {
    const { ownerId, subject, photoIds, visibility } = attachment
    const photos = await lockOwnedPhotos(transaction, ownerId, photoIds)
    if (photos.length !== photoIds.length) throw new ApiError('PHOTO_NOT_OWNED')
    await replaceAttachments(transaction, subject, photoIds, visibility)
    return photos
  }

  /** Returns the directory of a file that may be served. A link preview is made on first use. */
  async prepareFile(
    key: string,
    fileName: string,
  ): Promise<{ directory: string; isPublic: boolean }> {
    const { database, mediaStore } = this.context
    const visibility = await findPhotoVisibility(database, key)
    if (!visibility || visibility === 'hidden') throw new ApiError('NOT_FOUND')

    if (fileName === LINK_PREVIEW.fileName && !mediaStore.hasFile(key, fileName)) {
      const source = await mediaStore.readFile(key, PHOTO_FILE_NAMES.full)
      const preview = await this.queueEncode(() => encodeLinkPreview(source))
      await mediaStore.writeFile(key, fileName, preview)
    }
    return { directory: mediaStore.resolveDirectory(key), isPublic: visibility === 'public' }
  }

  // Files are written before the row, so an acknowledged photo always has its files.
  private async storePhoto(
    photo: { id: string; ownerId: string; enhanced: boolean },
    content: Buffer,
  ): Promise<OwnPhotoRow> {
    const { database, mediaStore, clock } = this.context
    const { files, ...image } = await this.queueEncode(() => encodePhoto(content))
    const key = randomBytes(16).toString('hex')
    await Promise.all(
      Object.entries(files).map(([fileName, file]) => mediaStore.writeFile(key, fileName, file)),
    )
    const row = await insertPhoto(database, { ...photo, ...image, key, createdAt: clock.now() })
    if (row) return row

    // A concurrent request with the same id inserted first.
    await mediaStore.deleteFiles(key)
    return requireFound(await findPhoto(database, photo.id))
  }

  private queueEncode<Result>(encode: () => Promise<Result>): Promise<Result> {
    if (this.encodeQueue.pendingCount >= MAX_QUEUED_ENCODES) throw new ApiError('SERVER_BUSY')
    return this.encodeQueue(encode)
  }
}
