import { z } from 'zod'
import {
  CUTENESS_FACTORS,
  MAX_KEYWORDS_LENGTH,
  MAX_TIP_COUNT,
  MIN_SUMMARY_POINT_COUNT,
} from '../rules/assistant'
import { LISTING_LIMITS } from '../rules/listing-lifecycle'
import { defineEndpoint } from './endpoint'
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  localeSchema,
  pageQuerySchema,
  timestampSchema,
} from './fields'
import { listingFieldsSchema } from './listings'
import { ownPhotoSchema, photoSchema } from './photos'

const quotaSchema = z.object({ limit: z.int(), remaining: z.int(), resetsAt: timestampSchema })
export type AiQuota = z.output<typeof quotaSchema>

const engineSchema = z.string().describe("What produced the result, in the caller's language")

/** The listing fields that the writer may use. Coordinates never reach the language model. */
export const petFactsSchema = listingFieldsSchema
  .omit({ lat: true, lng: true, description: true, summaryPoints: true, photoIds: true })
  .partial()
export type PetFacts = z.output<typeof petFactsSchema>

export const writerOptionsSchema = z.object({
  keywords: createTextSchema(1, MAX_KEYWORDS_LENGTH),
  locale: localeSchema.optional().describe("Defaults to the account's language"),
})

const descriptionRequestSchema = petFactsSchema.extend(writerOptionsSchema.shape)
export type DescriptionRequest = z.output<typeof descriptionRequestSchema>

export const publishableDescriptionSchema = createTextSchema(
  LISTING_LIMITS.minDescriptionLength,
  LISTING_LIMITS.maxDescriptionLength,
)
export const summaryPointsSchema =
  listingFieldsSchema.shape.summaryPoints.min(MIN_SUMMARY_POINT_COUNT)

const descriptionDraftSchema = z.object({
  description: publishableDescriptionSchema,
  engine: engineSchema,
})
export type DescriptionDraft = z.output<typeof descriptionDraftSchema>

const summaryDraftSchema = z.object({ summaryPoints: summaryPointsSchema, engine: engineSchema })
export type SummaryDraft = z.output<typeof summaryDraftSchema>

const petIdSchema = idSchema
  .optional()
  .describe("Groups the caller's history by listing or showcase profile, which may be unsaved")

const cutenessRequestSchema = z.object({ photoId: idSchema, petId: petIdSchema })
export type CutenessRequest = z.output<typeof cutenessRequestSchema>

const cutenessHistoryQuerySchema = pageQuerySchema.extend({ petId: petIdSchema })
export type CutenessHistoryQuery = z.output<typeof cutenessHistoryQuerySchema>

const cutenessResultSchema = z.object({
  id: idSchema.describe('The photo id'),
  photo: photoSchema,
  score: z.int().min(0).max(100),
  tips: z.array(z.string()).max(MAX_TIP_COUNT),
  factorPoints: z.record(z.enum(CUTENESS_FACTORS), z.int()).describe('Adds up to score'),
  scoredAt: timestampSchema,
})
export type CutenessResult = z.output<typeof cutenessResultSchema>

const regionSchema = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
})
/** A rectangle, in fractions of the photo's width and height. */
export type Region = z.output<typeof regionSchema>

const enhancementSchema = z.object({
  photo: ownPhotoSchema,
  crop: regionSchema.nullable().describe('The part of the original that was kept, in fractions'),
  isToneAdjusted: z.boolean(),
})
export type Enhancement = z.output<typeof enhancementSchema>

// Failed calls are refunded, so the quota alone does not bound them.
const MODEL_RATE_LIMIT = { requestCount: 120, windowSeconds: 3600 }

export const assistantApi = {
  getQuota: defineEndpoint({
    method: 'get',
    path: '/ai/quota',
    summary: 'Get the AI calls that remain until midnight in Malaysia',
    access: 'member',
    data: quotaSchema,
  }),
  writeDescription: defineEndpoint({
    method: 'post',
    path: '/ai/describe',
    summary: 'Draft a description from keywords and listing fields; nothing is saved',
    access: 'member',
    body: descriptionRequestSchema,
    data: descriptionDraftSchema,
    rateLimit: MODEL_RATE_LIMIT,
  }),
  writeSummary: defineEndpoint({
    method: 'post',
    path: '/ai/summary',
    summary: 'Condense a description into 3 to 5 points; nothing is saved',
    access: 'member',
    body: z.object({ description: publishableDescriptionSchema }),
    data: summaryDraftSchema,
    rateLimit: MODEL_RATE_LIMIT,
  }),
  scoreCuteness: defineEndpoint({
    method: 'post',
    path: '/ai/cuteness',
    summary: "Score one of the caller's photos, and store the result on it",
    access: 'member',
    body: cutenessRequestSchema,
    data: cutenessResultSchema,
  }),
  listCutenessHistory: defineEndpoint({
    method: 'get',
    path: '/ai/cuteness',
    summary: "List the caller's scored photos, newest first",
    access: 'member',
    query: cutenessHistoryQuerySchema,
    page: cutenessResultSchema,
  }),
  deleteCutenessResult: defineEndpoint({
    method: 'delete',
    path: '/ai/cuteness/:id',
    summary: "Remove a photo from the caller's history",
    access: 'member',
    params: idParamsSchema,
  }),
  enhancePhoto: defineEndpoint({
    method: 'post',
    path: '/photos/:id/enhance',
    summary: 'Create a copy with corrected tone, cropped around the animal; uses no AI quota',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ allowsCrop: z.boolean().default(true) }),
    data: enhancementSchema,
    status: 201,
    rateLimit: { requestCount: 20, windowSeconds: 120 },
  }),
  getOriginalPhoto: defineEndpoint({
    method: 'get',
    path: '/photos/:id/original',
    summary: 'Get the photo that an enhanced copy was made from, or null for any other photo',
    access: 'member',
    params: idParamsSchema,
    data: ownPhotoSchema.nullable(),
  }),
}
