import { productsApi, type Product } from '@pulang/shared/contracts/products'
import { useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import {
  productFormSchema,
  toProductFormValues,
  type ProductFormInput,
  type ProductFormOutput,
} from '@/lib/product-form'
import { callApi } from '@/services/api-client'
import { ensurePhotoUploaded } from '@/services/photos/photo-upload'
import { PRODUCT_READ_ENDPOINTS } from './api/use-products'
import { useContentEditor } from './use-content-editor'
import { useZodForm } from './use-zod-form'

interface ProductEditor {
  form: UseFormReturn<ProductFormInput, unknown, ProductFormOutput>
  isSaving: boolean
  saveProduct: (values: ProductFormOutput) => void
}

export function useProductEditor(product: Product | undefined): ProductEditor {
  const form = useZodForm(productFormSchema, toProductFormValues(product))
  const { isDirty } = form.formState
  const editor = useContentEditor({ record: product, isDirty, invalidates: PRODUCT_READ_ENDPOINTS })
  const params = { id: editor.recordId }
  // A refetch changes `product` but not the form, whose stock was typed against this value.
  const [initialStock] = useState(product?.stock)

  function saveProduct({ photo, stock, ...values }: ProductFormOutput): void {
    editor.saveRecord(async (baseVersion) => {
      const fields = { ...values, photoId: (await ensurePhotoUploaded(photo)).id }
      if (!product) {
        return callApi(productsApi.createProduct, { body: { ...fields, ...params, stock } })
      }
      // An overwrite has no baseStock: the conflicting edit may be this one, with its response
      // lost, and the same restock must not be added twice.
      const baseStock = baseVersion === undefined ? undefined : initialStock
      const stockChange = stock === initialStock ? {} : { stock, baseStock }
      const body = { ...fields, ...stockChange, baseVersion }
      return callApi(productsApi.updateProduct, { params, body })
    })
  }

  return { form, isSaving: editor.isSaving, saveProduct }
}
