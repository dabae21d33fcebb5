import { z } from 'zod'
import { REPORT_LIMITS } from '../rules/reports'
import { defineEndpoint } from './endpoint'
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  pointSchema,
  timestampSchema,
} from './fields'
import { photoReferenceSchema } from './photos'
import { placeLabelSchema } from './reports'

export const newSightingSchema = z.object({
  ...pointSchema.partial().shape,
  id: idSchema.optional(),
  seenAt: timestampSchema,
  placeLabel: placeLabelSchema.default('').describe('Required without lat and lng'),
  note: createTextSchema(0, REPORT_LIMITS.maxSightingNoteLength).default(''),
  photoId: idSchema.optional().describe('Requires sign-in'),
})
export type NewSighting = z.output<typeof newSightingSchema>

const sightingSchema = z.object({
  id: idSchema,
  seenAt: timestampSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  placeLabel: z.string(),
  note: z.string(),
  photo: photoReferenceSchema.nullable(),
  witnessName: z.string().nullable().describe('null for a sighting added without an account'),
})
export type Sighting = z.output<typeof sightingSchema>

export const sightingsApi = {
  createSighting: defineEndpoint({
    method: 'post',
    path: '/reports/:id/sightings',
    summary: "Tell a report's author where and when the animal was seen",
    access: 'public',
    params: idParamsSchema,
    body: newSightingSchema,
    data: z.object({ id: idSchema }),
    status: 201,
    rateLimit: { requestCount: 3, windowSeconds: 300 },
  }),
  listSightings: defineEndpoint({
    method: 'get',
    path: '/reports/:id/sightings',
    summary: "List the sightings of the caller's report, latest first",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    page: sightingSchema,
  }),
  deleteSighting: defineEndpoint({
    method: 'delete',
    path: '/reports/:id/sightings/:sightingId',
    summary: "Remove a sighting from the caller's report",
    access: 'member',
    params: idParamsSchema.extend({ sightingId: idSchema }),
  }),
  updateSightingSettings: defineEndpoint({
    method: 'put',
    path: '/reports/:id/sighting-settings',
    summary: "Allow or refuse sightings without an account on the caller's report",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ allowsAnonymousSightings: z.boolean() }),
  }),
}
