import type {
  Article,
  ArticleCard,
  ArticleFields,
  ManagedArticle,
  ManagedArticleCard,
} from '@pulang/shared/contracts/news'
import sql, { type Sql } from 'sql-template-tag'
import type { FeedEntry } from '../lib/news/parse-feed'
import type { PageRange } from '../lib/pagination'
import type { Queryable, Transaction } from './database'
import { buildOlderThanCondition } from './fragments'
import { buildPhotoJson, type PhotoRow } from './photos'

export type ArticleRow<View> = Omit<View, 'photo'> & { photo: PhotoRow | null }

type ArticleRecord = ArticleFields & { id: string; excerpt: string }

const COMMON_COLUMNS = sql`
  id, source_org, title, image_url, published_at,
  ${buildPhotoJson(sql`photo_id`)} AS photo`
const CARD_COLUMNS = sql`${COMMON_COLUMNS}, excerpt`
const ARTICLE_COLUMNS = sql`${COMMON_COLUMNS}, body, source_url`
const MANAGED_COLUMNS = sql`${ARTICLE_COLUMNS}, photo_id, is_published, feed_id, version`

function buildPublicCondition(now: Date): Sql {
  return sql`is_published AND published_at <= ${now}`
}

function buildPageQuery(columns: Sql, condition: Sql, { cursor, rowCount }: PageRange): Sql {
  return sql`
    SELECT ${columns} FROM news_articles
    WHERE ${condition} AND ${buildOlderThanCondition(sql`published_at, id`, cursor)}
    ORDER BY published_at DESC, id DESC LIMIT ${rowCount}`
}

export function listPublicArticles(
  database: Queryable,
  range: PageRange,
  now: Date,
): Promise<ArticleRow<ArticleCard>[]> {
  return database.queryRows(buildPageQuery(CARD_COLUMNS, buildPublicCondition(now), range), {
    prepared: true,
  })
}

export function listManagedArticles(
  database: Queryable,
  range: PageRange,
): Promise<ArticleRow<ManagedArticleCard>[]> {
  return database.queryRows(buildPageQuery(sql`${CARD_COLUMNS}, is_published`, sql`true`, range))
}

export function findPublicArticle(
  database: Queryable,
  articleId: string,
  now: Date,
): Promise<ArticleRow<Article> | undefined> {
  return database.queryOptional(
    sql`
      SELECT ${ARTICLE_COLUMNS} FROM news_articles
      WHERE id = ${articleId} AND ${buildPublicCondition(now)}`,
    { prepared: true },
  )
}

export function findManagedArticle(
  database: Queryable,
  articleId: string,
): Promise<ArticleRow<ManagedArticle> | undefined> {
  return database.queryOptional(
    sql`SELECT ${MANAGED_COLUMNS} FROM news_articles WHERE id = ${articleId}`,
  )
}

export function lockArticle(
  transaction: Transaction,
  articleId: string,
): Promise<ArticleRow<ManagedArticle> | undefined> {
  return transaction.queryOptional(
    sql`SELECT ${MANAGED_COLUMNS} FROM news_articles WHERE id = ${articleId} FOR UPDATE`,
  )
}

/** Does nothing if the id is taken. */
export async function insertArticle(database: Queryable, article: ArticleRecord): Promise<void> {
  await database.execute(sql`
    INSERT INTO news_articles (id, source_org, title, excerpt, body, source_url, image_url,
      published_at, is_published, photo_id)
    VALUES (${article.id}, ${article.sourceOrg}, ${article.title}, ${article.excerpt},
      ${article.body}, ${article.sourceUrl}, ${article.imageUrl}, ${article.publishedAt},
      ${article.isPublished}, ${article.photoId})
    ON CONFLICT (id) DO NOTHING`)
}

export async function updateArticle(
  transaction: Transaction,
  article: ArticleRecord,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE news_articles SET source_org = ${article.sourceOrg}, title = ${article.title},
      excerpt = ${article.excerpt}, body = ${article.body}, source_url = ${article.sourceUrl},
      image_url = ${article.imageUrl}, published_at = ${article.publishedAt},
      is_published = ${article.isPublished}, photo_id = ${article.photoId}, is_edited = true,
      version = version + 1
    WHERE id = ${article.id}`)
}

export async function deleteArticle(database: Queryable, articleId: string): Promise<void> {
  await database.execute(sql`DELETE FROM news_articles WHERE id = ${articleId}`)
}

/** Articles whose source an admin changed individually keep it. */
export async function renameArticleSource(
  transaction: Transaction,
  feed: { id: string; sourceOrg: string },
  newSourceOrg: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE news_articles SET source_org = ${newSourceOrg}, version = version + 1
    WHERE feed_id = ${feed.id} AND source_org = ${feed.sourceOrg} AND source_org <> ${newSourceOrg}`)
}

/** Applies the publisher's corrections to unedited articles, and inserts the new entries. */
export async function importFeedEntries(
  transaction: Transaction,
  feed: { id: string; sourceOrg: string },
  entries: FeedEntry[],
  now: Date,
): Promise<void> {
  const entryRows = sql`
    jsonb_to_recordset(${JSON.stringify(entries)}) AS entry (key text, fingerprint text, title text,
      excerpt text, body text, "sourceUrl" text, "imageUrl" text, "publishedAt" timestamptz)`
  await transaction.execute(sql`
    UPDATE news_articles AS article SET title = entry.title, excerpt = entry.excerpt,
      body = entry.body, source_url = "sourceUrl", image_url = "imageUrl", version = version + 1
    FROM ${entryRows}
    WHERE feed_id = ${feed.id} AND entry_key = entry.key AND NOT is_edited
      AND (article.title, article.body, source_url, image_url)
        IS DISTINCT FROM (entry.title, entry.body, "sourceUrl", "imageUrl")`)
  // least() ignores null, so a missing date and a future date both become the import time.
  await transaction.execute(sql`
    INSERT INTO news_articles (id, feed_id, entry_key, fingerprint, source_org, title, excerpt,
      body, source_url, image_url, published_at)
    SELECT gen_random_uuid(), ${feed.id}, key, fingerprint, ${feed.sourceOrg}, title, excerpt,
      body, "sourceUrl", "imageUrl", least("publishedAt", ${now})
    FROM ${entryRows}
    ON CONFLICT DO NOTHING`)
}
