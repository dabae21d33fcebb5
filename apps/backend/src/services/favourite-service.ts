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
import { ApiError } from '../lib/api-error'
import { decodeCursor, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { toCardPage } from './listing-views'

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

  async listFavourites(actor: Actor, { cursor, limit }: PageQuery): Promise<Page<ListingCard>> {
    const { database, clock } = this.context
    const after = decodeCursor(cursor, timeCursorSchema)
    const rows = await listFavouriteCards(database, actor.id, after, limit + 1)
    const page = toCardPage(rows, limit, clock.now())
    return { ...page, data: page.data.map(redactCard) }
  }

  listFavouriteIds(actor: Actor): Promise<string[]> {
    return listFavouriteIds(this.context.database, actor.id)
  }

  async addFavourite(actor: Actor, listingId: string): Promise<void> {
    const { database, clock } = this.context
    const favouriteIds = await listFavouriteIds(database, actor.id)
    if (favouriteIds.includes(listingId)) return
    if (favouriteIds.length >= MAX_FAVOURITE_COUNT) throw new ApiError('FAVOURITE_LIMIT_REACHED')

    const listing = await findListing(database, listingId)
    if (!listing || !isPublicStatus(listing.visibleStatus)) throw new ApiError('NOT_FOUND')
    await insertFavourite(database, actor.id, listingId, clock.now())
  }

  removeFavourite(actor: Actor, listingId: string): Promise<void> {
    return deleteFavourite(this.context.database, actor.id, listingId)
  }
}
