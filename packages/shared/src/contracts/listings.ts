import { z } from 'zod'
import { AGE_BANDS, MAX_AGE_MONTHS } from '../rules/age'
import {
  LIFECYCLE_STATUSES,
  LISTING_LIMITS,
  LISTING_STATUSES,
  OWN_LISTING_GROUPS,
  PUBLISH_REQUIREMENTS,
} from '../rules/listing-lifecycle'
import { publicUserSchema } from './account'
import { defineEndpoint } from './endpoint'
import {
  baseVersionSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  pointQuerySchema,
  pointSchema,
  queryBooleanSchema,
  stateSchema,
  timestampSchema,
} from './fields'
import { coloursSchema, genderSchema, speciesSchema } from './pets'
import { createPhotoIdsSchema, photoReferenceSchema, photoSchema } from './photos'

export const listingFieldsSchema = z.object({
  name: createTextSchema(0, LISTING_LIMITS.maxNameLength),
  species: speciesSchema.nullable(),
  breed: createTextSchema(0, LISTING_LIMITS.maxBreedLength).nullable(),
  ageMonths: z.int().min(0).max(MAX_AGE_MONTHS).nullable(),
  gender: genderSchema,
  colours: coloursSchema,
  vaccinated: z.boolean().nullable(),
  spayed: z.boolean().nullable(),
  groupSize: z.int().min(1).max(LISTING_LIMITS.maxGroupSize),
  feeSen: z.int().min(0).max(LISTING_LIMITS.maxFeeSen),
  state: stateSchema.nullable(),
  city: createTextSchema(0, LISTING_LIMITS.maxCityLength),
  lat: pointSchema.shape.lat.nullable(),
  lng: pointSchema.shape.lng.nullable(),
  description: createTextSchema(0, LISTING_LIMITS.maxDescriptionLength),
  summaryPoints: z
    .array(createTextSchema(1, LISTING_LIMITS.maxSummaryPointLength))
    .max(LISTING_LIMITS.maxSummaryPointCount),
  photoIds: createPhotoIdsSchema(0, LISTING_LIMITS.maxPhotoCount),
})
export type ListingFields = z.output<typeof listingFieldsSchema>

export const EMPTY_LISTING_FIELDS: ListingFields = {
  name: '',
  species: null,
  breed: null,
  ageMonths: null,
  gender: 'unknown',
  colours: [],
  vaccinated: null,
  spayed: null,
  groupSize: 1,
  feeSen: 0,
  state: null,
  city: '',
  lat: null,
  lng: null,
  description: '',
  summaryPoints: [],
  photoIds: [],
}

export const listingCardSchema = listingFieldsSchema
  .pick({
    name: true,
    species: true,
    breed: true,
    ageMonths: true,
    gender: true,
    vaccinated: true,
    spayed: true,
    groupSize: true,
    state: true,
    city: true,
  })
  .extend({
    id: idSchema,
    status: z.enum(LISTING_STATUSES),
    area: pointSchema.nullable().describe('The centre of the 2 km grid cell'),
    cover: photoReferenceSchema.nullable(),
  })
export type ListingCard = z.output<typeof listingCardSchema>

const requirementSchema = z.enum(PUBLISH_REQUIREMENTS)

const ownListingCardSchema = listingCardSchema.extend({
  missingRequirements: z.array(requirementSchema).describe('What publishing still needs'),
  enquiryCount: z.int(),
  favouriteCount: z.int(),
  isQuiet: z.boolean().describe('The owner has yet to answer "still available?"'),
})
export type OwnListingCard = z.output<typeof ownListingCardSchema>

const publicListingSchema = listingCardSchema.extend({
  ...listingFieldsSchema.omit({ lat: true, lng: true }).shape,
  ownerId: idSchema,
  lister: publicUserSchema,
  photos: z.array(photoSchema),
  shareUrl: z.url(),
  createdAt: timestampSchema,
  publishedAt: timestampSchema.nullable(),
})
export type PublicListing = z.output<typeof publicListingSchema>

const ownListingSchema = publicListingSchema.extend({
  ...listingFieldsSchema.pick({ lat: true, lng: true }).shape,
  version: z.int().describe('Increases with each change of fields, but not of status'),
  updatedAt: timestampSchema,
})
export type OwnListing = z.output<typeof ownListingSchema>

export const listingFiltersSchema = z
  .object({
    species: speciesSchema,
    gender: genderSchema,
    ageBand: z.enum(AGE_BANDS),
    state: stateSchema,
    vaccinated: queryBooleanSchema,
    spayed: queryBooleanSchema,
    q: createTextSchema(0, 100),
  })
  .partial()
export type ListingFilters = z.output<typeof listingFiltersSchema>

const browseQuerySchema = listingFiltersSchema.extend({
  sort: z.enum(['newest', 'nearest']).default('newest'),
  ...pointQuerySchema.partial().shape,
  ...pageQuerySchema.shape,
})
export type BrowseQuery = z.output<typeof browseQuerySchema>

export const ownListingFiltersSchema = listingFiltersSchema
  .pick({ q: true })
  .extend({ status: z.enum(OWN_LISTING_GROUPS).optional() })
export type OwnListingFilters = z.output<typeof ownListingFiltersSchema>

const ownListingsQuerySchema = pageQuerySchema.extend(ownListingFiltersSchema.shape)
export type OwnListingsQuery = z.output<typeof ownListingsQuerySchema>

const ownListingCountsSchema = z.partialRecord(z.enum(OWN_LISTING_GROUPS), z.int())
export type OwnListingCounts = z.output<typeof ownListingCountsSchema>

const statusChangeSchema = z
  .object({
    status: z.enum(LIFECYCLE_STATUSES),
    adopterId: idSchema.optional().describe('The enquirer who adopted the pet, if one did'),
  })
  .refine(({ status, adopterId }) => adopterId === undefined || status === 'adopted', {
    path: ['adopterId'],
    message: 'Expected adopterId only with status adopted',
  })
export type ListingStatusChange = z.output<typeof statusChangeSchema>

const MAX_SELECTED_ID_COUNT = 5000
const selectedIdsSchema = z.array(idSchema).max(MAX_SELECTED_ID_COUNT)

// Strict, so that a misspelled key is rejected instead of selecting every listing.
const listingSelectionSchema = z.union([
  z.strictObject({ ids: selectedIdsSchema }),
  z.strictObject({ filters: ownListingFiltersSchema.strict(), excludedIds: selectedIdsSchema }),
])
export type ListingSelection = z.output<typeof listingSelectionSchema>

const bulkStatusChangeSchema = z.object({
  status: z.enum(['available', 'archived']),
  selection: listingSelectionSchema,
})
export type BulkStatusChange = z.output<typeof bulkStatusChangeSchema>

export const MAX_REPORTED_DRAFT_COUNT = 20

const bulkStatusResultSchema = z.object({
  changedCount: z.int(),
  skippedCount: z.int().describe('Listings that had the status already or cannot change to it'),
  incompleteCount: z.int().describe('Drafts that are not ready to publish'),
  missingCounts: z.partialRecord(requirementSchema, z.int()),
  incompleteDrafts: z
    .array(ownListingCardSchema.pick({ id: true, name: true, missingRequirements: true }))
    .max(MAX_REPORTED_DRAFT_COUNT),
})
export type BulkStatusResult = z.output<typeof bulkStatusResultSchema>

const enquirerSchema = publicUserSchema.extend({ lastMessageAt: timestampSchema })
export type Enquirer = z.output<typeof enquirerSchema>

export const listingsApi = {
  browseListings: defineEndpoint({
    method: 'get',
    path: '/listings',
    summary: 'Browse available pets; sort=nearest requires lat and lng',
    access: 'public',
    query: browseQuerySchema,
    page: listingCardSchema,
  }),
  listJustAdopted: defineEndpoint({
    method: 'get',
    path: '/adoptions',
    summary: 'List the pets adopted in the last 7 days',
    access: 'public',
    data: z.array(listingCardSchema),
  }),
  getListing: defineEndpoint({
    method: 'get',
    path: '/listings/:id',
    summary: 'Get a listing; only its owner receives the exact coordinates',
    access: 'public',
    params: idParamsSchema,
    data: z.union([ownListingSchema, publicListingSchema]),
  }),
  createListing: defineEndpoint({
    method: 'post',
    path: '/listings',
    summary: 'Create a draft listing',
    access: 'member',
    body: listingFieldsSchema.extend({ id: idSchema }).partial(),
    data: ownListingSchema,
    status: 201,
    rateLimit: { requestCount: 300, windowSeconds: 3600 },
  }),
  updateListing: defineEndpoint({
    method: 'patch',
    path: '/listings/:id',
    summary: 'Update the fields of a listing',
    access: 'member',
    params: idParamsSchema,
    body: listingFieldsSchema.partial().extend({ baseVersion: baseVersionSchema }),
    data: ownListingSchema,
  }),
  changeListingStatus: defineEndpoint({
    method: 'patch',
    path: '/listings/:id/status',
    summary: 'Publish, reserve, mark adopted or archive a listing',
    access: 'member',
    params: idParamsSchema,
    body: statusChangeSchema,
    data: ownListingSchema,
  }),
  deleteListing: defineEndpoint({
    method: 'delete',
    path: '/listings/:id',
    summary: 'Delete a listing',
    access: 'member',
    params: idParamsSchema,
  }),
  listOwnListings: defineEndpoint({
    method: 'get',
    path: '/me/listings',
    summary: "List the caller's listings by status, newest first within each",
    access: 'member',
    query: ownListingsQuerySchema,
    page: ownListingCardSchema,
  }),
  countOwnListings: defineEndpoint({
    method: 'get',
    path: '/me/listings/counts',
    summary: "Count the caller's listings by status",
    access: 'member',
    query: ownListingFiltersSchema.pick({ q: true }),
    data: ownListingCountsSchema,
  }),
  changeListingStatuses: defineEndpoint({
    method: 'patch',
    path: '/me/listings/status',
    summary: "Publish or archive many of the caller's listings, and report the incomplete drafts",
    access: 'member',
    body: bulkStatusChangeSchema,
    data: bulkStatusResultSchema,
    rateLimit: { requestCount: 120, windowSeconds: 3600 },
  }),
  confirmAvailability: defineEndpoint({
    method: 'post',
    path: '/me/listings/confirmation',
    summary: 'Confirm that quiet listings are still available',
    access: 'member',
    body: z.object({ selection: listingSelectionSchema }),
    data: z.object({ confirmedCount: z.int() }),
  }),
  listEnquirers: defineEndpoint({
    method: 'get',
    path: '/listings/:id/enquirers',
    summary: "List who enquired about one of the caller's listings, latest message first",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    page: enquirerSchema,
  }),
}
