import type {
  CutenessHistoryQuery,
  CutenessRequest,
  CutenessResult,
} from '@pulang/shared/contracts/assistant'
import type { Page } from '@pulang/shared/contracts/endpoint'
import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import { deleteCutenessResults, listCutenessResults, upsertCutenessResult } from '../db/cuteness'
import type { Transaction } from '../db/database'
import { detachPhotos } from '../db/photos'
import { findUser } from '../db/users'
import { translateAssistant } from '../i18n/assistant'
import { ApiError, requireFound } from '../lib/api-error'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import { addPhotoUrl } from '../lib/photos/photo-url'
import { scorePhoto } from '../lib/vision/score-photo'
import type { VisionPool } from '../lib/vision/vision-pool'
import type { AiQuotaService } from './ai-quota-service'
import type { Actor, Context } from './context'
import type { PhotoService } from './photo-service'

export class CutenessService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
    private readonly quota: AiQuotaService,
    private readonly vision: VisionPool,
  ) {}

  async scoreCuteness(actor: Actor, { photoId, petId }: CutenessRequest): Promise<CutenessResult> {
    const { database, mediaStore, clock } = this.context
    const { id, key, placeholder, url, width, height } = await this.photos.getOwnPhoto(
      actor,
      photoId,
    )
    const measurements = await this.quota.runWithQuota(actor, async () =>
      this.vision.runTask('measureAnimals', await mediaStore.readFile(key, PHOTO_FILE_NAMES.full)),
    )
    // Thrown outside runWithQuota: the detector ran, so the call is not refunded.
    if (!measurements) throw new ApiError('NO_PET_FOUND')

    const { locale } = requireFound(await findUser(database, actor.id))
    const { tipCodes, ...points } = scorePhoto(measurements)
    const tips = tipCodes.map((tipCode) => translateAssistant(locale, `tip.${tipCode}`))
    const result = { id, ...points, tips, scoredAt: clock.now().toISOString() }
    await database.runTransaction(async (transaction) => {
      // The attachment keeps a photo that only the history shows from being swept.
      await this.photos.attachPhotos(transaction, {
        ownerId: actor.id,
        subject: { type: 'cuteness', id },
        photoIds: [id],
        visibility: 'private',
      })
      await upsertCutenessResult(transaction, { ...result, ownerId: actor.id, petId })
    })
    return { ...result, photo: { id, key, placeholder, url, width, height } }
  }

  async listHistory(actor: Actor, query: CutenessHistoryQuery): Promise<Page<CutenessResult>> {
    const { database, settings } = this.context
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) =>
        listCutenessResults(database, { ownerId: actor.id, petId: query.petId }, range),
      getCursor: (row) => [row.scoredAt, row.id],
    })
    return mapPage(page, (row) => ({ ...row, photo: addPhotoUrl(settings.PUBLIC_URL, row.photo) }))
  }

  deleteResult(actor: Actor, photoId: string): Promise<void> {
    return this.context.database.runTransaction((transaction) =>
      this.deleteResults(transaction, actor, { photoId }),
    )
  }

  async deleteResults(
    transaction: Transaction,
    actor: Actor,
    filter: { photoId: string } | { petId: string },
  ): Promise<void> {
    for (const resultId of await deleteCutenessResults(transaction, actor.id, filter)) {
      await detachPhotos(transaction, { type: 'cuteness', id: resultId })
    }
  }
}
