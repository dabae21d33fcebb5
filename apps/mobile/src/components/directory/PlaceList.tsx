import type { Place } from '@pulang/shared/contracts/places'
import type { JSX, ReactNode } from 'react'
import type { PagedQuery } from '@/hooks/api/use-api'
import type { EmptyStateProps } from '../ui/EmptyState'
import { QueryList } from '../ui/QueryList'
import { OsmCredit } from './OsmCredit'
import { PlaceCard } from './PlaceCard'

const MIN_CARD_WIDTH = 340

interface PlaceListProps {
  readonly query: PagedQuery<Place>
  readonly empty: EmptyStateProps
  readonly scrollResetKey: string
  readonly header?: ReactNode
  readonly footer?: ReactNode
  readonly renderItem?: (place: Place) => ReactNode
}

export function PlaceList({ footer, ...props }: PlaceListProps): JSX.Element {
  return (
    <QueryList
      minColumnWidth={MIN_CARD_WIDTH}
      renderItem={(place) => <PlaceCard place={place} />}
      footer={
        <>
          {Boolean(props.query.data?.length) && <OsmCredit />}
          {footer}
        </>
      }
      {...props}
    />
  )
}
