import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import type { TextTone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { radii, TOUCH_TARGET } from '@/theme/tokens'
import { CountBadge } from './CountBadge'
import { Icon } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: LucideIcon
  readonly label: string
  readonly tone?: TextTone
  readonly filled?: boolean
  /** Draws a disc behind the icon, for use on a photo or a map. */
  readonly contained?: boolean
  readonly badgeCount?: number
}

export function IconButton({
  icon,
  label,
  tone,
  filled,
  contained,
  badgeCount = 0,
  style,
  ...props
}: IconButtonProps): JSX.Element {
  const colors = useColors()
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label} (${badgeCount})` : label}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.disc, contained && { backgroundColor: colors.card }]}>
        <Icon source={icon} tone={tone} filled={filled} size={contained ? 20 : 24} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 6 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  badge: { position: 'absolute', top: 4, right: 2 },
})
