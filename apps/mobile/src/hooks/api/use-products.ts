import { productsApi, type Product } from '@pulang/shared/contracts/products'
import { SHOP_LIMITS } from '@pulang/shared/rules/shop'
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from './use-api'

export const PRODUCT_READ_ENDPOINTS = [
  productsApi.listProducts,
  productsApi.getProduct,
  productsApi.listManagedProducts,
]

export function useProducts(): PagedQuery<Product> {
  return useApiPages(productsApi.listProducts, { query: {} })
}

/** Omits the products that are no longer on sale. */
export function useProductsById(productIds: string[]): PagedQuery<Product> {
  return useApiPages(
    productsApi.listProducts,
    { query: { ids: productIds.join(), limit: SHOP_LIMITS.maxLineCount } },
    { enabled: productIds.length > 0, staleTime: 0 },
  )
}

export function useProduct(id: string): ApiQuery<typeof productsApi.getProduct> {
  return useApiQuery(productsApi.getProduct, { params: { id } })
}

/** Always refetches, so that an edit starts from the current stock. */
export function useLatestProduct(id: string): ApiQuery<typeof productsApi.getProduct> {
  return useApiQuery(productsApi.getProduct, { params: { id } }, { staleTime: 0 })
}

export function useManagedProducts(): PagedQuery<Product> {
  return useApiPages(productsApi.listManagedProducts, { query: {} })
}
