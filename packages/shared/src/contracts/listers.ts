import { z } from 'zod'
import { publicUserSchema } from './account'
import { defineEndpoint, type Endpoint } from './endpoint'
import { favouritesApi } from './favourites'
import { idParamsSchema, pageQuerySchema, timestampSchema } from './fields'
import { listingCardSchema, listingsApi } from './listings'

const listerSchema = publicUserSchema.extend({
  availableCount: z.int(),
  adoptedCount: z.int(),
  firstPublishedAt: timestampSchema,
  shareUrl: z.url(),
})
export type Lister = z.output<typeof listerSchema>

export const listersApi = {
  getLister: defineEndpoint({
    method: 'get',
    path: '/listers/:id',
    summary: 'Get the public page of a user who has published a pet',
    access: 'public',
    params: idParamsSchema,
    data: listerSchema,
  }),
  listListerListings: defineEndpoint({
    method: 'get',
    path: '/listers/:id/listings',
    summary: "List a lister's available pets, newest first",
    access: 'public',
    params: idParamsSchema,
    query: pageQuerySchema,
    page: listingCardSchema,
  }),
}

/** The endpoints whose responses a change to a listing makes stale. */
export const LISTING_READ_ENDPOINTS = [listingsApi, listersApi, favouritesApi]
  .flatMap((api) => Object.values<Endpoint>(api))
  .filter(({ method }) => method === 'get')
