import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { playHaptic } from '@/lib/haptics'
import { useColors } from '@/theme/theme'
import {
  CARD_SHADOW,
  durations,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
  TOUCH_TARGET,
} from '@/theme/tokens'
import { Icon } from './Icon'
import type { Option } from './option'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface SegmentedControlProps<Value> {
  /** For assistive technology. */
  readonly label: string
  readonly options: readonly Option<Value>[]
  readonly value: Value
  readonly onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): JSX.Element {
  const colors = useColors()
  const segmentPercent = 100 / options.length
  const offsetPercent = options.findIndex((option) => option.value === value) * segmentPercent
  const thumbPosition = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%` as const, { duration: durations.fast }),
  }))

  function selectValue(nextValue: Value): void {
    playHaptic('light')
    onChange(nextValue)
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.tint }]}
    >
      <Animated.View style={[styles.thumbSlot, { width: `${segmentPercent}%` }, thumbPosition]}>
        <View style={[styles.thumb, { backgroundColor: colors.thumb }]} />
      </Animated.View>
      {options.map((option) => {
        const tone = option.value === value ? 'action' : 'neutral'
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon source={option.icon} tone={tone} size={16} />}
            <Text
              variant="label"
              tone={tone}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              centered
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card },
  thumbSlot: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  thumb: { flex: 1, borderRadius: radii.control, boxShadow: CARD_SHADOW },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    padding: spacing.sm,
  },
})
