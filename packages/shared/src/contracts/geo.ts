import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { pointQuerySchema, pointSchema, stateSchema } from './fields'

const localitySchema = z.object({ state: stateSchema, city: z.string() })

const townSchema = localitySchema.extend(pointSchema.shape)
export type Town = z.output<typeof townSchema>

export const geoApi = {
  locatePoint: defineEndpoint({
    method: 'get',
    path: '/geo/locate',
    summary: 'Get the nearest town and its state; 422 outside Malaysia',
    access: 'public',
    query: pointQuerySchema,
    data: localitySchema,
  }),
  listTowns: defineEndpoint({
    method: 'get',
    path: '/geo/towns',
    summary: 'List all known towns, most populous first',
    access: 'public',
    data: z.array(townSchema),
  }),
}
