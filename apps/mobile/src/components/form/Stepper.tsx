import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface StepperProps {
  /** For assistive technology. */
  readonly label: string
  readonly value: number
  readonly min: number
  readonly max: number
  readonly onChange: (value: number) => void
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): JSX.Element {
  const { t } = useTranslation()
  const backgroundColor = useColors().tint
  return (
    <Row gap="none" style={[styles.stepper, { backgroundColor }]}>
      <IconButton
        contained
        icon={Minus}
        label={t('common.decrease', { name: label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" aria-live="polite" centered style={styles.value}>
        {value}
      </Text>
      <IconButton
        contained
        icon={Plus}
        label={t('common.increase', { name: label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'flex-start', borderRadius: radii.round },
  value: { minWidth: spacing.xxl },
})
