import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type { ListingCard } from '@pulang/shared/contracts/listings'
import { isPublicStatus } from '@pulang/shared/rules/listing-lifecycle'
import {
  deleteFavourite,
  insertFavourite,
  listFavouriteCards,
  listFavouriteIds,
} from '../db/favourites'
import { findListing } from '../db/listings'
import { acquireLock } from '../db/locks'
import { ApiError } from '../lib/api-error'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { requirePublicListing } from './listing-access'
import { getCardCursor, toListingCard } from './listing-views'

const MAX_FAVOURITE_COUNT = 500

/** A withdrawn listing keeps only its name, and a hidden one not even that. */
function redactCard(card: ListingCard): ListingCard {
  if (isPublicStatus(card.status)) return card
  return {
    id: card.id,
    status: card.status,
    name: card.status === 'hidden' ? '' : card.name,
    species: null,
    breed: null,
    ageMonths: null,
    gender: 'unknown',
    vaccinated: null,
    spayed: null,
    groupSize: 1,
    state: null,
    city: '',
    area: null,
    cover: null,
  }
}

export class FavouriteService {
  constructor(private readonly context: Context) {}

  async listFavourites(actor: Actor, query: PageQuery): Promise<Page<ListingCard>> {
    const { database, clock } = this.context
    const now = clock.now()
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listFavouriteCards(database, actor.id, range),
      getCursor: getCardCursor,
    })
    return mapPage(page, (row) => redactCard(toListingCard(row, now)))
  }

  listFavouriteIds(actor: Actor): Promise<string[]> {
    return listFavouriteIds(this.context.database, actor.id)
  }

  addFavourite(actor: Actor, listingId: string): Promise<void> {
    const { database, clock } = this.context
    return database.runTransaction(async (transaction) => {
      await acquireLock(transaction, `favourites:${actor.id}`)
      const favouriteIds = await listFavouriteIds(transaction, actor.id)
      if (favouriteIds.includes(listingId)) return
      if (favouriteIds.length >= MAX_FAVOURITE_COUNT) throw new ApiError('FAVOURITE_LIMIT_REACHED')

      requirePublicListing(await findListing(transaction, listingId))
      await insertFavourite(transaction, actor.id, listingId, clock.now())
    })
  }

  removeFavourite(actor: Actor, listingId: string): Promise<void> {
    return deleteFavourite(this.context.database, actor.id, listingId)
  }
}
