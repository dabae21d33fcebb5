import { z } from 'zod'
import {
  CUSTODIES,
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  REPORT_KINDS,
  REPORT_LIMITS,
  REPORT_OUTCOMES,
  REPORT_STATUSES,
} from '../rules/reports'
import { publicUserSchema } from './account'
import { defineEndpoint } from './endpoint'
import {
  baseVersionSchema,
  createQueryNumberSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  localeSchema,
  pageQuerySchema,
  pointQuerySchema,
  pointSchema,
  stateSchema,
  timestampSchema,
} from './fields'
import { coloursSchema, genderSchema, speciesSchema } from './pets'
import { createPhotoIdsSchema, photoReferenceSchema, photoSchema } from './photos'

// ISO chips have 15 digits; older ones have 9 digits or 10 hexadecimal characters.
const microchipSchema = z
  .string()
  .max(40)
  .overwrite((text) => text.normalize('NFKC').replace(/[\s.*-]/g, ''))
  .toUpperCase()
  .regex(/^([0-9A-F]{9,15})?$/)

export const placeLabelSchema = createTextSchema(0, REPORT_LIMITS.maxPlaceLabelLength)

export const reportFieldsSchema = pointSchema.extend({
  kind: z.enum(REPORT_KINDS),
  species: speciesSchema,
  photoIds: createPhotoIdsSchema(1, REPORT_LIMITS.maxPhotoCount),
  lastSeenAt: timestampSchema,
  placeLabel: placeLabelSchema.describe('Defaults to the nearest town'),
  petName: createTextSchema(0, REPORT_LIMITS.maxNameLength).nullable(),
  description: createTextSchema(0, REPORT_LIMITS.maxDescriptionLength),
  gender: genderSchema,
  colours: coloursSchema,
  custody: z.enum(CUSTODIES).nullable().describe('Found reports only'),
  microchip: microchipSchema.nullable().describe('Matched, and returned only to the author'),
})
export type ReportFields = z.output<typeof reportFieldsSchema>

const newReportSchema = reportFieldsSchema.extend({ id: idSchema }).partial({
  id: true,
  placeLabel: true,
  petName: true,
  description: true,
  gender: true,
  colours: true,
  custody: true,
  microchip: true,
})
export type NewReport = z.output<typeof newReportSchema>

const reportChangesSchema = reportFieldsSchema.partial().extend({ baseVersion: baseVersionSchema })
export type ReportChanges = z.output<typeof reportChangesSchema>

const reportCardSchema = reportFieldsSchema
  .pick({ kind: true, species: true, petName: true, lastSeenAt: true, placeLabel: true })
  .extend({
    ...pointSchema.shape,
    id: idSchema,
    status: z.enum(REPORT_STATUSES),
    cover: photoReferenceSchema,
    createdAt: timestampSchema,
  })
  .describe('lat and lng are the centre of the 500 m grid cell')
export type ReportCard = z.output<typeof reportCardSchema>

const publicReportSchema = reportCardSchema.extend({
  ...reportFieldsSchema.omit({ microchip: true }).shape,
  authorId: idSchema,
  author: publicUserSchema,
  state: stateSchema,
  city: z.string(),
  photos: z.array(photoSchema),
  allowsAnonymousSightings: z.boolean(),
  shareUrl: z.url(),
})
export type PublicReport = z.output<typeof publicReportSchema>

const ownReportSchema = publicReportSchema
  .extend({
    microchip: reportFieldsSchema.shape.microchip,
    version: z.int().describe('Increases with each change of fields, but not of status'),
    closesAt: timestampSchema,
    alertStatus: z.enum(['pending', 'sent', 'skipped']),
    alertedCount: z.int(),
  })
  .describe('lat and lng are exact')
export type OwnReport = z.output<typeof ownReportSchema>

const reportsQuerySchema = pageQuerySchema.extend({
  ...pointQuerySchema.partial().shape,
  ...reportFieldsSchema.pick({ kind: true, species: true }).partial().shape,
  radiusKm: createQueryNumberSchema(1, MAX_RADIUS_KM).default(DEFAULT_RADIUS_KM),
})
export type ReportsQuery = z.output<typeof reportsQuerySchema>

const localeQuerySchema = z.object({ locale: localeSchema.default('en') })

const matchSchema = z.object({
  id: idSchema,
  type: z.enum([...REPORT_KINDS, 'listing']),
  name: z.string().nullable(),
  placeLabel: z.string(),
  cover: photoReferenceSchema,
  isStrong: z.boolean(),
  reasons: z.array(
    z.object({
      code: z.enum(['microchip', 'distance', 'time', 'colours', 'gender', 'looks']),
      text: z.string(),
    }),
  ),
})
export type ReportMatch = z.output<typeof matchSchema>

const RENDER_RATE_LIMIT = { requestCount: 20, windowSeconds: 600 }

export const reportsApi = {
  listReports: defineEndpoint({
    method: 'get',
    path: '/reports',
    summary: 'List open reports, newest first; within radiusKm when given lat and lng',
    access: 'public',
    query: reportsQuerySchema,
    page: reportCardSchema,
  }),
  getReport: defineEndpoint({
    method: 'get',
    path: '/reports/:id',
    summary: 'Get a report; only its author receives the exact point and the microchip number',
    access: 'public',
    params: idParamsSchema,
    data: z.union([ownReportSchema, publicReportSchema]),
  }),
  listOwnReports: defineEndpoint({
    method: 'get',
    path: '/me/reports',
    summary: "List the caller's reports, newest first",
    access: 'member',
    query: pageQuerySchema,
    page: reportCardSchema,
  }),
  createReport: defineEndpoint({
    method: 'post',
    path: '/reports',
    summary: 'Publish a lost or found report',
    access: 'member',
    body: newReportSchema,
    data: ownReportSchema,
    status: 201,
    rateLimit: { requestCount: 20, windowSeconds: 3600 },
  }),
  updateReport: defineEndpoint({
    method: 'patch',
    path: '/reports/:id',
    summary: 'Update the fields of an open report',
    access: 'member',
    params: idParamsSchema,
    body: reportChangesSchema,
    data: ownReportSchema,
    // Also limits guesses at another report's microchip number.
    rateLimit: { requestCount: 30, windowSeconds: 3600 },
  }),
  changeReportStatus: defineEndpoint({
    method: 'patch',
    path: '/reports/:id/status',
    summary: 'Mark an open report reunited, or close it',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ status: z.enum(REPORT_OUTCOMES) }),
    data: ownReportSchema,
  }),
  extendReport: defineEndpoint({
    method: 'post',
    path: '/reports/:id/extension',
    summary: 'Keep an open report open for 90 days from now',
    access: 'member',
    params: idParamsSchema,
    data: ownReportSchema,
  }),
  listMatches: defineEndpoint({
    method: 'get',
    path: '/reports/:id/matches',
    summary: "List the likeliest matches of the caller's report, best first",
    access: 'member',
    params: idParamsSchema,
    query: localeQuerySchema,
    data: z.array(matchSchema),
  }),
  downloadPoster: defineEndpoint({
    method: 'get',
    path: '/reports/:id/poster',
    summary: 'Download an A4 poster of an open report',
    access: 'public',
    params: idParamsSchema,
    query: localeQuerySchema,
    download: 'application/pdf',
    rateLimit: RENDER_RATE_LIMIT,
  }),
  downloadCard: defineEndpoint({
    method: 'get',
    path: '/reports/:id/card',
    summary: 'Download a picture card of an open report, for chat apps',
    access: 'public',
    params: idParamsSchema,
    query: localeQuerySchema,
    download: 'image/jpeg',
    rateLimit: RENDER_RATE_LIMIT,
  }),
}
