import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { ProductForm } from '@/components/shop/ProductForm'
import { useProduct } from '@/hooks/api/use-products'
import type { ScreenProps } from '@/lib/navigation'

interface ExistingProductFormProps {
  readonly productId: string
  readonly onSaved: () => void
}

function ExistingProductForm({ productId, onSaved }: ExistingProductFormProps): JSX.Element {
  const { t } = useTranslation()
  const query = useProduct(productId)
  return (
    <EditorLoader allowsCached title={t('shop.manageProducts.edit')} query={query}>
      {(product) => <ProductForm product={product} onSaved={onSaved} />}
    </EditorLoader>
  )
}

export function ProductEditorScreen({
  route,
  navigation,
}: ScreenProps<'ProductEditor'>): JSX.Element {
  const productId = route.params?.id
  const closeEditor = (): void => navigation.popTo('ManageProducts')
  if (productId) return <ExistingProductForm productId={productId} onSaved={closeEditor} />
  return <ProductForm onSaved={closeEditor} />
}
