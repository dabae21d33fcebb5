import { z } from 'zod'
import { SHOP_LIMITS } from '../rules/shop'
import { defineEndpoint } from './endpoint'
import {
  baseVersionSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './fields'
import { photoSchema } from './photos'

export const productFieldsSchema = z.object({
  name: createTextSchema(1, SHOP_LIMITS.maxNameLength),
  description: createTextSchema(0, SHOP_LIMITS.maxDescriptionLength),
  priceSen: z.int().min(SHOP_LIMITS.minPriceSen).max(SHOP_LIMITS.maxPriceSen),
  donationSen: z.int32().min(0).describe('The part of priceSen that goes to animals'),
  stock: z.int().min(0).max(SHOP_LIMITS.maxStock),
  photoId: idSchema,
  isListed: z.boolean(),
})
export type ProductFields = z.output<typeof productFieldsSchema>

const productSchema = productFieldsSchema.extend({
  id: idSchema,
  stock: z.int().min(0).describe('Units that can be ordered now'),
  photo: photoSchema,
  imageUrl: z.url(),
  version: z.int().describe('Increases with each edit, but not with a sale'),
  createdAt: timestampSchema,
})
export type Product = z.output<typeof productSchema>

const productChangesSchema = productFieldsSchema.partial().extend({
  baseVersion: baseVersionSchema,
  baseStock: z
    .int32()
    .min(0)
    .optional()
    .describe('The stock that the edit was based on; units sold since then stay subtracted'),
})
export type ProductChanges = z.output<typeof productChangesSchema>

const productQuerySchema = pageQuerySchema.extend({
  ids: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(SHOP_LIMITS.maxLineCount))
    .optional()
    .describe('Comma-separated product ids'),
})
export type ProductQuery = z.output<typeof productQuerySchema>

export const productsApi = {
  listProducts: defineEndpoint({
    method: 'get',
    path: '/products',
    summary: 'List the products on sale, newest first',
    access: 'public',
    query: productQuerySchema,
    page: productSchema,
  }),
  getProduct: defineEndpoint({
    method: 'get',
    path: '/products/:id',
    summary: 'Get a product; only an admin receives an unlisted one',
    access: 'public',
    params: idParamsSchema,
    data: productSchema,
  }),
  listManagedProducts: defineEndpoint({
    method: 'get',
    path: '/admin/products',
    summary: 'List all products, including unlisted ones',
    access: 'admin',
    query: pageQuerySchema,
    page: productSchema,
  }),
  createProduct: defineEndpoint({
    method: 'post',
    path: '/products',
    summary: 'Create a product; its photo passes from the caller to the shop',
    access: 'admin',
    body: productFieldsSchema.extend({ id: idSchema.optional() }),
    data: productSchema,
    status: 201,
  }),
  updateProduct: defineEndpoint({
    method: 'patch',
    path: '/products/:id',
    summary: 'Update a product or its stock',
    access: 'admin',
    params: idParamsSchema,
    body: productChangesSchema,
    data: productSchema,
  }),
}
