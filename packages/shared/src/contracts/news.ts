import { z } from 'zod'
import { FEED_ERROR_CODES, NEWS_LIMITS } from '../rules/news'
import { isWebUrl, MAX_URL_LENGTH } from '../rules/web-url'
import { defineEndpoint } from './endpoint'
import {
  baseVersionSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './fields'
import { photoSchema } from './photos'

const INVALID_URL_MESSAGE = 'Expected an http(s) URL without credentials'

const organisationSchema = createTextSchema(1, NEWS_LIMITS.maxOrganisationLength)
const optionalUrlSchema = createTextSchema(0, MAX_URL_LENGTH)
  .refine((url) => url === '' || isWebUrl(url), INVALID_URL_MESSAGE)
  .nullable()
  .overwrite((url) => url || null)

export const articleFieldsSchema = z.object({
  sourceOrg: organisationSchema,
  title: createTextSchema(1, NEWS_LIMITS.maxTitleLength),
  body: createTextSchema(0, NEWS_LIMITS.maxBodyLength).describe('Markdown'),
  sourceUrl: optionalUrlSchema,
  imageUrl: optionalUrlSchema,
  photoId: idSchema.nullable().describe('An uploaded picture, which readers get as imageUrl'),
  publishedAt: timestampSchema.describe('The article is not public before this time'),
  isPublished: z.boolean(),
})
export type ArticleFields = z.output<typeof articleFieldsSchema>

const newArticleSchema = articleFieldsSchema
  .extend({ id: idSchema })
  .partial()
  .required({ sourceOrg: true, title: true, body: true })
export type NewArticle = z.output<typeof newArticleSchema>

const articleSchema = articleFieldsSchema
  .omit({ isPublished: true, photoId: true })
  .extend({ id: idSchema, photo: photoSchema.nullable() })
export type Article = z.output<typeof articleSchema>

const articleCardSchema = articleSchema
  .omit({ body: true, sourceUrl: true })
  .extend({ excerpt: z.string() })
export type ArticleCard = z.output<typeof articleCardSchema>

const managedArticleSchema = articleSchema.extend({
  ...articleFieldsSchema.shape,
  feedId: idSchema.nullable().describe('Null for an article that an admin wrote'),
  version: z.int(),
})
export type ManagedArticle = z.output<typeof managedArticleSchema>

const managedArticleCardSchema = articleCardSchema.extend({ isPublished: z.boolean() })
export type ManagedArticleCard = z.output<typeof managedArticleCardSchema>

export const feedFieldsSchema = z.object({
  url: createTextSchema(1, MAX_URL_LENGTH).refine(isWebUrl, INVALID_URL_MESSAGE),
  sourceOrg: organisationSchema,
})
export type FeedFields = z.output<typeof feedFieldsSchema>

const feedSchema = feedFieldsSchema.extend({
  id: idSchema,
  isEnabled: z.boolean(),
  articleCount: z.int(),
  checkedAt: timestampSchema,
  errorCode: z.enum(FEED_ERROR_CODES).nullable().describe('Why the last check failed'),
})
export type Feed = z.output<typeof feedSchema>

const feedChangesSchema = feedSchema.pick({ sourceOrg: true, isEnabled: true }).partial()
export type FeedChanges = z.output<typeof feedChangesSchema>

export const newsApi = {
  listArticles: defineEndpoint({
    method: 'get',
    path: '/news',
    summary: 'List published articles, newest first',
    access: 'public',
    query: pageQuerySchema,
    page: articleCardSchema,
  }),
  getArticle: defineEndpoint({
    method: 'get',
    path: '/news/:id',
    summary: 'Get a published article',
    access: 'public',
    params: idParamsSchema,
    data: articleSchema,
  }),
  listManagedArticles: defineEndpoint({
    method: 'get',
    path: '/admin/news',
    summary: 'List every article, published or not',
    access: 'admin',
    query: pageQuerySchema,
    page: managedArticleCardSchema,
  }),
  getManagedArticle: defineEndpoint({
    method: 'get',
    path: '/admin/news/:id',
    summary: 'Get an article, published or not',
    access: 'admin',
    params: idParamsSchema,
    data: managedArticleSchema,
  }),
  createArticle: defineEndpoint({
    method: 'post',
    path: '/admin/news',
    summary: 'Create an article',
    access: 'admin',
    body: newArticleSchema,
    data: managedArticleSchema,
    status: 201,
  }),
  updateArticle: defineEndpoint({
    method: 'patch',
    path: '/admin/news/:id',
    summary: 'Edit, publish or unpublish an article',
    access: 'admin',
    params: idParamsSchema,
    body: articleFieldsSchema.partial().extend({ baseVersion: baseVersionSchema }),
    data: managedArticleSchema,
  }),
  deleteArticle: defineEndpoint({
    method: 'delete',
    path: '/admin/news/:id',
    summary: 'Delete an article that an admin wrote',
    access: 'admin',
    params: idParamsSchema,
  }),
}

export const feedsApi = {
  listFeeds: defineEndpoint({
    method: 'get',
    path: '/admin/feeds',
    summary: 'List the news feeds',
    access: 'admin',
    data: z.array(feedSchema),
  }),
  createFeed: defineEndpoint({
    method: 'post',
    path: '/admin/feeds',
    summary: 'Add an RSS or Atom feed and import it; a feed that cannot be read is refused',
    access: 'admin',
    body: feedFieldsSchema.extend({ id: idSchema.optional() }),
    data: feedSchema,
    status: 201,
  }),
  updateFeed: defineEndpoint({
    method: 'patch',
    path: '/admin/feeds/:id',
    summary: 'Rename, pause or resume a feed',
    access: 'admin',
    params: idParamsSchema,
    body: feedChangesSchema,
    data: feedSchema,
  }),
  refreshFeed: defineEndpoint({
    method: 'post',
    path: '/admin/feeds/:id/refresh',
    summary: 'Check a feed now; a failure is reported in errorCode',
    access: 'admin',
    params: idParamsSchema,
    data: feedSchema,
  }),
  deleteFeed: defineEndpoint({
    method: 'delete',
    path: '/admin/feeds/:id',
    summary: 'Delete a feed and its articles',
    access: 'admin',
    params: idParamsSchema,
  }),
}
