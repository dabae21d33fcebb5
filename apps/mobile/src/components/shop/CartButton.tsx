import { useNavigation } from '@react-navigation/native'
import ShoppingCart from 'lucide-react-native/icons/shopping-cart'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useStoredCart } from '@/hooks/use-cart'
import { IconButton } from '../ui/IconButton'

export function CartButton(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { lines } = useStoredCart()
  return (
    <IconButton
      icon={ShoppingCart}
      label={t('shop.cart.title')}
      badgeCount={lines.reduce((sum, line) => sum + line.qty, 0)}
      onPress={() => navigation.navigate('Cart')}
    />
  )
}
