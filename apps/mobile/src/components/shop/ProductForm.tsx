import type { Product } from '@pulang/shared/contracts/products'
import { formatRinggit } from '@pulang/shared/rules/money'
import { SHOP_LIMITS } from '@pulang/shared/rules/shop'
import { useEffect, useState, type JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSaveProduct } from '@/hooks/api/use-products'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { usePhotoUpload } from '@/hooks/use-photo-upload'
import { useZodForm } from '@/hooks/use-zod-form'
import { showToast } from '@/store/overlay-store'
import { FormSwitchField } from '../form/FormSwitchField'
import { FormTextField } from '../form/FormTextField'
import { Button } from '../ui/Button'
import { ScrollScreen } from '../ui/Screen'
import {
  productFormSchema,
  toProductFormValues,
  type ProductFormInput,
  type ProductFormOutput,
} from './product-form-values'
import { ProductPhotoField } from './ProductPhotoField'

interface ProductFormProps {
  readonly product?: Product
  readonly onSaved: () => void
}

export function ProductForm({ product, onSaved }: ProductFormProps): JSX.Element {
  const { t } = useTranslation()
  const { control, handleSubmit, formState, reset, setValue } = useZodForm<
    ProductFormInput,
    ProductFormOutput
  >(productFormSchema, toProductFormValues(product))
  const leaveWithoutPrompt = useDiscardGuard(formState.isDirty)
  const { pickAndUpload, isUploading } = usePhotoUpload((photo) =>
    setValue('photo', photo, { shouldDirty: true, shouldValidate: true }),
  )

  // Untouched fields follow the server. An edited stock keeps the base that it was typed against,
  // so that sales made meanwhile stay subtracted, unless another edit has replaced that base.
  const [baseProduct, setBaseProduct] = useState(product)
  const keepsBase = formState.dirtyFields.stock && product?.version === baseProduct?.version
  if (product !== baseProduct && !keepsBase) setBaseProduct(product)
  useEffect(
    () => reset(toProductFormValues(baseProduct), { keepDirtyValues: true }),
    [baseProduct, reset],
  )
  const { mutate, isPending } = useSaveProduct(baseProduct)

  function handleSaved(): void {
    showToast(t('common.saved'))
    leaveWithoutPrompt(onSaved)
  }
  const saveProduct = handleSubmit(({ photo, ...fields }) =>
    mutate({ ...fields, photoId: photo.id }, { onSuccess: handleSaved }),
  )

  const saveButton = (
    <Button
      label={t('common.save')}
      disabled={isUploading}
      loading={isPending}
      onPress={saveProduct}
    />
  )

  return (
    <ScrollScreen
      title={t(product ? 'shop.manageProducts.edit' : 'shop.manageProducts.add')}
      footer={saveButton}
    >
      <Controller
        control={control}
        name="photo"
        render={({ field, fieldState }) => (
          <ProductPhotoField
            photo={field.value}
            error={fieldState.error?.message}
            isUploading={isUploading}
            onSelectSource={pickAndUpload}
          />
        )}
      />
      <FormTextField control={control} name="name" label={t('shop.manageProducts.name')} />
      <FormTextField
        control={control}
        name="stock"
        label={t('shop.manageProducts.stock')}
        hint={t('shop.manageProducts.stockHint')}
        invalidMessage={t('shop.manageProducts.stockInvalid', { limit: SHOP_LIMITS.maxStock })}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="priceSen"
        label={t('shop.manageProducts.price')}
        hint={t('shop.manageProducts.priceHint')}
        invalidMessage={t('shop.manageProducts.priceInvalid', {
          min: formatRinggit(SHOP_LIMITS.minPriceSen),
          max: formatRinggit(SHOP_LIMITS.maxPriceSen),
        })}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="donationSen"
        label={t('shop.manageProducts.donation')}
        invalidMessage={t('shop.manageProducts.donationInvalid')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="description"
        label={t('shop.manageProducts.description')}
        multiline
      />
      <FormSwitchField
        control={control}
        name="isListed"
        label={t('shop.manageProducts.listed')}
        hint={t('shop.manageProducts.listedHint')}
      />
    </ScrollScreen>
  )
}
