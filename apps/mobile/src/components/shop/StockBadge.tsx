import Hourglass from 'lucide-react-native/icons/hourglass'
import PackageX from 'lucide-react-native/icons/package-x'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Badge } from '../ui/Badge'

const LOW_STOCK_THRESHOLD = 5

export function StockBadge({ stock }: { readonly stock: number }): JSX.Element | null {
  const { t } = useTranslation()
  if (stock > LOW_STOCK_THRESHOLD) return null
  if (stock === 0) return <Badge icon={PackageX} label={t('shop.soldOut')} />
  return <Badge tone="warning" icon={Hourglass} label={t('shop.lowStock', { stock })} />
}
