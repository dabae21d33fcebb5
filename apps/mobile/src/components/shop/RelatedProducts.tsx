import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useProducts } from '@/hooks/api/use-products'
import { Carousel } from '../ui/Carousel'
import { Section } from '../ui/Section'
import { ProductCard } from './ProductCard'

const MAX_PRODUCT_COUNT = 6

/** Other products that are in stock. */
export function RelatedProducts({ productId }: { readonly productId: string }): JSX.Element | null {
  const { t } = useTranslation()
  const products = useProducts().data?.filter(({ id, stock }) => id !== productId && stock > 0)
  if (!products?.length) return null
  return (
    <Section title={t('shop.product.related')}>
      <Carousel>
        {products.slice(0, MAX_PRODUCT_COUNT).map((product) => (
          <View key={product.id} style={styles.card}>
            <ProductCard product={product} />
          </View>
        ))}
      </Carousel>
    </Section>
  )
}

const styles = StyleSheet.create({
  card: { width: 176 },
})
