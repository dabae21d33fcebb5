import ReceiptText from 'lucide-react-native/icons/receipt-text'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { CartButton } from '@/components/shop/CartButton'
import { ProductGrid } from '@/components/shop/ProductGrid'
import { IconButton } from '@/components/ui/IconButton'
import { Screen } from '@/components/ui/Screen'
import type { ScreenProps } from '@/lib/navigation'

export function ShopScreen({ navigation }: ScreenProps<'Shop'>): JSX.Element {
  const { t } = useTranslation()
  const actions = (
    <>
      <IconButton
        icon={ReceiptText}
        label={t('shop.orders.title')}
        onPress={() => navigation.navigate('Orders')}
      />
      <CartButton />
    </>
  )
  return (
    <Screen title={t('shop.title')} width="wide" actions={actions}>
      <ProductGrid />
    </Screen>
  )
}
