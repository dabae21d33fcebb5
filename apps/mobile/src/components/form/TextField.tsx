import { useImperativeHandle, useRef, useState, type JSX, type Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { useColors } from '@/theme/theme'
import { MAX_FONT_SCALE, typography } from '@/theme/tokens'
import { Field, type FieldProps } from './Field'
import { useNextInput } from './FocusGroup'
import { AUTO_HEIGHT_STYLE, useInputStyle } from './use-input-style'

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  readonly ref?: Ref<TextInput | null>
}

export function TextField({
  label,
  hint,
  error,
  style,
  ref,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const inputStyle = useInputStyle(error, isFocused)
  const inputRef = useRef<TextInput>(null)
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, [])
  const nextInput = useNextInput(inputRef)
  const movesFocus = nextInput && !inputProps.multiline && !inputProps.onSubmitEditing
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        // iOS scrolls a multiline input above the keyboard only if the input itself does not scroll.
        scrollEnabled={false}
        enterKeyHint={movesFocus ? 'next' : undefined}
        submitBehavior={movesFocus ? 'submit' : undefined}
        onSubmitEditing={movesFocus ? () => nextInput.current?.focus() : undefined}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyle,
          styles.input,
          inputProps.multiline && [styles.multiline, AUTO_HEIGHT_STYLE],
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
