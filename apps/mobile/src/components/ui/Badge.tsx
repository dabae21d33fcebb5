import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { getToneTint, type Tone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'

interface BadgeProps {
  readonly label: string
  readonly tone?: Tone
  /** Several tones are reds, so a status badge needs an icon as well as its word. */
  readonly icon?: LucideIcon
  readonly style?: StyleProp<ViewStyle>
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): JSX.Element {
  const backgroundColor = getToneTint(useColors(), tone)
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon source={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
})
