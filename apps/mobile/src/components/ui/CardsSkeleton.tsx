import type { JSX } from 'react'
import { radii } from '@/theme/tokens'
import { Grid } from './Grid'
import { useColumnCount } from './screen-layout'
import { Skeleton, SkeletonGroup } from './Skeleton'

const ROW_COUNT = 4

interface CardsSkeletonProps {
  readonly cardHeight: number
  readonly firstCardHeight?: number
  /** As for `QueryList`. */
  readonly minColumnWidth?: number
}

export function CardsSkeleton({
  cardHeight,
  firstCardHeight = cardHeight,
  minColumnWidth = Infinity,
}: CardsSkeletonProps): JSX.Element {
  const columnCount = useColumnCount(minColumnWidth)
  return (
    <SkeletonGroup>
      <Grid columnCount={columnCount}>
        {Array.from({ length: ROW_COUNT * columnCount }, (_unused, index) => (
          <Skeleton
            key={index}
            height={index === 0 ? firstCardHeight : cardHeight}
            borderRadius={radii.card}
          />
        ))}
      </Grid>
    </SkeletonGroup>
  )
}
