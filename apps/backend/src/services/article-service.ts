import { randomUUID } from 'node:crypto'
import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type {
  Article,
  ArticleCard,
  ArticleFields,
  ManagedArticle,
  ManagedArticleCard,
  NewArticle,
} from '@pulang/shared/contracts/news'
import {
  deleteArticle,
  findManagedArticle,
  findPublicArticle,
  insertArticle,
  listManagedArticles,
  listPublicArticles,
  lockArticle,
  updateArticle,
  type ArticlePageRange,
} from '../db/articles'
import { ApiError, requireFound } from '../lib/api-error'
import { buildExcerpt } from '../lib/news/excerpt'
import { buildPage, decodeCursor, timeCursorSchema } from '../lib/pagination'
import { hasEffectiveChanges } from '../lib/versioning'
import type { Context } from './context'

async function loadArticlePage<Card extends ArticleCard>(
  { cursor, limit }: PageQuery,
  listCards: (range: ArticlePageRange) => Promise<Card[]>,
): Promise<Page<Card>> {
  const range = { cursor: decodeCursor(cursor, timeCursorSchema), rowCount: limit + 1 }
  return buildPage(await listCards(range), limit, {
    getCursor: (card) => [card.publishedAt, card.id],
    toItem: (card) => card,
  })
}

// PostgreSQL rejects some offsets that ISO 8601 allows, and edits are compared as text.
function toUtcTimestamp(time: string | Date): string {
  return new Date(time).toISOString()
}

export class ArticleService {
  constructor(private readonly context: Context) {}

  listArticles(query: PageQuery): Promise<Page<ArticleCard>> {
    const { database, clock } = this.context
    return loadArticlePage(query, (range) => listPublicArticles(database, range, clock.now()))
  }

  async getArticle(articleId: string): Promise<Article> {
    const { database, clock } = this.context
    return requireFound(await findPublicArticle(database, articleId, clock.now()))
  }

  listManagedArticles(query: PageQuery): Promise<Page<ManagedArticleCard>> {
    return loadArticlePage(query, (range) => listManagedArticles(this.context.database, range))
  }

  async getManagedArticle(articleId: string): Promise<ManagedArticle> {
    return requireFound(await findManagedArticle(this.context.database, articleId))
  }

  async createArticle({ id = randomUUID(), ...fields }: NewArticle): Promise<ManagedArticle> {
    const { database, clock } = this.context
    await insertArticle(database, {
      id,
      sourceUrl: null,
      imageUrl: null,
      isPublished: true,
      ...fields,
      publishedAt: toUtcTimestamp(fields.publishedAt ?? clock.now()),
      excerpt: buildExcerpt(fields.body),
    })
    return this.getManagedArticle(id)
  }

  updateArticle(
    articleId: string,
    { baseVersion, ...changes }: Partial<ArticleFields> & { baseVersion?: number },
  ): Promise<ManagedArticle> {
    return this.context.database.runTransaction(async (transaction) => {
      const article = requireFound(await lockArticle(transaction, articleId))
      const publishedAt = toUtcTimestamp(changes.publishedAt ?? article.publishedAt)
      const edited = { ...article, ...changes, publishedAt }
      const versions = { version: article.version, baseVersion }
      if (!hasEffectiveChanges(article, edited, versions)) return article
      return updateArticle(transaction, { ...edited, excerpt: buildExcerpt(edited.body) })
    })
  }

  async deleteArticle(articleId: string): Promise<void> {
    const { database } = this.context
    const article = await findManagedArticle(database, articleId)
    // The next refresh of its feed would import it again.
    if (article?.feedId) throw new ApiError('ARTICLE_IS_IMPORTED')
    await deleteArticle(database, articleId)
  }
}
