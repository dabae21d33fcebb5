import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AddToCartBar } from '@/components/shop/AddToCartBar'
import { CartButton } from '@/components/shop/CartButton'
import { ProductProfile } from '@/components/shop/ProductProfile'
import { RelatedProducts } from '@/components/shop/RelatedProducts'
import { DetailLayoutSkeleton } from '@/components/ui/DetailLayout'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { useProduct } from '@/hooks/api/use-products'
import type { ScreenProps } from '@/lib/navigation'

export function ProductScreen({ route }: ScreenProps<'Product'>): JSX.Element {
  const { t } = useTranslation()
  const query = useProduct(route.params.id)
  const product = getVisibleData(query)
  return (
    <ScrollScreen
      width="wide"
      title={t('shop.product.title')}
      actions={<CartButton />}
      footer={product?.isListed && <AddToCartBar product={product} />}
    >
      <QueryView query={query} skeleton={<DetailLayoutSkeleton />}>
        {(data) => <ProductProfile product={data} />}
      </QueryView>
      {product && <RelatedProducts productId={product.id} />}
    </ScrollScreen>
  )
}
