import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { ProductForm } from '@/components/shop/ProductForm'
import { useLatestProduct } from '@/hooks/api/use-products'
import type { ScreenProps } from '@/lib/navigation'

function ExistingProductEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('shop.manageProducts.edit')} query={useLatestProduct(id)}>
      {(product) => <ProductForm product={product} />}
    </EditorLoader>
  )
}

export function ProductEditorScreen({ route }: ScreenProps<'ProductEditor'>): JSX.Element {
  const id = route.params?.id
  return id ? <ExistingProductEditor key={id} id={id} /> : <ProductForm />
}
