import { z } from 'zod'
import { GUIDE_CATEGORIES, GUIDE_LIMITS } from '../rules/guides'
import { defineEndpoint } from './endpoint'
import {
  baseVersionSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  localeSchema,
  timestampSchema,
} from './fields'

function createGuideTextSchema(
  minLength: number,
): z.ZodObject<Record<'title' | 'summary' | 'body', z.ZodString>> {
  return z.object({
    title: createTextSchema(minLength, GUIDE_LIMITS.maxTitleLength),
    summary: createTextSchema(minLength, GUIDE_LIMITS.maxSummaryLength),
    body: createTextSchema(minLength, GUIDE_LIMITS.maxBodyLength).describe('Markdown'),
  })
}

export const guideTextSchema = createGuideTextSchema(1)
export type GuideText = z.output<typeof guideTextSchema>

const optionalGuideTextSchema = createGuideTextSchema(0)
  .check(({ value, issues }) => {
    if (Object.values(value).every((text) => text === '')) return
    for (const [name, text] of Object.entries(value)) {
      if (text !== '') continue
      issues.push({ code: 'too_small', origin: 'string', minimum: 1, input: text, path: [name] })
    }
  })
  .describe('Complete, or empty in every field to fall back to English')

export const guideFieldsSchema = z.object({
  category: z.enum(GUIDE_CATEGORIES),
  picture: createTextSchema(1, 100).describe('Served at /content/guides/{picture}.webp'),
  translations: z.object({
    en: guideTextSchema,
    ms: optionalGuideTextSchema,
    zh: optionalGuideTextSchema,
  }),
  isPublished: z.boolean(),
})
export type GuideFields = z.output<typeof guideFieldsSchema>

const guideSchema = z.object({
  id: idSchema,
  slug: z.string(),
  ...guideFieldsSchema.pick({ category: true, picture: true }).shape,
  locale: localeSchema.describe('The language of the text; English if there is no translation'),
  ...guideTextSchema.shape,
  updatedAt: timestampSchema,
})
export type Guide = z.output<typeof guideSchema>

const managedGuideSchema = guideFieldsSchema.extend({
  ...guideSchema.pick({ id: true, slug: true, updatedAt: true }).shape,
  origin: z
    .enum(['bundled', 'edited', 'custom'])
    .describe('A release updates bundled guides, but never edited or custom ones'),
  version: z.int(),
})
export type ManagedGuide = z.output<typeof managedGuideSchema>

const managedGuideCardSchema = managedGuideSchema
  .pick({ id: true, category: true, picture: true, isPublished: true, origin: true })
  .extend({ titles: z.record(localeSchema, z.string()) })
export type ManagedGuideCard = z.output<typeof managedGuideCardSchema>

export const guidesApi = {
  listGuides: defineEndpoint({
    method: 'get',
    path: '/guides',
    summary: 'List every published guide with its text',
    access: 'public',
    query: z.object({ locale: localeSchema.default('en') }),
    data: z.array(guideSchema),
  }),
  listManagedGuides: defineEndpoint({
    method: 'get',
    path: '/admin/guides',
    summary: 'List every guide, published or not',
    access: 'admin',
    data: z.array(managedGuideCardSchema),
  }),
  listGuidePictures: defineEndpoint({
    method: 'get',
    path: '/admin/guide-pictures',
    summary: 'List the pictures that a guide can use',
    access: 'admin',
    data: z.array(z.string()),
  }),
  getManagedGuide: defineEndpoint({
    method: 'get',
    path: '/admin/guides/:id',
    summary: 'Get a guide in every language',
    access: 'admin',
    params: idParamsSchema,
    data: managedGuideSchema,
  }),
  createGuide: defineEndpoint({
    method: 'post',
    path: '/admin/guides',
    summary: 'Create a guide',
    access: 'admin',
    body: guideFieldsSchema.extend({ id: idSchema.optional() }),
    data: managedGuideSchema,
    status: 201,
  }),
  updateGuide: defineEndpoint({
    method: 'patch',
    path: '/admin/guides/:id',
    summary: 'Edit, publish or unpublish a guide',
    access: 'admin',
    params: idParamsSchema,
    body: guideFieldsSchema.partial().extend({ baseVersion: baseVersionSchema }),
    data: managedGuideSchema,
  }),
  restoreGuide: defineEndpoint({
    method: 'post',
    path: '/admin/guides/:id/restore',
    summary: 'Discard the edits to a bundled guide',
    access: 'admin',
    params: idParamsSchema,
    data: managedGuideSchema,
  }),
  deleteGuide: defineEndpoint({
    method: 'delete',
    path: '/admin/guides/:id',
    summary: 'Delete a custom guide',
    access: 'admin',
    params: idParamsSchema,
  }),
}
