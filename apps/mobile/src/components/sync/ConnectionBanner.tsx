import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useIsOnline } from '@/hooks/use-is-online'
import { useColors } from '@/theme/theme'
import { spacing } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

export function ConnectionBanner(): JSX.Element | null {
  const { t } = useTranslation()
  const backgroundColor = useColors().tint
  if (useIsOnline()) return null
  return (
    <Row role="status" justify="center" style={[styles.banner, { backgroundColor }]}>
      <Icon source={CloudOff} size={16} />
      <Text variant="small">{t('common.offline')}</Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm, padding: spacing.xs },
})
