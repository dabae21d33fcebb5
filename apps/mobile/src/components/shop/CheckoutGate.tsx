import type { CartChange } from '@pulang/shared/rules/cart'
import { formatRinggit } from '@pulang/shared/rules/money'
import { useNavigation } from '@react-navigation/native'
import Clock from 'lucide-react-native/icons/clock'
import type { PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useCapabilities } from '@/hooks/api/use-platform'
import type { Cart } from '@/hooks/use-cart'
import { replaceCartLines } from '@/store/cart-store'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'

/** Renders `children` if the cart can be ordered, and otherwise what the buyer must do first. */
export function CheckoutGate({
  cart,
  children,
}: PropsWithChildren<{ readonly cart: Cart }>): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const capabilities = useCapabilities().data
  const { lines, changes, pendingOrder } = cart

  function describeChange(change: CartChange): string {
    const { name } = change
    if (change.kind === 'soldOut') return t('shop.cart.soldOut', { name })
    if (change.kind === 'stock') return t('shop.cart.stock', { name, stock: change.stock })
    const price = formatRinggit(change.priceSen)
    return t('shop.cart.price', {
      name,
      price,
      previousPrice: formatRinggit(change.previousPriceSen),
    })
  }

  if (pendingOrder) {
    const openOrder = (): void => navigation.navigate('Order', { id: pendingOrder.id })
    return (
      <>
        <Notice
          tone="warning"
          icon={Clock}
          message={t('shop.cart.pendingOrder', { number: pendingOrder.number })}
        />
        <Button label={t('shop.cart.viewOrder')} onPress={openOrder} />
      </>
    )
  }
  if (changes.length > 0) {
    return (
      <>
        <ScrollView role="alert" aria-live="polite" style={styles.changes}>
          <Notice tone="warning" message={changes.map(describeChange).join('\n')} />
        </ScrollView>
        <Button label={t('shop.cart.accept')} onPress={() => replaceCartLines(lines)} />
      </>
    )
  }
  if (capabilities?.payment === false)
    return <Notice tone="warning" message={t('shop.noPayment')} />
  return children
}

const styles = StyleSheet.create({
  changes: { maxHeight: 160 },
})
