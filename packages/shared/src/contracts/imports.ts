import { z } from 'zod'
import {
  AGE_UNITS,
  DATE_ORDERS,
  IMPORT_ACTIONS,
  IMPORT_COLUMNS,
  IMPORT_LIMITS,
  IMPORT_PROBLEM_CODES,
  SAME_NAME_ACTIONS,
} from '../rules/imports'
import { LISTING_STATUSES } from '../rules/listing-lifecycle'
import { MAX_PHOTO_BYTES } from '../rules/photos'
import { defineEndpoint } from './endpoint'
import {
  createQueryNumberSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  localeSchema,
  queryBooleanSchema,
  stateSchema,
} from './fields'
import { listingFieldsSchema } from './listings'
import { speciesSchema } from './pets'

const importColumnSchema = z.enum(IMPORT_COLUMNS)

const columnListSchema = z
  .string()
  .transform((text) => text.split(',').map((name) => name.trim() || null))
  .pipe(z.array(importColumnSchema.nullable()))

const importOptionsSchema = z
  .object({
    sheet: z.string().max(100).describe('The worksheet to read'),
    columns: columnListSchema.describe('What each column holds, in order: "code,name,,age"'),
    ageUnit: z.enum(AGE_UNITS).describe('The unit of ages that are bare numbers'),
    dateOrder: z.enum(DATE_ORDERS).describe('How to read a date such as 01/02/2024'),
    sameName: z
      .enum(SAME_NAME_ACTIONS)
      .describe('For rows without a code that are named like an existing pet; else add'),
    defaultSpecies: speciesSchema.describe('For rows without a species'),
    defaultState: stateSchema.describe("For rows without a location; else the account's state"),
  })
  .partial()
export type ImportOptions = z.output<typeof importOptionsSchema>

const importProblemSchema = z.object({
  code: z.enum(IMPORT_PROBLEM_CODES),
  column: importColumnSchema.nullable(),
  value: z.string().describe('The start of the cell; for duplicate_code, the earlier row number'),
  message: z.string(),
})
export type ImportProblem = z.output<typeof importProblemSchema>

const importRowSchema = z.object({
  row: z.int().describe('The row number that a spreadsheet program shows'),
  code: z.string().nullable(),
  action: z.enum(IMPORT_ACTIONS),
  listing: listingFieldsSchema
    .omit({ lat: true, lng: true, summaryPoints: true })
    .extend({
      id: idSchema.nullable().describe('Null for a new draft in a dry run'),
      status: z.enum(LISTING_STATUSES),
    })
    .nullable()
    .describe('Null for a skipped row'),
  name: z.string(),
  changedColumns: z.array(importColumnSchema),
  problems: z.array(importProblemSchema),
})
export type ImportRow = z.output<typeof importRowSchema>

const importQuestionSchema = importOptionsSchema.omit({ sheet: true, columns: true }).keyof()
export type ImportQuestion = z.output<typeof importQuestionSchema>

const fileColumnSchema = z.object({
  header: z.string(),
  example: z.string(),
  column: importColumnSchema.nullable(),
  isPrivate: z.boolean().describe('Holds personal data, so it is never read'),
})
export type FileColumn = z.output<typeof fileColumnSchema>

const importResultSchema = z.object({
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  columns: z.array(fileColumnSchema),
  questions: z.array(importQuestionSchema).describe('The options that affect this file'),
  rows: z.array(importRowSchema),
})
export type ImportResult = z.output<typeof importResultSchema>

const photoMatchSchema = z.object({
  fileName: z.string(),
  listing: z.object({ id: idSchema, name: z.string(), code: z.string().nullable() }).nullable(),
  isAmbiguous: z.boolean().describe('The file name fits several pets, so none was chosen'),
})
export type PhotoMatch = z.output<typeof photoMatchSchema>

export const importsApi = {
  importListings: defineEndpoint({
    method: 'post',
    path: '/imports',
    summary: 'Create and update listings from a CSV or .xlsx file; dryRun=true only previews',
    access: 'member',
    query: z.object({ dryRun: queryBooleanSchema.default(false) }),
    body: importOptionsSchema,
    upload: { maxBytes: IMPORT_LIMITS.maxFileBytes },
    data: importResultSchema,
    rateLimit: { requestCount: 200, windowSeconds: 3600 },
  }),
  downloadTemplate: defineEndpoint({
    method: 'get',
    path: '/imports/template',
    summary: 'Download a CSV file with the recognised columns and two examples',
    access: 'public',
    query: z.object({ locale: localeSchema.default('en') }),
    download: 'text/csv',
  }),
  exportListings: defineEndpoint({
    method: 'get',
    path: '/imports/export',
    summary: "Download the caller's listings as a CSV file that imports back unchanged",
    access: 'member',
    query: z.object({
      part: createQueryNumberSchema(1, 100_000)
        .int()
        .optional()
        .describe('One numbered part, which fits the limits of an import; else every listing'),
    }),
    download: 'text/csv',
    rateLimit: { requestCount: 60, windowSeconds: 3600 },
  }),
  countExportParts: defineEndpoint({
    method: 'get',
    path: '/imports/export/part-count',
    summary: 'Count the parts of the export',
    access: 'member',
    data: z.object({ count: z.int() }),
  }),
  matchPhotos: defineEndpoint({
    method: 'post',
    path: '/imports/photo-matches',
    summary: "Match photo file names to the caller's imported pets, by code or name",
    access: 'member',
    body: z.object({
      fileNames: z
        .array(createTextSchema(1, IMPORT_LIMITS.maxFileNameLength))
        .max(IMPORT_LIMITS.maxPhotoCountPerBatch),
    }),
    data: z.array(photoMatchSchema),
  }),
  addPhoto: defineEndpoint({
    method: 'post',
    path: '/imports/listings/:id/photos',
    summary: 'Upload a photo and append it to a listing; the same file is never added twice',
    access: 'member',
    params: idParamsSchema,
    upload: { maxBytes: MAX_PHOTO_BYTES },
    rateLimit: { requestCount: 3000, windowSeconds: 3600 },
  }),
}
