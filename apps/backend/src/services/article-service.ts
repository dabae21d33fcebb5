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
  type ArticleRow,
} from '../db/articles'
import type { Transaction } from '../db/database'
import { acquireLock } from '../db/locks'
import { detachPhotos } from '../db/photos'
import { ApiError, requireFound } from '../lib/api-error'
import { buildExcerpt } from '../lib/news/excerpt'
import { loadPage, mapPage, timeCursorSchema, type PageRange } from '../lib/pagination'
import { addPhotoUrl } from '../lib/photos/photo-url'
import { hasEffectiveChanges } from '../lib/versioning'
import type { Actor, Context } from './context'
import type { PhotoService } from './photo-service'

type ArticlePicture = Pick<Article, 'photo' | 'imageUrl'>

// PostgreSQL rejects some offsets that ISO 8601 allows, and edits are compared as text.
function toUtcTimestamp(time: string | Date): string {
  return new Date(time).toISOString()
}

export class ArticleService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
  ) {}

  listArticles(query: PageQuery): Promise<Page<ArticleCard>> {
    const { database, clock } = this.context
    return this.loadCardPage(query, (range) => listPublicArticles(database, range, clock.now()))
  }

  async getArticle(articleId: string): Promise<Article> {
    const { database, clock } = this.context
    const row = requireFound(await findPublicArticle(database, articleId, clock.now()))
    return { ...row, ...this.resolvePicture(row) }
  }

  listManagedArticles(query: PageQuery): Promise<Page<ManagedArticleCard>> {
    return this.loadCardPage(query, (range) => listManagedArticles(this.context.database, range))
  }

  async getManagedArticle(articleId: string): Promise<ManagedArticle> {
    const row = requireFound(await findManagedArticle(this.context.database, articleId))
    return { ...row, photo: this.resolvePicture(row).photo }
  }

  async createArticle(
    actor: Actor,
    { id = randomUUID(), ...fields }: NewArticle,
  ): Promise<ManagedArticle> {
    const { database, clock } = this.context
    const article = {
      id,
      sourceUrl: null,
      imageUrl: null,
      photoId: null,
      isPublished: true,
      ...fields,
      publishedAt: toUtcTimestamp(fields.publishedAt ?? clock.now()),
      excerpt: buildExcerpt(fields.body),
    }
    await database.runTransaction(async (transaction) => {
      await acquireLock(transaction, `article:${id}`)
      if (await findManagedArticle(transaction, id)) return
      await this.attachPhoto(transaction, actor, article)
      await insertArticle(transaction, article)
    })
    return this.getManagedArticle(id)
  }

  async updateArticle(
    actor: Actor,
    articleId: string,
    { baseVersion, ...changes }: Partial<ArticleFields> & { baseVersion?: number },
  ): Promise<ManagedArticle> {
    await this.context.database.runTransaction(async (transaction) => {
      const article = requireFound(await lockArticle(transaction, articleId))
      const publishedAt = toUtcTimestamp(changes.publishedAt ?? article.publishedAt)
      const edited = { ...article, ...changes, publishedAt }
      if (!hasEffectiveChanges(article, edited, { version: article.version, baseVersion })) return
      // An unchanged photo may belong to another admin.
      if (edited.photoId !== article.photoId) await this.attachPhoto(transaction, actor, edited)
      await updateArticle(transaction, { ...edited, excerpt: buildExcerpt(edited.body) })
    })
    return this.getManagedArticle(articleId)
  }

  deleteArticle(articleId: string): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      const article = await lockArticle(transaction, articleId)
      // The next refresh of its feed would import it again.
      if (article?.feedId) throw new ApiError('ARTICLE_IS_IMPORTED')
      await detachPhotos(transaction, { type: 'article', id: articleId })
      await deleteArticle(transaction, articleId)
    })
  }

  private async attachPhoto(
    transaction: Transaction,
    actor: Actor,
    { id, photoId }: Pick<ManagedArticle, 'id' | 'photoId'>,
  ): Promise<void> {
    await this.photos.attachPhotos(transaction, {
      ownerId: actor.id,
      subject: { type: 'article', id },
      photoIds: photoId ? [photoId] : [],
      visibility: 'public',
    })
  }

  private resolvePicture(row: ArticleRow<ArticlePicture>): ArticlePicture {
    const photo = row.photo && addPhotoUrl(this.context.settings.PUBLIC_URL, row.photo)
    return { photo, imageUrl: photo?.url ?? row.imageUrl }
  }

  private async loadCardPage<Row extends ArticleRow<ArticleCard>>(
    query: PageQuery,
    listRows: (range: PageRange) => Promise<Row[]>,
  ): Promise<Page<Row & ArticlePicture>> {
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows,
      getCursor: (row) => [row.publishedAt, row.id],
    })
    return mapPage(page, (row) => ({ ...row, ...this.resolvePicture(row) }))
  }
}
