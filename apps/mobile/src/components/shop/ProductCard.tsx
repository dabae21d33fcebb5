import type { Product } from '@pulang/shared/contracts/products'
import { formatRinggit } from '@pulang/shared/rules/money'
import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { PressableCard } from '../ui/Card'
import { Column } from '../ui/Layout'
import { Text } from '../ui/Text'
import { DonationLabel } from './DonationLabel'
import { StockBadge } from './StockBadge'

export function ProductCard({ product }: { readonly product: Product }): JSX.Element {
  const navigation = useNavigation()
  // Related products link to each other, so this one may already be open further back.
  const openProduct = (): void => navigation.navigate('Product', { id: product.id }, { pop: true })
  return (
    <PressableCard flush onPress={openProduct}>
      <View>
        <PhotoImage
          photo={product.photo}
          style={[styles.photo, product.stock === 0 && styles.faded]}
        />
        <View style={styles.badge}>
          <StockBadge stock={product.stock} />
        </View>
      </View>
      <Column gap="xs" style={styles.details}>
        <Text variant="small" numberOfLines={2} style={styles.name}>
          {product.name}
        </Text>
        <Text variant="subtitle">{formatRinggit(product.priceSen)}</Text>
        <DonationLabel donationSen={product.donationSen} />
      </Column>
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1 },
  faded: { opacity: 0.45 },
  badge: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  details: { flexGrow: 1, padding: spacing.md },
  // Aligns the prices in a row whose names have different line counts.
  name: { marginBottom: 'auto' },
})
