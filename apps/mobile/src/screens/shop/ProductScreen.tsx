import type { Product } from '@pulang/shared/contracts/products'
import { formatRinggit } from '@pulang/shared/rules/money'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import Truck from 'lucide-react-native/icons/truck'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { PhotoImage } from '@/components/photos/PhotoImage'
import { AddToCartBar } from '@/components/shop/AddToCartBar'
import { CartButton } from '@/components/shop/CartButton'
import { StockBadge } from '@/components/shop/StockBadge'
import { Icon } from '@/components/ui/Icon'
import { Column, Row } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { useColumnCount } from '@/components/ui/screen-layout'
import { Text } from '@/components/ui/Text'
import { useProduct } from '@/hooks/api/use-products'
import type { ScreenProps } from '@/lib/navigation'
import { radii, spacing } from '@/theme/tokens'

const MIN_COLUMN_WIDTH = 300

function ProductDetails({ product }: { readonly product: Product }): JSX.Element {
  const { t } = useTranslation()
  const isWide = useColumnCount(MIN_COLUMN_WIDTH) > 1
  return (
    <Column gap="lg" style={isWide && styles.columns}>
      <Column fill={isWide}>
        <PhotoImage photo={product.photo} size="large" label={product.name} style={styles.photo} />
      </Column>
      <Column fill={isWide}>
        <Column gap="xs">
          <Text variant="headline" role="heading" aria-level={2}>
            {product.name}
          </Text>
          <Row wrap justify="space-between">
            <Text variant="title" tone="action">
              {formatRinggit(product.priceSen)}
            </Text>
            <StockBadge stock={product.stock} />
          </Row>
        </Column>
        <Notice
          tone="success"
          icon={HeartHandshake}
          message={t('shop.product.donation', { amount: formatRinggit(product.donationSen) })}
        />
        {product.description !== '' && <Text>{product.description}</Text>}
        <Row>
          <Icon source={Truck} tone="secondary" />
          <Text variant="small" tone="secondary">
            {t('shop.product.delivery')}
          </Text>
        </Row>
      </Column>
    </Column>
  )
}

export function ProductScreen({ route }: ScreenProps<'Product'>): JSX.Element {
  const { t } = useTranslation()
  const query = useProduct(route.params.id)
  const product = getVisibleData(query)
  return (
    <ScrollScreen
      title={t('shop.product.title')}
      actions={<CartButton />}
      footer={product?.isListed && <AddToCartBar product={product} />}
    >
      <QueryView query={query}>{(data) => <ProductDetails product={data} />}</QueryView>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.xl },
  photo: { aspectRatio: 1, borderRadius: radii.card },
})
