import { randomUUID } from 'node:crypto'
import {
  EMPTY_LISTING_FIELDS,
  type ListingFields,
  type ListingStatusChange,
  type OwnListing,
} from '@pulang/shared/contracts/listings'
import {
  canChangeStatus,
  findMissingRequirements,
  getPhotoVisibility,
  isPublicStatus,
  LISTING_LIMITS,
  type ListingStatus,
  type PublishRequirement,
} from '@pulang/shared/rules/listing-lifecycle'
import type { Transaction } from '../db/database'
import { enqueueJob } from '../db/job-queue'
import {
  findListing,
  insertListings,
  lockListing,
  markListingDeleted,
  updateListings,
  updateListingStatuses,
  type ListingRow,
} from '../db/listings'
import { findUser } from '../db/users'
import { ApiError, requireFound } from '../lib/api-error'
import { resolveLocation } from '../lib/listings/listing-location'
import { buildListingRecord, toListingFields } from '../lib/listings/listing-record'
import { hasEffectiveChanges } from '../lib/versioning'
import type { AdoptionService } from './adoption-service'
import type { Actor, Context } from './context'
import { assertNotHidden, requireOwnListing } from './listing-access'
import { toOwnListing } from './listing-views'
import { ANNOUNCE_MATCHES_JOB } from './match-service'
import type { PhotoService } from './photo-service'

const REQUIREMENT_TEXTS: Record<PublishRequirement, [field: string, text: string]> = {
  photo: ['photoIds', 'at least one photo'],
  name: ['name', 'a name'],
  species: ['species', 'a species'],
  description: [
    'description',
    `a description of at least ${LISTING_LIMITS.minDescriptionLength} characters`,
  ],
  location: ['state', 'a location'],
}

function assertPublishable(listing: Parameters<typeof findMissingRequirements>[0]): void {
  const missing = findMissingRequirements(listing).map((name) => REQUIREMENT_TEXTS[name])
  if (missing.length === 0) return
  throw new ApiError('LISTING_INCOMPLETE', {
    message: `A published listing needs ${missing.map(([, text]) => text).join(', ')}.`,
    fields: Object.fromEntries(missing.map(([field, text]) => [field, `Expected ${text}`])),
  })
}

/** The owner's changes to a listing. Each is idempotent, so a client can safely retry it. */
export class ListingService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
    private readonly adoptions: AdoptionService,
  ) {}

  async createListing(
    actor: Actor,
    { id = randomUUID(), ...input }: Partial<ListingFields> & { id?: string },
  ): Promise<OwnListing> {
    const { database, clock } = this.context
    const hasLocation = typeof input.lat === 'number' || Boolean(input.state)
    const state = hasLocation ? input.state : (await findUser(database, actor.id))?.state
    const location = resolveLocation(EMPTY_LISTING_FIELDS, { ...input, state })
    const now = clock.now()
    const record = buildListingRecord(id, { ...EMPTY_LISTING_FIELDS, ...input, ...location }, now)

    return database.runTransaction(async (transaction) => {
      const insertedCount = await insertListings(transaction, actor.id, [record], now)
      if (insertedCount > 0) await this.attachPhotos(transaction, actor, record, 'draft')
      const row = await findListing(transaction, id)
      if (row?.ownerId !== actor.id) throw new ApiError('ID_CONFLICT')
      return toOwnListing(row, this.context)
    })
  }

  updateListing(
    actor: Actor,
    listingId: string,
    { baseVersion, ...changes }: Partial<ListingFields> & { baseVersion?: number },
  ): Promise<OwnListing> {
    return this.modifyListing(actor, listingId, async (transaction, row) => {
      assertNotHidden(row)
      const now = this.context.clock.now()
      const currentFields = toListingFields(row, now)
      const fields = { ...currentFields, ...changes, ...resolveLocation(currentFields, changes) }
      if (!hasEffectiveChanges(currentFields, fields, { version: row.version, baseVersion })) return
      if (isPublicStatus(row.visibleStatus)) assertPublishable(fields)

      const record = buildListingRecord(listingId, fields, now, row.birthDay)
      await this.attachPhotos(transaction, actor, record, row.visibleStatus)
      await updateListings(transaction, [record], now)
    })
  }

  changeStatus(actor: Actor, listingId: string, change: ListingStatusChange): Promise<OwnListing> {
    const { status, adopterId } = change
    return this.modifyListing(actor, listingId, async (transaction, row) => {
      assertNotHidden(row)
      if (row.visibleStatus === status) return
      if (!canChangeStatus(row.visibleStatus, status)) {
        const message = `A listing cannot change from ${row.visibleStatus} to ${status}.`
        throw new ApiError('INVALID_TRANSITION', { message })
      }
      if (isPublicStatus(status)) assertPublishable(row)

      if (status === 'adopted') await this.adoptions.notifyEnquirers(transaction, row, adopterId)
      await updateListingStatuses(transaction, [listingId], change, this.context.clock.now())
      if (status === 'available' && row.publishedAt === null) {
        await enqueueJob(transaction, ANNOUNCE_MATCHES_JOB, { subjectIds: [listingId] })
      }
    })
  }

  /** Erases the content but keeps the name, which favourites and chats still show. */
  deleteListing(actor: Actor, listingId: string): Promise<void> {
    const { database, clock } = this.context
    return database.runTransaction(async (transaction) => {
      const { name } = requireOwnListing(await lockListing(transaction, listingId), actor)
      const record = buildListingRecord(listingId, { ...EMPTY_LISTING_FIELDS, name }, clock.now())
      await this.attachPhotos(transaction, actor, record, 'archived')
      await updateListings(transaction, [record], clock.now())
      await markListingDeleted(transaction, listingId)
    })
  }

  private modifyListing(
    actor: Actor,
    listingId: string,
    modify: (transaction: Transaction, row: ListingRow) => Promise<void>,
  ): Promise<OwnListing> {
    return this.context.database.runTransaction(async (transaction) => {
      const row = requireOwnListing(await lockListing(transaction, listingId), actor)
      await modify(transaction, row)
      return toOwnListing(requireFound(await findListing(transaction, listingId)), this.context)
    })
  }

  private async attachPhotos(
    transaction: Transaction,
    owner: Actor,
    { id, photoIds }: { id: string; photoIds: string[] },
    status: ListingStatus,
  ): Promise<void> {
    await this.photos.attachPhotos(transaction, {
      ownerId: owner.id,
      subject: { type: 'listing', id },
      photoIds,
      visibility: getPhotoVisibility(status),
    })
  }
}
