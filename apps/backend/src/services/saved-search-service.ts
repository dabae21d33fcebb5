import { randomUUID } from 'node:crypto'
import type { ListingFilters } from '@pulang/shared/contracts/listings'
import {
  isSameSearch,
  MAX_NEW_MATCH_COUNT,
  MAX_SAVED_SEARCH_COUNT,
  type SavedSearch,
} from '@pulang/shared/contracts/saved-searches'
import { acquireLock } from '../db/locks'
import {
  countUnviewedMatches,
  deleteSavedSearch,
  insertSavedSearch,
  listSavedSearches,
  markSearchViewed,
  type SavedSearchRow,
} from '../db/saved-searches'
import { ApiError, requireFound } from '../lib/api-error'
import type { Actor, Context } from './context'

export class SavedSearchService {
  constructor(private readonly context: Context) {}

  async listSearches(actor: Actor): Promise<SavedSearch[]> {
    return this.addNewCounts(await listSavedSearches(this.context.database, actor.id))
  }

  async createSearch(
    actor: Actor,
    { id = randomUUID(), filters }: { id?: string; filters: ListingFilters },
  ): Promise<SavedSearch> {
    const { database, clock } = this.context
    const row = await database.runTransaction(async (transaction) => {
      await acquireLock(transaction, `saved-searches:${actor.id}`)
      const searches = await listSavedSearches(transaction, actor.id)
      const existingSearch = searches.find(
        (search) => search.id === id || isSameSearch(search.filters, filters),
      )
      if (existingSearch) return existingSearch
      if (searches.length >= MAX_SAVED_SEARCH_COUNT) {
        throw new ApiError('SAVED_SEARCH_LIMIT_REACHED')
      }
      return insertSavedSearch(transaction, { id, userId: actor.id, filters }, clock.now())
    })
    if (!row) throw new ApiError('ID_CONFLICT')
    const [search] = await this.addNewCounts([row])
    return requireFound(search)
  }

  markViewed(actor: Actor, searchId: string): Promise<void> {
    return markSearchViewed(this.context.database, actor.id, searchId, this.context.clock.now())
  }

  deleteSearch(actor: Actor, searchId: string): Promise<void> {
    return deleteSavedSearch(this.context.database, actor.id, searchId)
  }

  private async addNewCounts(rows: SavedSearchRow[]): Promise<SavedSearch[]> {
    const { database, clock } = this.context
    const options = { maxCount: MAX_NEW_MATCH_COUNT, now: clock.now() }
    const counts = await countUnviewedMatches(database, rows, options)
    return rows.map(({ id, filters }, index) => ({ id, filters, newCount: counts[index] ?? 0 }))
  }
}
