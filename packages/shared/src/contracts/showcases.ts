import { z } from 'zod'
import { LISTING_LIMITS } from '../rules/listing-lifecycle'
import { defineEndpoint } from './endpoint'
import { baseVersionSchema, createTextSchema, dateSchema, idParamsSchema, idSchema } from './fields'
import { coloursSchema, genderSchema, speciesSchema } from './pets'
import { createPhotoIdsSchema, photoSchema } from './photos'

// The limits are those of a listing, so that any adopted pet fits in a profile.
export const showcaseFieldsSchema = z.object({
  name: createTextSchema(1, LISTING_LIMITS.maxNameLength),
  species: speciesSchema,
  breed: createTextSchema(0, LISTING_LIMITS.maxBreedLength),
  gender: genderSchema,
  colours: coloursSchema,
  birthday: dateSchema.nullable(),
  story: createTextSchema(0, LISTING_LIMITS.maxDescriptionLength),
  photoIds: createPhotoIdsSchema(0, LISTING_LIMITS.maxPhotoCount),
  isPublic: z.boolean(),
})
export type ShowcaseFields = z.output<typeof showcaseFieldsSchema>

export const DEFAULT_SHOWCASE_FIELDS: Omit<ShowcaseFields, 'name' | 'species'> = {
  breed: '',
  gender: 'unknown',
  colours: [],
  birthday: null,
  story: '',
  photoIds: [],
  isPublic: false,
}

const newShowcaseSchema = showcaseFieldsSchema
  .extend({ id: idSchema })
  .partial()
  .required({ name: true, species: true })
export type NewShowcase = z.output<typeof newShowcaseSchema>

const showcaseChangesSchema = showcaseFieldsSchema
  .partial()
  .extend({ baseVersion: baseVersionSchema })
export type ShowcaseChanges = z.output<typeof showcaseChangesSchema>

const showcaseSchema = showcaseFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  photos: z.array(photoSchema),
  isHidden: z.boolean().describe('Hidden by moderation; only the owner receives such a profile'),
  shareUrl: z.url().describe('Answers only while the profile is public'),
  version: z.int(),
})
export type Showcase = z.output<typeof showcaseSchema>

const showcaseOfferSchema = z.object({
  name: z.string(),
  photos: z.array(photoSchema),
  showcaseId: idSchema.nullable().describe('Set once the adopter has created the profile'),
})
export type ShowcaseOffer = z.output<typeof showcaseOfferSchema>

export const showcasesApi = {
  listOwnShowcases: defineEndpoint({
    method: 'get',
    path: '/me/showcases',
    summary: "List the caller's showcase profiles, newest first",
    access: 'member',
    data: z.array(showcaseSchema),
  }),
  getShowcase: defineEndpoint({
    method: 'get',
    path: '/showcases/:id',
    summary: 'Get a showcase profile; a private one is visible only to its owner',
    access: 'public',
    params: idParamsSchema,
    data: showcaseSchema,
  }),
  createShowcase: defineEndpoint({
    method: 'post',
    path: '/showcases',
    summary: 'Create a showcase profile',
    access: 'member',
    body: newShowcaseSchema,
    data: showcaseSchema,
    status: 201,
  }),
  updateShowcase: defineEndpoint({
    method: 'patch',
    path: '/showcases/:id',
    summary: 'Update a showcase profile',
    access: 'member',
    params: idParamsSchema,
    body: showcaseChangesSchema,
    data: showcaseSchema,
  }),
  deleteShowcase: defineEndpoint({
    method: 'delete',
    path: '/showcases/:id',
    summary: 'Delete a showcase profile and its cuteness history',
    access: 'member',
    params: idParamsSchema,
  }),
  getShowcaseOffer: defineEndpoint({
    method: 'get',
    path: '/listings/:id/showcase',
    summary: 'Get the pet that the caller adopted, as offered for a showcase profile',
    access: 'member',
    params: idParamsSchema,
    data: showcaseOfferSchema,
  }),
  acceptShowcaseOffer: defineEndpoint({
    method: 'post',
    path: '/listings/:id/showcase',
    summary: 'Copy a listing that the caller adopted into a private showcase profile, once',
    access: 'member',
    params: idParamsSchema,
    data: showcaseSchema,
    status: 201,
    rateLimit: { requestCount: 30, windowSeconds: 3600 },
  }),
}
