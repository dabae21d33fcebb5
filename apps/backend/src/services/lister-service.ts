import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type { Lister } from '@pulang/shared/contracts/listers'
import type { ListingCard } from '@pulang/shared/contracts/listings'
import { findLister, listListerCards } from '../db/listers'
import { requireFound } from '../lib/api-error'
import { buildListerPath } from '../lib/app-paths'
import { buildShareUrl } from '../lib/links'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import type { Context } from './context'
import { getCardCursor, toListingCard } from './listing-views'

/** The public page of a user who lists pets. An adopter's account has none. */
export class ListerService {
  constructor(private readonly context: Context) {}

  async getLister(userId: string): Promise<Lister> {
    const { database, settings } = this.context
    const { profile, ...statistics } = requireFound(await findLister(database, userId))
    const shareUrl = buildShareUrl(settings.PUBLIC_URL, buildListerPath(userId))
    return { ...profile, ...statistics, shareUrl }
  }

  async listListings(userId: string, query: PageQuery): Promise<Page<ListingCard>> {
    const { database, clock } = this.context
    const now = clock.now()
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listListerCards(database, userId, range),
      getCursor: getCardCursor,
    })
    return mapPage(page, (row) => toListingCard(row, now))
  }
}
