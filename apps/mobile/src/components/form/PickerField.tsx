import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { Field, type FieldProps } from './Field'
import { useInputStyle } from './use-input-style'

interface PickerFieldProps extends FieldProps {
  readonly valueText: string | undefined
  readonly icon?: LucideIcon
  readonly onPress: () => void
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  valueText,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: PickerFieldProps): JSX.Element {
  const { t } = useTranslation()
  const inputStyle = useInputStyle(fieldProps.error)
  const shownText = valueText || t('common.choose')
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${shownText}`}
        onPress={onPress}
        style={inputStyle}
      >
        <Row justify="space-between">
          <Text tone={valueText ? 'neutral' : 'secondary'}>{shownText}</Text>
          <Icon source={icon} tone="secondary" />
        </Row>
      </Touchable>
    </Field>
  )
}
