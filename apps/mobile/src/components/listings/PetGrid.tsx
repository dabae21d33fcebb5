import type { ListingCard } from '@pulang/shared/contracts/listings'
import type { JSX, ReactNode } from 'react'
import type { PagedQuery } from '@/hooks/api/use-api'
import { radii } from '@/theme/tokens'
import type { EmptyStateProps } from '../ui/EmptyState'
import { Column, Row } from '../ui/Layout'
import { QueryList } from '../ui/QueryList'
import { useColumnCount } from '../ui/screen-layout'
import { Skeleton, SkeletonGroup } from '../ui/Skeleton'
import { LIST_PHOTO_HEIGHT, PetCard } from './PetCard'

const COLUMNS = {
  grid: { minWidth: 200, minCount: 2 },
  list: { minWidth: 340, minCount: 1 },
}

interface PetGridSkeletonProps {
  readonly rowCount: number
  /** Defaults to that of the grid layout. */
  readonly columnCount?: number
  readonly header?: ReactNode
}

export function PetGridSkeleton(props: PetGridSkeletonProps): JSX.Element {
  const gridColumnCount = useColumnCount(COLUMNS.grid.minWidth, COLUMNS.grid.minCount)
  const { rowCount, columnCount = gridColumnCount, header } = props
  const photoSize = columnCount === 1 ? { height: LIST_PHOTO_HEIGHT } : { aspectRatio: 1 }
  const cells = Array.from({ length: columnCount }, (_unused, index) => (
    <Column key={index} gap="sm" fill>
      <Skeleton {...photoSize} borderRadius={radii.card} />
      <Skeleton width="60%" height={20} />
      <Skeleton width="85%" height={14} />
      <Skeleton width="55%" height={24} />
      <Skeleton width="70%" height={14} />
    </Column>
  ))
  return (
    <SkeletonGroup>
      {header}
      {Array.from({ length: rowCount }, (_unused, index) => (
        <Row key={index} gap="md">
          {cells}
        </Row>
      ))}
    </SkeletonGroup>
  )
}

interface PetGridProps {
  readonly query: PagedQuery<ListingCard>
  readonly layout?: keyof typeof COLUMNS
  readonly header?: ReactNode
  readonly footer?: ReactNode
  readonly scrollResetKey?: string
  readonly empty: EmptyStateProps
}

export function PetGrid({ layout = 'grid', ...listProps }: PetGridProps): JSX.Element {
  const columnCount = useColumnCount(COLUMNS[layout].minWidth, COLUMNS[layout].minCount)
  return (
    <QueryList
      columnCount={columnCount}
      skeleton={<PetGridSkeleton rowCount={3} columnCount={columnCount} />}
      renderItem={(listing: ListingCard) => <PetCard listing={listing} layout={layout} />}
      {...listProps}
    />
  )
}
