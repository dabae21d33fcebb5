import { productsApi } from '@pulang/shared/contracts/products'
import type { ProductService } from '../services/product-service'
import { defineRoute, type Route } from './route'

export function createProductRoutes(products: ProductService): Route[] {
  return [
    defineRoute(productsApi.listProducts, ({ query }) => products.listProducts(query)),
    defineRoute(productsApi.listManagedProducts, ({ query }) =>
      products.listProducts(query, { includesUnlisted: true }),
    ),
    defineRoute(productsApi.getProduct, ({ actor, params }) =>
      products.getProduct(actor, params.id),
    ),
    defineRoute(productsApi.createProduct, ({ actor, body }) =>
      products.createProduct(actor, body),
    ),
    defineRoute(productsApi.updateProduct, ({ actor, params, body }) =>
      products.updateProduct(actor, params.id, body),
    ),
  ]
}
