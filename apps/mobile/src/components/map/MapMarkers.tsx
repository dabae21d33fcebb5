import type { Point } from '@pulang/shared/geo/distance'
import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getToneColor, type Tone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { CARD_SHADOW, radii, TOUCH_TARGET } from '@/theme/tokens'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

export interface MapPin extends Point {
  readonly id: string
  /** For assistive technology. */
  readonly label: string
  readonly icon: LucideIcon
  readonly tone: Tone
}

interface PinMarkerProps {
  readonly pin: MapPin
  readonly isSelected: boolean
  readonly onPress?: () => void
}

export function PinMarker({ pin, isSelected, onPress }: PinMarkerProps): JSX.Element {
  const colors = useColors()
  const { label, tone, icon: PinIcon } = pin
  const colorStyle = {
    backgroundColor: getToneColor(colors, tone),
    borderColor: isSelected ? colors.text : colors.card,
  }
  const disc = (
    <View aria-hidden style={[styles.disc, isSelected && styles.selected, colorStyle]}>
      <PinIcon size={isSelected ? 22 : 18} color={colors.card} />
    </View>
  )
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {disc}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.target}>
      {disc}
    </View>
  )
}

interface ClusterMarkerProps {
  readonly pinCount: number
  readonly onPress: () => void
}

export function ClusterMarker({ pinCount, onPress }: ClusterMarkerProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <Touchable
      aria-label={t('reports.map.cluster', { total: pinCount })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.disc, { backgroundColor: colors.card, borderColor: colors.text }]}>
        <Text variant="label" allowFontScaling={false}>
          {pinCount}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
    boxShadow: CARD_SHADOW,
  },
  selected: { width: 46, height: 46, borderWidth: 3 },
})
