import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'
import type {
  Guide,
  GuideFields,
  ManagedGuide,
  ManagedGuideCard,
} from '@pulang/shared/contracts/guides'
import { GUIDE_LIMITS } from '@pulang/shared/rules/guides'
import type { Locale } from '@pulang/shared/rules/locale'
import type { Transaction } from '../db/database'
import {
  countGuides,
  deleteGuide,
  deleteObsoleteGuides,
  findGuide,
  insertCustomGuide,
  listManagedGuides,
  listPublishedGuides,
  updateGuide,
  upsertBundledGuides,
} from '../db/guides'
import { acquireLock } from '../db/locks'
import { ApiError, requireFound } from '../lib/api-error'
import { listGuidePictures, readBundledGuides } from '../lib/guides/bundled-guides'
import { hasEffectiveChanges } from '../lib/versioning'
import type { Context } from './context'

async function assertPictureExists(picture: string): Promise<void> {
  if ((await listGuidePictures()).includes(picture)) return
  throw new ApiError('VALIDATION_FAILED', { fields: { picture: 'No picture has this name' } })
}

export class GuideService {
  constructor(private readonly context: Context) {}

  listGuides(locale: Locale): Promise<Guide[]> {
    return listPublishedGuides(this.context.database, locale)
  }

  listManagedGuides(): Promise<ManagedGuideCard[]> {
    return listManagedGuides(this.context.database)
  }

  async getManagedGuide(guideId: string): Promise<ManagedGuide> {
    return requireFound(await findGuide(this.context.database, guideId))
  }

  async loadBundledGuides(): Promise<void> {
    const guides = await readBundledGuides()
    await this.runWithLock(async (transaction, now) => {
      await upsertBundledGuides(transaction, guides, now)
      await deleteObsoleteGuides(
        transaction,
        guides.map(({ slug }) => slug),
      )
    })
  }

  async createGuide({
    id = randomUUID(),
    ...fields
  }: GuideFields & { id?: string }): Promise<ManagedGuide> {
    await assertPictureExists(fields.picture)
    return this.runWithLock(async (transaction, now) => {
      const existingGuide = await findGuide(transaction, id)
      if (existingGuide) return existingGuide
      if ((await countGuides(transaction)) >= GUIDE_LIMITS.maxGuideCount) {
        throw new ApiError('GUIDE_LIMIT_REACHED')
      }
      return insertCustomGuide(transaction, { id, ...fields }, now)
    })
  }

  async updateGuide(
    guideId: string,
    { baseVersion, ...changes }: Partial<GuideFields> & { baseVersion?: number },
  ): Promise<ManagedGuide> {
    if (changes.picture) await assertPictureExists(changes.picture)
    return this.runWithLock(async (transaction, now) => {
      const guide = requireFound(await findGuide(transaction, guideId))
      const edited = { ...guide, ...changes }
      if (!hasEffectiveChanges(guide, edited, { version: guide.version, baseVersion })) return guide

      // A guide that was only unpublished keeps receiving the corrections in later releases.
      const hasSameContent = isDeepStrictEqual(guide, { ...edited, isPublished: guide.isPublished })
      const origin = guide.origin === 'bundled' && !hasSameContent ? 'edited' : guide.origin
      return updateGuide(transaction, { ...edited, origin }, now)
    })
  }

  async restoreGuide(guideId: string): Promise<ManagedGuide> {
    const bundledGuides = await readBundledGuides()
    return this.runWithLock(async (transaction, now) => {
      const guide = requireFound(await findGuide(transaction, guideId))
      if (guide.origin === 'bundled') return guide
      const original = requireFound(bundledGuides.find(({ slug }) => slug === guide.slug))
      return updateGuide(transaction, { ...guide, ...original, origin: 'bundled' }, now)
    })
  }

  deleteGuide(guideId: string): Promise<void> {
    return this.runWithLock(async (transaction) => {
      const guide = await findGuide(transaction, guideId)
      // The next start would insert it again.
      if (guide && guide.origin !== 'custom') throw new ApiError('GUIDE_IS_BUNDLED')
      await deleteGuide(transaction, guideId)
    })
  }

  // Writes are rare, so one lock covers edits, the count limit and servers that start together.
  private runWithLock<Result>(
    work: (transaction: Transaction, now: Date) => Promise<Result>,
  ): Promise<Result> {
    return this.context.database.runTransaction(async (transaction) => {
      await acquireLock(transaction, 'guides')
      return work(transaction, this.context.clock.now())
    })
  }
}
