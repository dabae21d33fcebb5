import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { playHaptic } from '@/lib/haptics'
import { useColors } from '@/theme/theme'
import { radii, spacing, TOUCH_TARGET } from '@/theme/tokens'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  readonly label: string
  readonly selected?: boolean
  readonly icon?: LucideIcon
  readonly trailingIcon?: LucideIcon
}

export function Chip({
  label,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  onPress,
  ...props
}: ChipProps): JSX.Element {
  const colors = useColors()
  const tone = selected ? 'action' : 'neutral'
  const stateStyle = selected
    ? { backgroundColor: colors.actionTint, borderColor: colors.action }
    : { backgroundColor: colors.card, borderColor: colors.hairline }

  function handlePress(): void {
    playHaptic('light')
    onPress()
  }

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={handlePress}
      style={styles.target}
      {...props}
    >
      <Row style={[styles.chip, stateStyle]}>
        {icon && <Icon source={icon} tone={tone} size={16} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {trailingIcon && <Icon source={trailingIcon} tone={tone} size={16} />}
      </Row>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    gap: 6,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
})
