import type { JSX } from 'react'
import { Pressable, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'
import { useColors } from '@/theme/theme'
import { CARD_SHADOW, radii, spacing, springs } from '@/theme/tokens'

const PRESSED_SCALE = 0.98

interface CardProps extends ViewProps {
  /** No padding, for a card that starts with a photo or holds list rows. */
  readonly flush?: boolean
}

export function Card({ flush, style, ...props }: CardProps): JSX.Element {
  const backgroundColor = useColors().card
  return (
    <View style={[styles.card, !flush && styles.padded, { backgroundColor }, style]} {...props} />
  )
}

interface PressableCardProps extends Pick<CardProps, 'flush' | 'children' | 'aria-label'> {
  readonly onPress: () => void
  readonly onLongPress?: () => void
  readonly style?: ViewStyle
}

/** One button for assistive technology, so other controls go beside it rather than inside it. */
export function PressableCard({
  flush,
  style,
  children,
  ...props
}: PressableCardProps): JSX.Element {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE
  const scale = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.stretch, pressed && styles.pressed]}
      onPressIn={() => scale.set(withSpring(pressedScale, springs.press))}
      onPressOut={() => scale.set(withSpring(1, springs.press))}
      {...props}
    >
      <Animated.View style={[styles.stretch, animatedStyle]}>
        <Card flush={flush} style={[styles.stretch, style]}>
          {children}
        </Card>
      </Animated.View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: CARD_SHADOW, overflow: 'hidden' },
  padded: { gap: spacing.md, padding: spacing.lg },
  // Cards in one grid row share its height.
  stretch: { flexGrow: 1 },
  pressed: { opacity: 0.9 },
})
