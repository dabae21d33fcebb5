import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type { Enquirer } from '@pulang/shared/contracts/listings'
import type { Transaction } from '../db/database'
import { listEnquirers, listEnquiries } from '../db/enquirers'
import { findListing, type ListingRow } from '../db/listings'
import { translateAdoption } from '../i18n/adoption'
import { translatePet } from '../i18n/pets'
import { ApiError } from '../lib/api-error'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import { requireOwnListing } from './listing-access'
import type { NotificationService } from './notification-service'

/** Lists a listing's enquirers, and notifies them when it is marked adopted. */
export class AdoptionService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationService,
  ) {}

  async listEnquirers(actor: Actor, listingId: string, query: PageQuery): Promise<Page<Enquirer>> {
    const { database } = this.context
    requireOwnListing(await findListing(database, listingId), actor)
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listEnquirers(database, listingId, range),
      getCursor: (row) => [row.lastMessageAt, row.enquirer.id],
    })
    return mapPage(page, ({ enquirer, lastMessageAt }) => ({ ...enquirer, lastMessageAt }))
  }

  /**
   * Call in the transaction that changes the status to adopted. The lifecycle allows that change
   * once per listing, which is what makes each notification exactly-once.
   */
  async notifyEnquirers(
    transaction: Transaction,
    { id, name, species, ownerId }: ListingRow,
    adopterId: string | undefined,
  ): Promise<void> {
    const enquiries = await listEnquiries(transaction, id)
    if (adopterId && !enquiries.some(({ enquirerId }) => enquirerId === adopterId)) {
      throw new ApiError('ADOPTER_NOT_ENQUIRER')
    }
    const recipientIds = enquiries.filter((row) => row.isReachable).map((row) => row.enquirerId)

    await this.notifications.notifyUsers(transaction, {
      userIds: recipientIds.filter((userId) => userId === adopterId),
      category: 'adoption',
      path: `/showcases/adopted/${id}`,
      sourceUserId: ownerId,
      renderText: (locale) => ({
        title: translateAdoption(locale, 'adopter.title', { name }),
        body: translateAdoption(locale, 'adopter.body', { name }),
      }),
    })
    await this.notifications.notifyUsers(transaction, {
      userIds: recipientIds.filter((userId) => userId !== adopterId),
      category: 'adoption',
      path: `/pets?species=${species}`,
      sourceUserId: ownerId,
      renderText: (locale) => ({
        title: translatePet(locale, 'headline.adopted', { name }),
        body: translateAdoption(locale, 'enquirer.body', { name }),
      }),
    })
  }
}
