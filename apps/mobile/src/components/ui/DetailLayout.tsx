import { useMemo, type JSX, type PropsWithChildren, type ReactNode } from 'react'
import { radii, spacing } from '@/theme/tokens'
import { Column, Row } from './Layout'
import { ScreenLayoutContext, useScreenLayout } from './screen-layout'
import { Skeleton, SkeletonGroup } from './Skeleton'

const MIN_COLUMN_WIDTH = 320

interface DetailLayoutProps extends PropsWithChildren {
  /** Usually the photos. */
  readonly leading: ReactNode
  /** Secondary content: below `leading` on a wide window, and last on a phone. */
  readonly aside?: ReactNode
}

/** `leading` is above the children on a phone, and beside them in a `Screen` with `width="wide"`. */
export function DetailLayout({ leading, aside, children }: DetailLayoutProps): JSX.Element {
  const screenLayout = useScreenLayout()
  const columnWidth = Math.floor((screenLayout.contentWidth - spacing.xxl) / 2)
  // Parts that size themselves from the screen, such as `PhotoCarousel`, get the column's width.
  const columnLayout = useMemo(
    () => ({ ...screenLayout, contentWidth: columnWidth }),
    [screenLayout, columnWidth],
  )

  if (columnWidth < MIN_COLUMN_WIDTH) {
    return (
      <Column gap="lg">
        {leading}
        {children}
        {aside}
      </Column>
    )
  }
  return (
    <ScreenLayoutContext value={columnLayout}>
      <Row gap="xxl" align="flex-start">
        <Column gap="lg" fill>
          {leading}
          {aside}
        </Column>
        <Column gap="lg" fill>
          {children}
        </Column>
      </Row>
    </ScreenLayoutContext>
  )
}

export function DetailLayoutSkeleton(): JSX.Element {
  return (
    <SkeletonGroup>
      <DetailLayout leading={<Skeleton aspectRatio={4 / 3} borderRadius={radii.card} />}>
        <Skeleton width="50%" height={30} />
        <Skeleton width="70%" height={16} />
        <Skeleton height={140} borderRadius={radii.card} />
        <Skeleton height={16} />
        <Skeleton width="85%" height={16} />
      </DetailLayout>
    </SkeletonGroup>
  )
}
