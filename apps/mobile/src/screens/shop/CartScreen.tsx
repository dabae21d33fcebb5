import type { CartLine } from '@pulang/shared/rules/cart'
import { formatRinggit } from '@pulang/shared/rules/money'
import Trash from 'lucide-react-native/icons/trash'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Stepper } from '@/components/form/Stepper'
import { CheckoutGate } from '@/components/shop/CheckoutGate'
import { EmptyCart } from '@/components/shop/EmptyCart'
import { ItemsCard } from '@/components/shop/ItemsCard'
import { SummaryRow } from '@/components/shop/SummaryRow'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Row } from '@/components/ui/Layout'
import { ScrollScreen } from '@/components/ui/Screen'
import { useCart } from '@/hooks/use-cart'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import type { ScreenProps } from '@/lib/navigation'
import { setCartQty } from '@/store/cart-store'
import { spacing } from '@/theme/tokens'

function LineControls({ line }: { readonly line: CartLine }): JSX.Element {
  const { t } = useTranslation()
  const { productId, name } = line
  return (
    <Row gap="none" justify="space-between" style={styles.controls}>
      <Stepper
        label={name}
        value={line.qty}
        min={1}
        max={line.maxQty}
        onChange={(qty) => setCartQty(productId, qty)}
      />
      <IconButton
        icon={Trash}
        tone="secondary"
        label={t('common.removeItem', { name })}
        onPress={() => setCartQty(productId, 0)}
      />
    </Row>
  )
}

export function CartScreen({ navigation }: ScreenProps<'Cart'>): JSX.Element {
  const { t } = useTranslation()
  const cart = useCart()
  const requireSignIn = useRequireSignIn()
  const footer = !cart.isEmpty && (
    <CheckoutGate cart={cart}>
      <SummaryRow
        variant="strong"
        tone="neutral"
        label={t('shop.total')}
        value={formatRinggit(cart.totalSen)}
      />
      <Button
        label={t('shop.cart.checkout')}
        onPress={() => requireSignIn(() => navigation.navigate('Checkout'))}
      />
    </CheckoutGate>
  )
  return (
    <ScrollScreen title={t('shop.cart.title')} footer={footer}>
      {cart.lines.length > 0 ? (
        <ItemsCard items={cart.lines} renderControls={(line) => <LineControls line={line} />} />
      ) : (
        <EmptyCart onBrowse={() => navigation.popTo('Shop')} />
      )}
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  // Aligns the remove icon, rather than its touch target, with the prices.
  controls: { marginTop: spacing.xs, marginRight: -spacing.md },
})
