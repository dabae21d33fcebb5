import { z } from 'zod'
import { MAX_PHOTO_BYTES } from '../rules/photos'
import { defineEndpoint } from './endpoint'
import { idParamsSchema, idSchema, timestampSchema } from './fields'

/** Enough to draw a photo at any size; see `buildPhotoPath`. */
export const photoReferenceSchema = z.object({
  key: z.string().describe('Served at /media/{key}/card.webp, large.webp and full.jpg'),
  placeholder: z.string().describe('Base64 ThumbHash'),
})
export type PhotoReference = z.output<typeof photoReferenceSchema>

export const photoSchema = photoReferenceSchema.extend({
  id: idSchema,
  url: z.url(),
  width: z.int(),
  height: z.int(),
})
export type Photo = z.output<typeof photoSchema>

export const ownPhotoSchema = photoSchema.extend({
  ownerId: idSchema,
  enhanced: z.boolean(),
  cutenessScore: z.int().nullable(),
  cutenessTips: z.array(z.string()).nullable(),
  createdAt: timestampSchema,
})
export type OwnPhoto = z.output<typeof ownPhotoSchema>

export function createPhotoIdsSchema(minCount: number, maxCount: number): z.ZodArray<z.ZodUUID> {
  return z
    .array(idSchema)
    .min(minCount)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length, 'Contains a duplicate photo id')
}

export const photosApi = {
  uploadPhoto: defineEndpoint({
    method: 'post',
    path: '/photos',
    summary: 'Upload a JPEG, PNG or HEIC photo',
    access: 'member',
    body: z.object({ id: idSchema.optional() }),
    upload: { maxBytes: MAX_PHOTO_BYTES },
    data: ownPhotoSchema,
    status: 201,
    rateLimit: { requestCount: 1500, windowSeconds: 3600 },
  }),
  getPhoto: defineEndpoint({
    method: 'get',
    path: '/photos/:id',
    summary: "Get one of the caller's photos",
    access: 'member',
    params: idParamsSchema,
    data: ownPhotoSchema,
  }),
}
