import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { idSchema, pageQuerySchema } from './fields'
import { listingCardSchema } from './listings'

const listingIdSchema = z.object({ listingId: idSchema })

export const favouritesApi = {
  listFavourites: defineEndpoint({
    method: 'get',
    path: '/favourites',
    summary: 'List favourites, most recently saved first; a hidden listing has no content',
    access: 'member',
    query: pageQuerySchema,
    page: listingCardSchema,
  }),
  listFavouriteIds: defineEndpoint({
    method: 'get',
    path: '/favourites/ids',
    summary: 'List the ids of all favourite listings',
    access: 'member',
    data: z.array(idSchema),
  }),
  addFavourite: defineEndpoint({
    method: 'post',
    path: '/favourites',
    summary: 'Add a favourite',
    access: 'member',
    body: listingIdSchema,
    status: 201,
  }),
  removeFavourite: defineEndpoint({
    method: 'delete',
    path: '/favourites/:listingId',
    summary: 'Remove a favourite',
    access: 'member',
    params: listingIdSchema,
  }),
}
