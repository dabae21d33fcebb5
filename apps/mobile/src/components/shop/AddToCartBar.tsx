import type { Product } from '@pulang/shared/contracts/products'
import { buildCartLine, getMaxQty } from '@pulang/shared/rules/cart'
import { SHOP_LIMITS } from '@pulang/shared/rules/shop'
import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { playHaptic } from '@/lib/haptics'
import { addCartLine, setCartQty, useCartStore } from '@/store/cart-store'
import { showToast } from '@/store/overlay-store'
import { Stepper } from '../form/Stepper'
import { Button } from '../ui/Button'
import { Column, Row } from '../ui/Layout'

export function AddToCartBar({ product }: { readonly product: Product }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const lines = useCartStore((cart) => cart.lines)
  const line = lines.find(({ productId }) => productId === product.id)

  function addToCart(): void {
    const limit = SHOP_LIMITS.maxLineCount
    if (lines.length >= limit) return showToast(t('shop.product.cartFull', { limit }))
    playHaptic('medium')
    addCartLine(buildCartLine(product, 1))
  }

  if (product.stock === 0)
    return <Button disabled variant="outline" label={t('shop.soldOut')} onPress={addToCart} />
  if (!line) return <Button label={t('shop.product.add')} onPress={addToCart} />
  return (
    <Row gap="md">
      <Stepper
        label={product.name}
        value={line.qty}
        min={0}
        max={getMaxQty(product)}
        onChange={(qty) => setCartQty(product.id, qty)}
      />
      <Column fill>
        <Button label={t('shop.product.viewCart')} onPress={() => navigation.navigate('Cart')} />
      </Column>
    </Row>
  )
}
