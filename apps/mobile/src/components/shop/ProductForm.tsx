import type { Product } from '@pulang/shared/contracts/products'
import { formatRinggit } from '@pulang/shared/rules/money'
import { SHOP_LIMITS } from '@pulang/shared/rules/shop'
import type { JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useProductEditor } from '@/hooks/use-product-editor'
import { showToast } from '@/store/overlay-store'
import { FormSwitchField } from '../form/FormSwitchField'
import { FormTextField } from '../form/FormTextField'
import { PhotoField } from '../photos/PhotoField'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { DetailLayout } from '../ui/DetailLayout'
import { ScrollScreen } from '../ui/Screen'

/** Edits `product`, or adds a product when it is absent. */
export function ProductForm({ product }: { readonly product?: Product }): JSX.Element {
  const { t } = useTranslation()
  const { form, isSaving, saveProduct } = useProductEditor(product)
  const { control } = form
  const submitForm = form.handleSubmit(saveProduct, (errors) => {
    // Unlike a text field, the photo field cannot take the focus and scroll into view.
    if (errors.photo) showToast(t('shop.manageProducts.photoRequired'))
  })

  const identityFields = (
    <>
      <Controller
        control={control}
        name="photo"
        render={({ field, fieldState }) => (
          <PhotoField
            label={t('shop.manageProducts.photo')}
            hint={t('shop.manageProducts.photoHint')}
            error={fieldState.error && t('shop.manageProducts.photoRequired')}
            maxCount={1}
            value={field.value ? [field.value] : []}
            onChange={([photo]) => field.onChange(photo ?? null)}
          />
        )}
      />
      <FormTextField control={control} name="name" label={t('shop.manageProducts.name')} />
    </>
  )
  const descriptionField = (
    <FormTextField
      control={control}
      name="description"
      label={t('shop.manageProducts.description')}
      multiline
    />
  )

  return (
    <ScrollScreen
      width="wide"
      title={t(product ? 'shop.manageProducts.edit' : 'shop.manageProducts.add')}
      footer={<Button label={t('common.save')} loading={isSaving} onPress={submitForm} />}
    >
      <DetailLayout leading={identityFields} aside={descriptionField}>
        <Card>
          <FormTextField
            control={control}
            name="stock"
            label={t('shop.manageProducts.stock')}
            hint={t('shop.manageProducts.stockHint')}
            invalidMessage={t('shop.manageProducts.stockInvalid', {
              limit: SHOP_LIMITS.maxStock.toLocaleString('en'),
            })}
            inputMode="numeric"
          />
          <FormSwitchField
            control={control}
            name="isListed"
            label={t('shop.manageProducts.listed')}
            hint={t('shop.manageProducts.listedHint')}
          />
        </Card>
        <Card>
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
            hint={t('shop.manageProducts.donationHint')}
            invalidMessage={t('shop.manageProducts.donationInvalid')}
            inputMode="decimal"
          />
        </Card>
      </DetailLayout>
    </ScrollScreen>
  )
}
