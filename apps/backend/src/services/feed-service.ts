import { randomUUID } from 'node:crypto'
import type { Feed, FeedChanges, FeedFields } from '@pulang/shared/contracts/news'
import { FEED_ERROR_CODES, NEWS_LIMITS, type FeedErrorCode } from '@pulang/shared/rules/news'
import pLimit from 'p-limit'
import { importFeedEntries, renameArticleSource } from '../db/articles'
import type { Transaction } from '../db/database'
import {
  deleteFeed,
  findFeed,
  findFeedRequest,
  insertFeed,
  listFeeds,
  recordFeedCheck,
  updateFeed,
  updateFeedValidators,
} from '../db/feeds'
import { acquireLock } from '../db/locks'
import { ApiError, requireFound } from '../lib/api-error'
import { FeedClient, type FeedValidators } from '../lib/news/feed-client'
import { parseFeedInWorker } from '../lib/news/feed-worker-pool'
import type { FeedEntry } from '../lib/news/parse-feed'
import type { Context } from './context'

const MAX_CONCURRENT_REFRESHES = 4

interface FeedUpdate {
  entries: FeedEntry[]
  validators: FeedValidators
}

export class FeedService {
  private readonly client: FeedClient

  constructor(private readonly context: Context) {
    this.client = new FeedClient({
      publicUrl: context.settings.PUBLIC_URL,
      allowedAddresses: context.settings.FEED_ALLOWED_ADDRESSES,
    })
  }

  listFeeds(): Promise<Feed[]> {
    return listFeeds(this.context.database)
  }

  /** Reads the feed before storing it, so that a wrong address is reported to the admin at once. */
  async createFeed({ id = randomUUID(), ...fields }: FeedFields & { id?: string }): Promise<Feed> {
    const update = await this.downloadUpdate(fields.url)
    await this.runWithLock(async (transaction) => {
      const feeds = await listFeeds(transaction)
      if (feeds.some((feed) => feed.id === id)) return
      if (feeds.some((feed) => feed.url === fields.url)) throw new ApiError('FEED_ALREADY_ADDED')
      if (feeds.length >= NEWS_LIMITS.maxFeedCount) throw new ApiError('FEED_LIMIT_REACHED')
      await insertFeed(transaction, { id, ...fields }, this.context.clock.now())
      if (update) await this.storeUpdate(transaction, id, update)
    })
    return this.getFeed(id)
  }

  async updateFeed(feedId: string, changes: FeedChanges): Promise<Feed> {
    await this.runWithLock(async (transaction) => {
      const feed = requireFound(await findFeed(transaction, feedId))
      if (changes.sourceOrg) await renameArticleSource(transaction, feed, changes.sourceOrg)
      await updateFeed(transaction, feedId, changes)
    })
    return this.getFeed(feedId)
  }

  deleteFeed(feedId: string): Promise<void> {
    return this.runWithLock((transaction) => deleteFeed(transaction, feedId))
  }

  async refreshFeed(feedId: string): Promise<Feed> {
    await this.checkFeed(feedId)
    return this.getFeed(feedId)
  }

  async refreshEnabledFeeds(): Promise<void> {
    const feeds = (await this.listFeeds()).filter((feed) => feed.isEnabled)
    await pLimit(MAX_CONCURRENT_REFRESHES).map(feeds, (feed) => this.checkFeed(feed.id))
  }

  private async getFeed(feedId: string): Promise<Feed> {
    return requireFound(await findFeed(this.context.database, feedId))
  }

  /** Records a failure on the feed instead of throwing it, so that it affects no other feed. */
  private async checkFeed(feedId: string): Promise<void> {
    const { database, clock } = this.context
    const request = await findFeedRequest(database, feedId)
    if (!request) return
    try {
      const update = await this.downloadUpdate(request.url, request)
      if (update)
        await this.runWithLock((transaction) => this.storeUpdate(transaction, feedId, update))
      await recordFeedCheck(database, feedId, null, clock.now())
    } catch (error) {
      await recordFeedCheck(database, feedId, this.classifyError(feedId, error), clock.now())
    }
  }

  private classifyError(feedId: string, error: unknown): FeedErrorCode {
    const errorCode = FEED_ERROR_CODES.find(
      (code) => error instanceof ApiError && error.code === code,
    )
    if (!errorCode) this.context.logger.error({ error, feedId }, 'feed import failed')
    return errorCode ?? 'FEED_UNREADABLE'
  }

  private async downloadUpdate(
    url: string,
    validators?: FeedValidators,
  ): Promise<FeedUpdate | undefined> {
    const response = await this.client.fetchFeed(url, validators)
    if (!response) return undefined
    return { entries: await parseFeedInWorker(response.document), validators: response.validators }
  }

  private async storeUpdate(
    transaction: Transaction,
    feedId: string,
    update: FeedUpdate,
  ): Promise<void> {
    // The feed may have been renamed or deleted during the download.
    const feed = await findFeed(transaction, feedId)
    if (!feed) return
    await importFeedEntries(transaction, feed, update.entries, this.context.clock.now())
    await updateFeedValidators(transaction, feedId, update.validators)
  }

  // Two feeds can carry the same stories in opposite orders, which would deadlock their inserts.
  private runWithLock(work: (transaction: Transaction) => Promise<void>): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await acquireLock(transaction, 'news-feeds')
      await work(transaction)
    })
  }
}
