import { useMemo, type JSX, type PropsWithChildren, type ReactNode } from 'react'
import { radii, spacing } from '@/theme/tokens'
import { Column, Row } from './Layout'
import { ScreenLayoutContext, useScreenLayout } from './screen-layout'
import { Skeleton, SkeletonGroup } from './Skeleton'

const MIN_COLUMN_WIDTH = 320

interface DetailLayoutProps extends PropsWithChildren {
  readonly photos: ReactNode
  /** Secondary content: below the photos on a wide window, and last on a phone. */
  readonly aside?: ReactNode
}

/** Photos above the text on a phone, and beside it in a `Screen` with `width="wide"`. */
export function DetailLayout({ photos, aside, children }: DetailLayoutProps): JSX.Element {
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
        {photos}
        {children}
        {aside}
      </Column>
    )
  }
  return (
    <ScreenLayoutContext value={columnLayout}>
      <Row gap="xxl" align="flex-start">
        <Column gap="lg" fill>
          {photos}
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
      <DetailLayout photos={<Skeleton aspectRatio={4 / 3} borderRadius={radii.card} />}>
        <Skeleton width="50%" height={30} />
        <Skeleton width="70%" height={16} />
        <Skeleton height={140} borderRadius={radii.card} />
        <Skeleton height={16} />
        <Skeleton width="85%" height={16} />
      </DetailLayout>
    </SkeletonGroup>
  )
}
