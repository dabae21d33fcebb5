import type { Feed, FeedChanges, FeedFields } from '@pulang/shared/contracts/news'
import type { FeedErrorCode } from '@pulang/shared/rules/news'
import sql from 'sql-template-tag'
import type { FeedValidators } from '../lib/news/feed-client'
import type { Queryable, Transaction } from './database'

const SELECT_FEEDS = sql`
  SELECT id, url, source_org, is_enabled, checked_at, error_code,
    (SELECT count(*) FROM news_articles WHERE feed_id = news_feeds.id) AS article_count
  FROM news_feeds`

export function listFeeds(database: Queryable): Promise<Feed[]> {
  return database.queryRows(sql`${SELECT_FEEDS} ORDER BY source_org, id`)
}

export function findFeed(database: Queryable, feedId: string): Promise<Feed | undefined> {
  return database.queryOptional(sql`${SELECT_FEEDS} WHERE id = ${feedId}`)
}

export function findFeedRequest(
  database: Queryable,
  feedId: string,
): Promise<(FeedValidators & { url: string }) | undefined> {
  return database.queryOptional(
    sql`SELECT url, etag, last_modified FROM news_feeds WHERE id = ${feedId}`,
  )
}

export async function insertFeed(
  transaction: Transaction,
  feed: FeedFields & { id: string },
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO news_feeds (id, url, source_org, checked_at)
    VALUES (${feed.id}, ${feed.url}, ${feed.sourceOrg}, ${now})`)
}

export async function updateFeed(
  transaction: Transaction,
  feedId: string,
  { sourceOrg, isEnabled }: FeedChanges,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE news_feeds SET source_org = coalesce(${sourceOrg}, source_org),
      is_enabled = coalesce(${isEnabled}, is_enabled)
    WHERE id = ${feedId}`)
}

export async function updateFeedValidators(
  transaction: Transaction,
  feedId: string,
  { etag, lastModified }: FeedValidators,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE news_feeds SET etag = ${etag}, last_modified = ${lastModified} WHERE id = ${feedId}`,
  )
}

export async function recordFeedCheck(
  database: Queryable,
  feedId: string,
  errorCode: FeedErrorCode | null,
  now: Date,
): Promise<void> {
  await database.execute(
    sql`UPDATE news_feeds SET checked_at = ${now}, error_code = ${errorCode} WHERE id = ${feedId}`,
  )
}

export async function deleteFeed(transaction: Transaction, feedId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM news_feeds WHERE id = ${feedId}`)
}
