import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ProductForm } from '@/components/shop/ProductForm'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { RowsSkeleton } from '@/components/ui/Skeleton'
import { useProduct } from '@/hooks/api/use-products'
import type { ScreenProps } from '@/lib/navigation'

interface ExistingProductFormProps {
  readonly productId: string
  readonly onSaved: () => void
}

function ExistingProductForm({ productId, onSaved }: ExistingProductFormProps): JSX.Element {
  const query = useProduct(productId)
  return (
    <QueryView query={query} skeleton={<RowsSkeleton />}>
      {(product) => <ProductForm product={product} onSaved={onSaved} />}
    </QueryView>
  )
}

export function ProductEditorScreen({
  route,
  navigation,
}: ScreenProps<'ProductEditor'>): JSX.Element {
  const { t } = useTranslation()
  const productId = route.params?.id
  const closeEditor = (): void => navigation.popTo('ManageProducts')
  return (
    <ScrollScreen title={t(productId ? 'shop.manageProducts.edit' : 'shop.manageProducts.add')}>
      {productId ? (
        <ExistingProductForm productId={productId} onSaved={closeEditor} />
      ) : (
        <ProductForm onSaved={closeEditor} />
      )}
    </ScrollScreen>
  )
}
