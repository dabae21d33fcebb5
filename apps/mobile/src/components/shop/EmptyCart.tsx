import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../ui/EmptyState'

export function EmptyCart({ onBrowse }: { readonly onBrowse: () => void }): JSX.Element {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration="cart"
      title={t('shop.cart.emptyTitle')}
      message={t('shop.cart.emptyBody')}
      action={{ label: t('shop.browse'), onPress: onBrowse }}
    />
  )
}
