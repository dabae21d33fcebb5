import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useState, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput } from 'react-native'
import { useColors } from '@/theme/theme'
import { MAX_FONT_SCALE, radii, spacing, TOUCH_TARGET, typography } from '@/theme/tokens'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Row } from './Layout'

const MAX_SEARCH_LENGTH = 100

interface SearchFieldProps {
  /** Also the placeholder. */
  readonly label: string
  readonly value: string
  readonly onChange: (text: string) => void
  readonly autoFocus?: boolean
  /** Usually the filter button. */
  readonly trailing?: ReactNode
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  trailing,
}: SearchFieldProps): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const borderColor = isFocused ? colors.action : colors.outline
  return (
    <Row gap="none" style={[styles.field, { backgroundColor: colors.card, borderColor }]}>
      <Icon source={Search} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_SEARCH_LENGTH}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          tone="secondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
      {trailing}
    </Row>
  )
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderWidth: 1, borderRadius: radii.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    // The field's border shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})
