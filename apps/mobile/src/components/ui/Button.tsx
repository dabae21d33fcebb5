import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { getToneColor, type Colors, type TextTone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { radii, spacing, TOUCH_TARGET } from '@/theme/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

type ButtonVariant = 'filled' | 'tonal' | 'outline' | 'text' | 'danger'

const VARIANTS: Record<
  ButtonVariant,
  { tone: TextTone; fill?: keyof Colors; border?: keyof Colors }
> = {
  filled: { tone: 'onAction', fill: 'actionFill' },
  tonal: { tone: 'action', fill: 'actionTint' },
  outline: { tone: 'action', border: 'outline' },
  text: { tone: 'action' },
  danger: { tone: 'danger', fill: 'dangerTint' },
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  readonly label: string
  readonly variant?: ButtonVariant
  readonly icon?: LucideIcon
  /** Shows a spinner and ignores presses, so a double tap cannot submit twice. */
  readonly loading?: boolean
}

export function Button({
  label,
  variant = 'filled',
  icon,
  loading,
  disabled,
  style,
  ...props
}: ButtonProps): JSX.Element {
  const colors = useColors()
  const { tone, fill, border } = VARIANTS[variant]
  const variantStyle = {
    backgroundColor: fill && colors[fill],
    borderColor: border ? colors[border] : 'transparent',
    paddingHorizontal: variant === 'text' ? spacing.xs : spacing.lg,
  }
  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, variantStyle, style]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />}
      {icon && !loading && <Icon source={icon} tone={tone} />}
      <Text variant="strong" tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
})
