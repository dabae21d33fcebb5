import type { Page } from '@pulang/shared/contracts/endpoint'
import { pointSchema } from '@pulang/shared/contracts/fields'
import type {
  BrowseQuery,
  ListingCard,
  OwnListing,
  PublicListing,
} from '@pulang/shared/contracts/listings'
import { isPublicStatus, JUST_ADOPTED_DAYS } from '@pulang/shared/rules/listing-lifecycle'
import { subDays } from 'date-fns/subDays'
import { listNearestCards, listNewestCards } from '../db/listing-browse'
import { listCardsAdoptedSince, type SortedCardRow } from '../db/listing-cards'
import { findListing } from '../db/listings'
import { ApiError, parseInput, requireFound } from '../lib/api-error'
import { decodeCursor, distanceCursorSchema, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { toCardPage, toListingCard, toOwnListing, toPublicListing } from './listing-views'

const MAX_JUST_ADOPTED_COUNT = 20

/** Reads of listings. */
export class CatalogueService {
  constructor(private readonly context: Context) {}

  async browseListings(query: BrowseQuery): Promise<Page<ListingCard>> {
    const now = this.context.clock.now()
    return toCardPage(await this.queryBrowseRows(query, now), query.limit, now)
  }

  async listJustAdopted(): Promise<ListingCard[]> {
    const now = this.context.clock.now()
    const since = subDays(now, JUST_ADOPTED_DAYS)
    const rows = await listCardsAdoptedSince(this.context.database, since, MAX_JUST_ADOPTED_COUNT)
    return rows.map((row) => toListingCard(row, now))
  }

  async getListing(
    actor: Actor | undefined,
    listingId: string,
  ): Promise<OwnListing | PublicListing> {
    const row = requireFound(await findListing(this.context.database, listingId))
    if (row.ownerId === actor?.id) return toOwnListing(row, this.context)
    if (!isPublicStatus(row.visibleStatus)) throw new ApiError('NOT_FOUND')
    return toPublicListing(row, this.context)
  }

  private queryBrowseRows(query: BrowseQuery, now: Date): Promise<SortedCardRow[]> {
    const { database } = this.context
    const options = { filters: query, now, rowCount: query.limit + 1 }
    if (query.sort === 'newest') {
      return listNewestCards(database, options, decodeCursor(query.cursor, timeCursorSchema))
    }
    const origin = parseInput(pointSchema, query)
    const cursor = decodeCursor(query.cursor, distanceCursorSchema)
    return listNearestCards(database, options, origin, cursor)
  }
}
