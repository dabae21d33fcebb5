import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import type { PagedQuery } from '@/hooks/api/use-api'
import { useIsOnline } from '@/hooks/use-is-online'
import { useColors } from '@/theme/theme'
import { spacing } from '@/theme/tokens'
import { Button } from './Button'
import { EmptyState, type EmptyStateProps } from './EmptyState'
import { Column } from './Layout'
import { getVisibleData, QueryFallback, StaleDataNotice, type QueryState } from './QueryView'
import { useColumnCount, useScreenLayout } from './screen-layout'
import { RowsSkeleton } from './Skeleton'

const CELL_PADDING = spacing.md / 2

type PagingState = Pick<
  PagedQuery<unknown>,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> & { fetchNextPage: () => unknown }

interface QueryListProps<Item> {
  readonly query: QueryState<Item[]> & Partial<PagingState>
  readonly renderItem: (item: Item) => ReactNode
  readonly empty: EmptyStateProps
  /** Scrolls with the list, and is shown in every state. */
  readonly header?: ReactNode
  readonly footer?: ReactNode
  readonly skeleton?: ReactNode
  /** The list gains columns of at least this width on a wide window. */
  readonly minColumnWidth?: number
  /** Replaces `minColumnWidth`, for a caller that has the result of `useColumnCount`. */
  readonly columnCount?: number
  /** The list scrolls to the top when this changes, as it should for new filters. */
  readonly scrollResetKey?: string
}

/** A recycling list with endless scroll, pull to refresh, and loading, empty and error states. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  skeleton = <RowsSkeleton />,
  minColumnWidth = Infinity,
  columnCount,
  scrollResetKey,
}: QueryListProps<Item>): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const isOnline = useIsOnline()
  const { gutter, bottomPadding } = useScreenLayout()
  const fittingColumnCount = useColumnCount(minColumnWidth)
  const numColumns = columnCount ?? fittingColumnCount
  const [isRefreshing, setIsRefreshing] = useState(false)
  const listRef = useRef<FlashListRef<Item>>(null)
  const items = getVisibleData(query)

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false })
  }, [scrollResetKey])

  async function refreshList(): Promise<void> {
    setIsRefreshing(true)
    await query.refetch()
    setIsRefreshing(false)
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage?.()
  }

  return (
    <FlashList
      // FlashList cannot change its column count in place.
      key={numColumns}
      ref={listRef}
      data={items}
      numColumns={numColumns}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      contentContainerStyle={{
        paddingHorizontal: gutter - CELL_PADDING,
        paddingBottom: bottomPadding,
      }}
      // The default would keep a newly added first item scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      ListHeaderComponent={
        <Column style={[styles.section, Boolean(header) && styles.header]}>
          {header}
          {items && <StaleDataNotice query={query} />}
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.cell}>
          {items ? <EmptyState {...empty} /> : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <Column style={styles.cell}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.action} />
          )}
          {query.isFetchNextPageError && (
            <Button variant="outline" label={t('common.retry')} onPress={loadNextPage} />
          )}
          {footer}
        </Column>
      }
    />
  )
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CELL_PADDING },
  section: { paddingHorizontal: CELL_PADDING },
  header: { paddingVertical: CELL_PADDING },
})
