import { format } from 'date-fns/format'
import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { useState, type CSSProperties, type JSX } from 'react'
import { useColorScheme, View } from 'react-native'
import { useColors } from '@/theme/theme'
import { typography } from '@/theme/tokens'
import { Text } from '../ui/Text'
import type { DateTimeFieldProps } from './date-time-field-props'
import { Field } from './Field'
import { useInputStyle } from './use-input-style'

const INPUT_FORMATS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
}

export function DateTimeField(props: DateTimeFieldProps): JSX.Element {
  const { mode, value, maximumDate, onChange, ...fieldProps } = props
  const { type, pattern } = INPUT_FORMATS[mode]
  const color = useColors().text
  const colorScheme = useColorScheme()
  const [isFocused, setIsFocused] = useState(false)
  const boxStyle = useInputStyle(fieldProps.error, isFocused)

  function handleChange(text: string): void {
    const date = parseISO(text)
    if (!isValid(date)) return onChange(null)
    onChange(mode === 'date' ? text : date.toISOString())
  }

  return (
    <Field {...fieldProps}>
      <View style={boxStyle}>
        {/* The input inherits the app's typeface from Text. */}
        <Text>
          <input
            type={type}
            aria-label={fieldProps.label}
            aria-invalid={Boolean(fieldProps.error)}
            value={value ? format(parseISO(value), pattern) : ''}
            max={maximumDate && format(maximumDate, pattern)}
            onChange={({ target }) => handleChange(target.value)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={{ ...INPUT_STYLE, color, colorScheme }}
          />
        </Text>
      </View>
    </Field>
  )
}

const INPUT_STYLE: CSSProperties = {
  display: 'block',
  width: '100%',
  height: typography.body.lineHeight,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  font: 'inherit',
}
