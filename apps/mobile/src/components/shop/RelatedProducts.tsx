import { StackActions, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useProducts } from '@/hooks/api/use-products'
import { CarouselSection } from '../home/CarouselSection'
import { ProductCard } from './ProductCard'

const MIN_CARD_WIDTH = 160

/** Other products that are in stock. */
export function RelatedProducts({ productId }: { readonly productId: string }): JSX.Element | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useProducts()
  const products = query.data?.filter(({ id, stock }) => id !== productId && stock > 0)
  if (!products?.length) return null
  return (
    <CarouselSection
      title={t('shop.product.related')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.dispatch(StackActions.popTo('Shop')),
      }}
      query={{ ...query, data: products }}
      minCardWidth={MIN_CARD_WIDTH}
      renderItem={(product) => <ProductCard product={product} />}
      empty={null}
    />
  )
}
