import type { ListingSelection } from '@pulang/shared/contracts/listings'
import { QUIET_DAYS } from '@pulang/shared/rules/listing-lifecycle'
import { subDays } from 'date-fns/subDays'
import type { Transaction } from '../db/database'
import {
  confirmQuietListings,
  listOwnersToRemind,
  markAvailabilityAsked,
} from '../db/quiet-listings'
import { translateAdoption } from '../i18n/adoption'
import type { Actor, Context } from './context'
import type { NotificationService } from './notification-service'

// Without an interval, a rescuer who lists a pet each day would be asked each day.
const MIN_REMINDER_INTERVAL_DAYS = 7

/** Asks owners whether their quiet listings are still available, once per quiet period. */
export class AvailabilityService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationService,
  ) {}

  async sendReminders(): Promise<void> {
    const { database, clock } = this.context
    const now = clock.now()
    const quietSince = subDays(now, QUIET_DAYS)
    const askedSince = subDays(now, MIN_REMINDER_INTERVAL_DAYS)
    for (const ownerId of await listOwnersToRemind(database, { quietSince, askedSince })) {
      await database.runTransaction(async (transaction) => {
        const listings = await markAvailabilityAsked(transaction, ownerId, { quietSince, now })
        await this.notifyOwner(transaction, ownerId, listings)
      })
    }
  }

  async confirmAvailability(
    actor: Actor,
    selection: ListingSelection,
  ): Promise<{ confirmedCount: number }> {
    const { database, clock } = this.context
    const confirmedCount = await confirmQuietListings(database, actor.id, selection, clock.now())
    return { confirmedCount }
  }

  private async notifyOwner(
    transaction: Transaction,
    ownerId: string,
    listings: { name: string }[],
  ): Promise<void> {
    const [firstListing] = listings
    if (!firstListing) return
    const values = { name: firstListing.name, total: listings.length, days: QUIET_DAYS }
    const titleKey = listings.length === 1 ? 'quiet.titleOne' : 'quiet.titleMany'
    await this.notifications.notifyUsers(transaction, {
      userIds: [ownerId],
      category: 'adoption',
      path: '/my-pets?status=quiet',
      collapseKey: 'quiet-listings',
      renderText: (locale) => ({
        title: translateAdoption(locale, titleKey, values),
        body: translateAdoption(locale, 'quiet.body', values),
      }),
    })
  }
}
