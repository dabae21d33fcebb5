import { useEffect, type JSX, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { useColors } from '@/theme/theme'
import { durations, radii, spacing, TOUCH_TARGET } from '@/theme/tokens'
import { Column, Row } from './Layout'

const SKELETON_ROW_COUNT = 6

/** One placeholder block; the props are its size and shape. */
export function Skeleton(shape: ViewStyle): JSX.Element {
  return <View style={[styles.block, { backgroundColor: useColors().skeleton }, shape]} />
}

/** Pulses its blocks together, and announces them as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren): JSX.Element {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: durations.slow * 2 }), -1, true))
  }, [opacity])
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  )
}

export function RowsSkeleton(): JSX.Element {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_unused, index) => (
        <Row key={index} gap="md">
          <Skeleton width={72} height={72} borderRadius={radii.control} />
          <Column gap="sm" fill>
            <Skeleton width="55%" height={18} />
            <Skeleton width="85%" height={14} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  )
}

export function FormSkeleton(): JSX.Element {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_unused, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="35%" height={16} />
          <Skeleton height={TOUCH_TARGET} borderRadius={radii.control} />
        </Column>
      ))}
    </SkeletonGroup>
  )
}

export function DetailSkeleton(): JSX.Element {
  return (
    <SkeletonGroup>
      <Skeleton aspectRatio={4 / 3} borderRadius={radii.card} />
      <Skeleton width="50%" height={30} />
      <Skeleton height={16} />
      <Skeleton height={16} />
      <Skeleton width="70%" height={16} />
    </SkeletonGroup>
  )
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.badge },
  group: { gap: spacing.lg },
})
