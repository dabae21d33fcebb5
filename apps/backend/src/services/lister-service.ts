import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type { Lister } from '@pulang/shared/contracts/listers'
import type { ListingCard } from '@pulang/shared/contracts/listings'
import { findLister, listListerCards } from '../db/listers'
import { requireFound } from '../lib/api-error'
import { buildShareUrl } from '../lib/links'
import { decodeCursor, timeCursorSchema } from '../lib/pagination'
import type { Context } from './context'
import { toCardPage } from './listing-views'

/** The public page of a user who lists pets. An adopter's account has none. */
export class ListerService {
  constructor(private readonly context: Context) {}

  async getLister(userId: string): Promise<Lister> {
    const { database, settings } = this.context
    const { profile, ...statistics } = requireFound(await findLister(database, userId))
    const shareUrl = buildShareUrl(settings.PUBLIC_URL, `/listers/${userId}`)
    return { ...profile, ...statistics, shareUrl }
  }

  async listListings(userId: string, { cursor, limit }: PageQuery): Promise<Page<ListingCard>> {
    const { database, clock } = this.context
    const after = decodeCursor(cursor, timeCursorSchema)
    return toCardPage(await listListerCards(database, userId, after, limit + 1), limit, clock.now())
  }
}
