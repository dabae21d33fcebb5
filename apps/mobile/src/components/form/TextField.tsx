import { useState, type JSX, type Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { useColors } from '@/theme/theme'
import { typography } from '@/theme/tokens'
import { Field, type FieldProps } from './Field'
import { useInputStyle } from './use-input-style'

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  readonly ref?: Ref<TextInput>
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const inputStyle = useInputStyle(error, isFocused)
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.secondary}
        // iOS scrolls a multiline input above the keyboard only if the input itself does not scroll.
        scrollEnabled={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyle,
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...inputProps}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize },
  multiline: { minHeight: 144, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
})
