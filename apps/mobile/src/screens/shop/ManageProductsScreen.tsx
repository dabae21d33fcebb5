import type { Product } from '@pulang/shared/contracts/products'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Plus from 'lucide-react-native/icons/plus'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StockBadge } from '@/components/shop/StockBadge'
import { ThumbnailRow } from '@/components/shop/ThumbnailRow'
import { Badge } from '@/components/ui/Badge'
import { Button } from '@/components/ui/Button'
import { PressableCard } from '@/components/ui/Card'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useManagedProducts } from '@/hooks/api/use-products'
import type { ScreenProps } from '@/lib/navigation'

const MIN_COLUMN_WIDTH = 340

export function ManageProductsScreen({ navigation }: ScreenProps<'ManageProducts'>): JSX.Element {
  const { t } = useTranslation()
  const query = useManagedProducts()

  function renderProduct({ id, name, photo, priceSen, stock, isListed }: Product): JSX.Element {
    return (
      <PressableCard onPress={() => navigation.navigate('ProductEditor', { id })}>
        <ThumbnailRow
          photo={photo}
          title={name}
          subtitle={t('shop.manageProducts.inStock', { stock })}
          amountSen={priceSen}
        >
          {isListed ? (
            <StockBadge stock={stock} />
          ) : (
            <Badge icon={EyeOff} label={t('shop.manageProducts.unlisted')} />
          )}
        </ThumbnailRow>
      </PressableCard>
    )
  }

  return (
    <Screen
      width="wide"
      title={t('shop.manageProducts.title')}
      footer={
        <Button
          icon={Plus}
          label={t('shop.manageProducts.add')}
          onPress={() => navigation.navigate('ProductEditor')}
        />
      }
    >
      <QueryList
        minColumnWidth={MIN_COLUMN_WIDTH}
        query={query}
        renderItem={renderProduct}
        empty={{
          illustration: 'cart',
          title: t('shop.manageProducts.emptyTitle'),
          message: t('shop.manageProducts.emptyBody'),
        }}
      />
    </Screen>
  )
}
