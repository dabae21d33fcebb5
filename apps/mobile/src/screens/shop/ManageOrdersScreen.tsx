import { buildRequestPath } from '@pulang/shared/contracts/endpoint'
import { ORDER_VIEWS, ordersApi, type Order, type OrderView } from '@pulang/shared/contracts/orders'
import Download from 'lucide-react-native/icons/download'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { OrderCard } from '@/components/shop/OrderCard'
import { Carousel } from '@/components/ui/Carousel'
import { ChipGroup } from '@/components/ui/ChipGroup'
import { IconButton } from '@/components/ui/IconButton'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { SearchField } from '@/components/ui/SearchField'
import { buildOptions } from '@/components/ui/option'
import { useDownload } from '@/hooks/api/use-download'
import { useManagedOrderCounts, useManagedOrders } from '@/hooks/api/use-orders'
import { useDebouncedValue } from '@/hooks/use-debounced-value'

const MIN_COLUMN_WIDTH = 340

export function ManageOrdersScreen(): JSX.Element {
  const { t } = useTranslation()
  const [view, setView] = useState<OrderView>('paid')
  const [searchText, setSearchText] = useState('')
  const filter = { view, q: useDebouncedValue(searchText) || undefined }
  const query = useManagedOrders(filter)
  const counts = useManagedOrderCounts().data
  const download = useDownload()

  function changeSearchText(text: string): void {
    // A search names one order, whose status the admin may not know.
    if (searchText === '') setView('all')
    setSearchText(text)
  }

  function getViewLabel(option: OrderView): string {
    const label = t(`shop.manageOrders.views.${option}`)
    return counts?.[option] ? `${label} ${counts[option]}` : label
  }

  function exportOrders(): void {
    const path = buildRequestPath(ordersApi.exportOrders, { query: filter })
    download.mutate({ path, fileName: `pulang-orders-${view}.csv`, mimeType: 'text/csv' })
  }

  const toolbar = (
    <>
      <SearchField
        label={t('shop.manageOrders.search')}
        value={searchText}
        onChange={changeSearchText}
      />
      <Carousel>
        <ChipGroup
          label={t('shop.manageOrders.filter')}
          options={buildOptions(ORDER_VIEWS, getViewLabel)}
          value={view}
          onChange={setView}
        />
      </Carousel>
    </>
  )
  return (
    <Screen
      width="wide"
      title={t('shop.manageOrders.title')}
      toolbar={toolbar}
      actions={
        <IconButton
          icon={Download}
          label={t('shop.manageOrders.export')}
          disabled={download.isPending || !query.data?.length}
          onPress={exportOrders}
        />
      }
    >
      <QueryList
        minColumnWidth={MIN_COLUMN_WIDTH}
        query={query}
        scrollResetKey={view}
        renderItem={(order: Order) => <OrderCard order={order} isManaged />}
        empty={{
          illustration: 'orders',
          title: t('shop.manageOrders.emptyTitle'),
          message: t('shop.manageOrders.emptyBody'),
        }}
      />
    </Screen>
  )
}
