import type { JSX } from 'react'
import { radii } from '@/theme/tokens'
import { Grid } from './Grid'
import { Skeleton, SkeletonGroup } from './Skeleton'

const ROW_COUNT = 4

interface CardsSkeletonProps {
  readonly cardHeight: number
  readonly columnCount?: number
}

export function CardsSkeleton({ cardHeight, columnCount = 1 }: CardsSkeletonProps): JSX.Element {
  return (
    <SkeletonGroup>
      <Grid columnCount={columnCount}>
        {Array.from({ length: ROW_COUNT * columnCount }, (_unused, index) => (
          <Skeleton key={index} height={cardHeight} borderRadius={radii.card} />
        ))}
      </Grid>
    </SkeletonGroup>
  )
}
