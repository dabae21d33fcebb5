import { useEffect, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { Path, Svg } from 'react-native-svg'
import { useColors } from '@/theme/theme'
import { durations } from '@/theme/tokens'
import { Text } from '../ui/Text'

const SIZE = 120
const STROKE_WIDTH = 12
const RADIUS = (SIZE - STROKE_WIDTH) / 2

// Three quarters of a circle, clockwise from the lower left to the lower right.
const END_OFFSET = RADIUS * Math.SQRT1_2
const ARC_LENGTH = 1.5 * Math.PI * RADIUS
const ARC_PROPS = {
  d: `M ${SIZE / 2 - END_OFFSET} ${SIZE / 2 + END_OFFSET} a ${RADIUS} ${RADIUS} 0 1 1 ${2 * END_OFFSET} 0`,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
} as const

const AnimatedPath = Animated.createAnimatedComponent(Path)

export function CutenessGauge({ score }: { readonly score: number }): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const filledFraction = useSharedValue(0)
  useEffect(() => {
    const timing = { duration: durations.slow * 2, easing: Easing.out(Easing.cubic) }
    filledFraction.set(withTiming(score / 100, timing))
  }, [filledFraction, score])
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - filledFraction.get()),
  }))

  return (
    <View
      accessible
      role="img"
      aria-label={t('assistant.cuteness.gauge', { score })}
      style={styles.gauge}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path {...ARC_PROPS} stroke={colors.skeleton} />
        <AnimatedPath
          {...ARC_PROPS}
          stroke={colors.actionFill}
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={fillProps}
        />
      </Svg>
      <Text variant="display" maxFontSizeMultiplier={1.3}>
        {score}
      </Text>
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1}>
        {t('assistant.cuteness.outOf')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  gauge: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
})
