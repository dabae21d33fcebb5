import type { Product } from '@pulang/shared/contracts/products'
import { formatRinggit } from '@pulang/shared/rules/money'
import HeartHandshake from 'lucide-react-native/icons/heart-handshake'
import Truck from 'lucide-react-native/icons/truck'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { radii } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { DetailLayout } from '../ui/DetailLayout'
import { Column, Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { StockBadge } from './StockBadge'

export function ProductProfile({ product }: { readonly product: Product }): JSX.Element {
  const { t } = useTranslation()
  const { name, photo, priceSen, donationSen, description } = product
  return (
    <DetailLayout
      leading={<PhotoImage photo={photo} size="large" label={name} style={styles.photo} />}
    >
      <Column gap="xs">
        <Text variant="headline" role="heading" aria-level={2}>
          {name}
        </Text>
        <Row wrap justify="space-between">
          <Text variant="title" tone="action">
            {formatRinggit(priceSen)}
          </Text>
          <StockBadge stock={product.stock} />
        </Row>
      </Column>
      <Column gap="sm">
        {donationSen > 0 && (
          <Notice
            tone="success"
            icon={HeartHandshake}
            message={t('shop.product.donation', { amount: formatRinggit(donationSen) })}
          />
        )}
        <Notice icon={Truck} message={t('shop.product.delivery')} />
      </Column>
      {description !== '' && <Text>{description}</Text>}
    </DetailLayout>
  )
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radii.card },
})
