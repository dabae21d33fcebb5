import type { Locale } from '@pulang/shared/rules/locale'
import { subMinutes } from 'date-fns/subMinutes'
import type { Transaction } from '../db/database'
import { acquireLock } from '../db/locks'
import {
  countUndigestedMatches,
  findLastDigestDate,
  listSavedSearches,
  listSearchingUserIds,
  markSearchesDigested,
  recordDigest,
} from '../db/saved-searches'
import { translateAdoption } from '../i18n/adoption'
import { formatMalaysiaDate } from '../lib/malaysia-date'
import type { Context } from './context'
import type { NotificationService } from './notification-service'

// A publish sets published_at before it commits, so the latest pets are left to the next digest.
const COMMIT_MARGIN_MINUTES = 1

// The text names no pet: it covers several listers, and erasure can follow only one source user.
function renderDigest(locale: Locale, total: number): { title: string; body: string } {
  const titleKey = total === 1 ? 'digest.titleOne' : 'digest.titleMany'
  return {
    title: translateAdoption(locale, titleKey, { total }),
    body: translateAdoption(locale, 'digest.body'),
  }
}

/** Sends each user at most one notification per Malaysian day, for all their saved searches. */
export class SearchDigestService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationService,
  ) {}

  async sendDigests(): Promise<void> {
    const { database } = this.context
    for (const userId of await listSearchingUserIds(database)) {
      await database.runTransaction((transaction) => this.sendDigest(transaction, userId))
    }
  }

  private async sendDigest(transaction: Transaction, userId: string): Promise<void> {
    await acquireLock(transaction, `search-digest:${userId}`)
    const now = this.context.clock.now()
    const today = formatMalaysiaDate(now)
    if ((await findLastDigestDate(transaction, userId)) === today) return

    const cutoff = subMinutes(now, COMMIT_MARGIN_MINUTES)
    const searches = await listSavedSearches(transaction, userId)
    const matchCount = await countUndigestedMatches(transaction, searches, cutoff)
    await markSearchesDigested(transaction, userId, cutoff)
    if (matchCount === 0) return

    await recordDigest(transaction, userId, today)
    await this.notifications.notifyUsers(transaction, {
      userIds: [userId],
      category: 'adoption',
      path: '/saved-searches',
      collapseKey: 'search-digest',
      renderText: (locale) => renderDigest(locale, matchCount),
    })
  }
}
