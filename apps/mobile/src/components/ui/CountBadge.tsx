import type { JSX } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useColors } from '@/theme/theme'
import { radii } from '@/theme/tokens'
import { Text } from './Text'

const MAX_SHOWN_COUNT = 99

interface CountBadgeProps {
  readonly count: number
  readonly style?: StyleProp<ViewStyle>
}

export function CountBadge({ count, style }: CountBadgeProps): JSX.Element | null {
  const colors = useColors()
  if (count === 0) return null
  return (
    <View style={[styles.badge, { backgroundColor: colors.actionFill }, style]}>
      <Text variant="tab" tone="onAction" maxFontSizeMultiplier={1.2} centered>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: radii.round },
})
