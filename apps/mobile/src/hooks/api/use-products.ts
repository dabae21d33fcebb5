import { productsApi, type Product, type ProductFields } from '@pulang/shared/contracts/products'
import { SHOP_LIMITS } from '@pulang/shared/rules/shop'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { useState } from 'react'
import { generateId } from '@/lib/id'
import { callApi } from '@/services/api-client'
import { invalidateEndpoints } from '@/services/query-client'
import { showErrorToast } from '@/store/overlay-store'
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

export function useManagedProducts(): PagedQuery<Product> {
  return useApiPages(productsApi.listManagedProducts, { query: {} })
}

/** Updates `product`, or creates one if it is undefined. */
export function useSaveProduct(
  product?: Product,
): UseMutationResult<Product, Error, ProductFields> {
  const [newProductId] = useState(generateId)
  return useMutation<Product, Error, ProductFields>({
    mutationFn: (fields) =>
      product
        ? callApi(productsApi.updateProduct, {
            params: { id: product.id },
            body: { ...fields, baseVersion: product.version, baseStock: product.stock },
          })
        : callApi(productsApi.createProduct, { body: { ...fields, id: newProductId } }),
    onError: showErrorToast,
    onSettled: () => invalidateEndpoints(PRODUCT_READ_ENDPOINTS),
  })
}
