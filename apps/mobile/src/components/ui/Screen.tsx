import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import {
  use,
  useMemo,
  useState,
  type JSX,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useColors } from '@/theme/theme'
import { maxWidths, spacing, type ContentWidth } from '@/theme/tokens'
import { FocusGroup } from '../form/FocusGroup'
import { ConnectionBanner } from '../sync/ConnectionBanner'
import { ScreenLayoutContext, useScreenLayout } from './screen-layout'
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader'

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  readonly width?: ContentWidth
  /** Pinned below the header, for a search field or filters. */
  readonly toolbar?: ReactNode
  /** Pinned above the keyboard and the home indicator, for the main action. */
  readonly footer?: ReactNode
}

/** The frame of every screen: safe areas, header, offline banner and keyboard avoidance. */
export function Screen({
  width = 'regular',
  toolbar,
  footer,
  children,
  ...headerProps
}: ScreenProps): JSX.Element {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const [screenWidth, setScreenWidth] = useState(useWindowDimensions().width)
  // Inside a tab, the tab bar already covers the bottom inset.
  const bottomInset = use(BottomTabBarHeightContext) ? 0 : insets.bottom
  const minGutter = spacing.lg + Math.max(insets.left, insets.right)
  const computeGutter = (contentWidth: ContentWidth): number =>
    Math.max(minGutter, Math.floor((screenWidth - maxWidths[contentWidth]) / 2))
  const gutter = computeGutter(width)
  const bottomPadding = spacing.xl + (footer ? 0 : bottomInset)
  const layout = useMemo(
    () => ({ gutter, bottomPadding, contentWidth: screenWidth - 2 * gutter }),
    [gutter, bottomPadding, screenWidth],
  )
  const footerStyle = {
    // A grid may fill a wide window, but a button should not.
    paddingHorizontal: computeGutter(width === 'wide' ? 'regular' : width),
    paddingBottom: spacing.md + bottomInset,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
  }

  function measureScreen({ nativeEvent }: LayoutChangeEvent): void {
    // On the web, a screen behind another has no size.
    if (nativeEvent.layout.width > 0) setScreenWidth(nativeEvent.layout.width)
  }

  return (
    <ScreenLayoutContext value={layout}>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        onLayout={measureScreen}
        style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.page }]}
      >
        <ScreenHeader {...headerProps} />
        <ConnectionBanner />
        {toolbar && <View style={[styles.toolbar, { paddingHorizontal: gutter }]}>{toolbar}</View>}
        <View style={styles.fill}>
          <FocusGroup>{children}</FocusGroup>
        </View>
        {footer && <View style={[styles.footer, footerStyle]}>{footer}</View>}
      </KeyboardAvoidingView>
    </ScreenLayoutContext>
  )
}

type ScrollContentProps = PropsWithChildren<{ readonly scrollRef?: Ref<ScrollView> }>

export function ScrollContent({ scrollRef, children }: ScrollContentProps): JSX.Element {
  const { gutter, bottomPadding } = useScreenLayout()
  return (
    <ScrollView
      ref={scrollRef}
      // Lets a keyboard scroll content that has no control of its own.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: gutter, paddingBottom: bottomPadding },
      ]}
    >
      {children}
    </ScrollView>
  )
}

/** A `Screen` whose children scroll in one centred, evenly spaced column. */
export function ScrollScreen({
  scrollRef,
  children,
  ...screenProps
}: ScreenProps & ScrollContentProps): JSX.Element {
  return (
    <Screen {...screenProps}>
      <ScrollContent scrollRef={scrollRef}>{children}</ScrollContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: spacing.sm, paddingBottom: spacing.sm },
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1 },
})
