import type { Page } from '@pulang/shared/contracts/endpoint'
import { pointSchema } from '@pulang/shared/contracts/fields'
import type {
  BrowseQuery,
  ListingCard,
  OwnListing,
  PublicListing,
} from '@pulang/shared/contracts/listings'
import { JUST_ADOPTED_DAYS } from '@pulang/shared/rules/listing-lifecycle'
import { subDays } from 'date-fns/subDays'
import { listBrowseCards } from '../db/listing-browse'
import { listCardsAdoptedSince, type SortedCardRow } from '../db/listing-cards'
import { createNearestOrder, createNewestOrder, type ListingOrder } from '../db/listing-orders'
import { findListing } from '../db/listings'
import { parseInput, requireFound } from '../lib/api-error'
import { distanceCursorSchema, loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { requirePublicListing } from './listing-access'
import { getCardCursor, toListingCard, toOwnListing, toPublicListing } from './listing-views'

const MAX_JUST_ADOPTED_COUNT = 20

/** Reads of listings. */
export class CatalogueService {
  constructor(private readonly context: Context) {}

  async browseListings(query: BrowseQuery): Promise<Page<ListingCard>> {
    const now = this.context.clock.now()
    return mapPage(await this.loadBrowsePage(query, now), (row) => toListingCard(row, now))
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
    return toPublicListing(requirePublicListing(row), this.context)
  }

  private loadBrowsePage(query: BrowseQuery, now: Date): Promise<Page<SortedCardRow>> {
    const listCards = (order: ListingOrder, rowCount: number): Promise<SortedCardRow[]> =>
      listBrowseCards(this.context.database, { filters: query, order, now, rowCount })
    if (query.sort === 'newest') {
      return loadPage(query, {
        cursorSchema: timeCursorSchema,
        listRows: ({ cursor, rowCount }) => listCards(createNewestOrder(cursor), rowCount),
        getCursor: getCardCursor,
      })
    }
    const origin = parseInput(pointSchema, query)
    return loadPage(query, {
      cursorSchema: distanceCursorSchema,
      listRows: ({ cursor, rowCount }) => listCards(createNearestOrder(origin, cursor), rowCount),
      getCursor: getCardCursor,
    })
  }
}
