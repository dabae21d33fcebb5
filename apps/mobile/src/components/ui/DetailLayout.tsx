import { useMemo, type JSX, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { radii, spacing } from '@/theme/tokens'
import { Column } from './Layout'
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
  const isWide = columnWidth >= MIN_COLUMN_WIDTH
  // Parts that size themselves from the screen, such as `PhotoCarousel`, get the column's width.
  const columnLayout = useMemo(
    () => (isWide ? { ...screenLayout, contentWidth: columnWidth } : screenLayout),
    [isWide, screenLayout, columnWidth],
  )

  // Both layouts are one element tree, so rotating a tablet keeps the state of the children.
  return (
    <ScreenLayoutContext value={columnLayout}>
      <Column gap="lg" style={isWide && styles.sideBySide}>
        {(isWide || Boolean(leading)) && (
          <Column gap="lg" fill={isWide}>
            {leading}
            {isWide && aside}
          </Column>
        )}
        <Column gap="lg" fill={isWide}>
          {children}
          {!isWide && aside}
        </Column>
      </Column>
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

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
})
