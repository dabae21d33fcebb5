import { z } from 'zod'
import { listPhoneNumbers, PLACE_LIMITS, PLACE_TYPES } from '../rules/places'
import { OPEN_STATUSES } from '../rules/weekly-schedule'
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
} from './fields'

const hoursSchema = createTextSchema(1, PLACE_LIMITS.maxHoursLength)

export const placeFieldsSchema = pointSchema.extend({
  type: z.enum(PLACE_TYPES),
  name: createTextSchema(1, PLACE_LIMITS.maxNameLength),
  address: createTextSchema(0, PLACE_LIMITS.maxAddressLength),
  city: createTextSchema(0, PLACE_LIMITS.maxCityLength),
  state: stateSchema,
  phone: createTextSchema(1, PLACE_LIMITS.maxPhoneLength)
    .refine((phone) => listPhoneNumbers(phone).length > 0)
    .nullable(),
  hours: hoursSchema.nullable().describe("OpenStreetMap's opening_hours syntax"),
  services: z
    .array(createTextSchema(1, PLACE_LIMITS.maxServiceLength))
    .max(PLACE_LIMITS.maxServiceCount),
})
export type PlaceFields = z.output<typeof placeFieldsSchema>

/** The state and city default to those of the nearest town. */
export const newPlaceSchema = placeFieldsSchema.partial({
  address: true,
  city: true,
  state: true,
  phone: true,
  hours: true,
  services: true,
})
export type NewPlace = z.output<typeof newPlaceSchema>

const periodsSchema = z.array(z.tuple([z.int(), z.int()]))
const scheduleSchema = z
  .object({ open: periodsSchema, uncertain: periodsSchema })
  .describe('The coming seven days as [start, end) in minutes since Monday 00:00 in Malaysia')

const placeSchema = placeFieldsSchema.extend({
  id: idSchema,
  sourceRef: z.string(),
  version: z.int(),
  schedule: scheduleSchema.nullable(),
  openStatus: z.enum(OPEN_STATUSES),
})
export type Place = z.output<typeof placeSchema>

const placePinSchema = placeSchema.pick({ id: true, type: true, name: true, lat: true, lng: true })
export type PlacePin = z.output<typeof placePinSchema>

const placeFiltersSchema = z
  .object({
    type: z.enum(PLACE_TYPES),
    state: stateSchema,
    openNow: queryBooleanSchema,
    q: createTextSchema(0, 100),
  })
  .partial()
export type PlaceFilters = z.output<typeof placeFiltersSchema>

const placePinsQuerySchema = placeFiltersSchema.extend(pointQuerySchema.partial().shape)
export type PlacePinsQuery = z.output<typeof placePinsQuerySchema>

const placesQuerySchema = placePinsQuerySchema.extend(pageQuerySchema.shape)
export type PlacesQuery = z.output<typeof placesQuerySchema>

export const placesApi = {
  listPlaces: defineEndpoint({
    method: 'get',
    path: '/places',
    summary: 'List vets and pet stores: nearest first when given lat and lng, otherwise by name',
    access: 'public',
    query: placesQuerySchema,
    page: placeSchema,
  }),
  listPlacePins: defineEndpoint({
    method: 'get',
    path: '/place-pins',
    summary: 'List the map positions of the first 2,000 results of GET /places',
    access: 'public',
    query: placePinsQuerySchema,
    data: z.array(placePinSchema),
  }),
  getPlace: defineEndpoint({
    method: 'get',
    path: '/places/:id',
    summary: 'Get a place',
    access: 'public',
    params: idParamsSchema,
    data: placeSchema,
  }),
  createPlace: defineEndpoint({
    method: 'post',
    path: '/places',
    summary: 'Add a place',
    access: 'admin',
    body: newPlaceSchema.extend({ id: idSchema.optional() }),
    data: placeSchema,
    status: 201,
  }),
  updatePlace: defineEndpoint({
    method: 'patch',
    path: '/places/:id',
    summary: 'Update a place; later imports leave it alone',
    access: 'admin',
    params: idParamsSchema,
    body: placeFieldsSchema.partial().extend({ baseVersion: baseVersionSchema }),
    data: placeSchema,
  }),
  deletePlace: defineEndpoint({
    method: 'delete',
    path: '/places/:id',
    summary: 'Delete a place; later imports do not bring it back',
    access: 'admin',
    params: idParamsSchema,
  }),
  previewHours: defineEndpoint({
    method: 'get',
    path: '/place-hours',
    summary: 'Evaluate opening hours for the coming seven days; null if they cannot be parsed',
    access: 'admin',
    query: z.object({ hours: hoursSchema, state: stateSchema }),
    data: scheduleSchema.nullable(),
  }),
}
