import type { JSX } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { Switch } from 'react-native-paper'
import { useColors } from '@/theme/theme'
import { TOUCH_TARGET } from '@/theme/tokens'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface SwitchFieldProps {
  readonly label: string
  readonly hint?: string
  readonly value: boolean
  readonly disabled?: boolean
  readonly onChange: (value: boolean) => void
}

export function SwitchField({
  label,
  hint,
  value,
  disabled,
  onChange,
}: SwitchFieldProps): JSX.Element {
  const colors = useColors()
  return (
    <Row gap="md">
      {/* Extends the touch target; assistive technology uses the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text>{label}</Text>
        {Boolean(hint) && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        color={colors.actionFill}
        onValueChange={onChange}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET },
})
