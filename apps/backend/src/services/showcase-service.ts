import { randomUUID } from 'node:crypto'
import {
  DEFAULT_SHOWCASE_FIELDS,
  type NewShowcase,
  type Showcase,
  type ShowcaseChanges,
} from '@pulang/shared/contracts/showcases'
import type { Transaction } from '../db/database'
import { acquireLock } from '../db/locks'
import { detachPhotos } from '../db/photos'
import {
  countShowcases,
  deleteShowcase,
  findShowcase,
  insertShowcase,
  listShowcases,
  lockShowcase,
  updateShowcase,
  type NewShowcaseRecord,
  type ShowcaseRow,
} from '../db/showcases'
import { ApiError, requireFound } from '../lib/api-error'
import { formatMalaysiaDate } from '../lib/malaysia-date'
import { requireOwned } from '../lib/ownership'
import { hasEffectiveChanges } from '../lib/versioning'
import type { Actor, Context } from './context'
import type { CutenessService } from './cuteness-service'
import type { PhotoService } from './photo-service'
import { toShowcase } from './showcase-views'

const MAX_SHOWCASE_COUNT = 50

function isPublicShowcase({ isPublic, isHidden }: ShowcaseRow): boolean {
  return isPublic && !isHidden
}

export class ShowcaseService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
    private readonly cuteness: CutenessService,
  ) {}

  async listOwnShowcases(actor: Actor): Promise<Showcase[]> {
    const rows = await listShowcases(this.context.database, actor.id)
    return rows.map((row) => toShowcase(row, this.context))
  }

  async getShowcase(actor: Actor | undefined, showcaseId: string): Promise<Showcase> {
    const row = requireFound(await findShowcase(this.context.database, showcaseId))
    if (row.ownerId !== actor?.id && !isPublicShowcase(row)) throw new ApiError('NOT_FOUND')
    return toShowcase(row, this.context)
  }

  createShowcase(actor: Actor, { id = randomUUID(), ...input }: NewShowcase): Promise<Showcase> {
    this.assertNotFutureBirthday(input.birthday)
    return this.context.database.runTransaction((transaction) =>
      this.storeShowcase(transaction, actor, { id, ...DEFAULT_SHOWCASE_FIELDS, ...input }),
    )
  }

  /** Inserts `record`, or returns the profile that an earlier request with its id created. */
  async storeShowcase(
    transaction: Transaction,
    owner: Actor,
    record: NewShowcaseRecord,
  ): Promise<Showcase> {
    await acquireLock(transaction, `showcases:${owner.id}`)
    if (await insertShowcase(transaction, owner.id, record, this.context.clock.now())) {
      const showcaseCount = await countShowcases(transaction, owner.id)
      if (showcaseCount > MAX_SHOWCASE_COUNT) throw new ApiError('SHOWCASE_LIMIT_REACHED')
      await this.attachPhotos(transaction, owner, record)
    }
    const row = await findShowcase(transaction, record.id)
    if (row?.ownerId !== owner.id) throw new ApiError('ID_CONFLICT')
    return toShowcase(row, this.context)
  }

  updateShowcase(
    actor: Actor,
    showcaseId: string,
    { baseVersion, ...changes }: ShowcaseChanges,
  ): Promise<Showcase> {
    this.assertNotFutureBirthday(changes.birthday)
    return this.context.database.runTransaction(async (transaction) => {
      const row = requireOwned(
        await lockShowcase(transaction, showcaseId),
        actor.id,
        isPublicShowcase,
      )
      if (row.isHidden) throw new ApiError('ITEM_HIDDEN')
      const editedRow = { ...row, ...changes }
      if (hasEffectiveChanges(row, editedRow, { version: row.version, baseVersion })) {
        await this.attachPhotos(transaction, actor, editedRow)
        await updateShowcase(transaction, showcaseId, editedRow)
      }
      return toShowcase(requireFound(await findShowcase(transaction, showcaseId)), this.context)
    })
  }

  deleteShowcase(actor: Actor, showcaseId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const row = requireOwned(
        await lockShowcase(transaction, showcaseId),
        actor.id,
        isPublicShowcase,
      )
      await this.cuteness.deleteResults(transaction, actor, { petId: showcaseId })
      await detachPhotos(transaction, { type: 'showcase', id: row.id })
      await deleteShowcase(transaction, showcaseId)
    })
  }

  private assertNotFutureBirthday(birthday: string | null | undefined): void {
    const today = formatMalaysiaDate(this.context.clock.now())
    if (!birthday || birthday <= today) return
    const fields = { birthday: `Expected a date no later than ${today}` }
    throw new ApiError('VALIDATION_FAILED', { fields })
  }

  private async attachPhotos(
    transaction: Transaction,
    owner: Actor,
    { id, photoIds, isPublic }: Pick<Showcase, 'id' | 'photoIds' | 'isPublic'>,
  ): Promise<void> {
    await this.photos.attachPhotos(transaction, {
      ownerId: owner.id,
      subject: { type: 'showcase', id },
      photoIds,
      visibility: isPublic ? 'public' : 'private',
    })
  }
}
