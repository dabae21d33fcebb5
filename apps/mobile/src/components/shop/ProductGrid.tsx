import type { Product } from '@pulang/shared/contracts/products'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCapabilities } from '@/hooks/api/use-platform'
import { useProducts } from '@/hooks/api/use-products'
import { PetGridSkeleton } from '../listings/PetGrid'
import { Notice } from '../ui/Notice'
import { QueryList } from '../ui/QueryList'
import { useColumnCount } from '../ui/screen-layout'
import { ImpactBanner } from './ImpactBanner'
import { ProductCard } from './ProductCard'

const MIN_COLUMN_WIDTH = 220
const MIN_COLUMN_COUNT = 2

export function ProductGrid(): JSX.Element {
  const { t } = useTranslation()
  const query = useProducts()
  const capabilities = useCapabilities().data
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, MIN_COLUMN_COUNT)
  return (
    <QueryList
      query={query}
      columnCount={columnCount}
      header={
        <>
          <ImpactBanner />
          {capabilities?.payment === false && (
            <Notice tone="warning" message={t('shop.noPayment')} />
          )}
        </>
      }
      skeleton={<PetGridSkeleton rowCount={2} columnCount={columnCount} />}
      renderItem={(product: Product) => <ProductCard product={product} />}
      empty={{ illustration: 'cart', title: t('shop.emptyTitle'), message: t('shop.emptyBody') }}
    />
  )
}
