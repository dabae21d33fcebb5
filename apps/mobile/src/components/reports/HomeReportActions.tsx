import { REPORT_KINDS } from '@pulang/shared/rules/reports'
import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { getToneTint } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { KIND_ICONS } from './report-options'

export function HomeReportActions(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const colors = useColors()
  return (
    <Row gap="md" align="stretch">
      {REPORT_KINDS.map((kind) => (
        <Touchable
          key={kind}
          onPress={() => navigation.navigate('ReportEditor', { kind })}
          style={[styles.action, { backgroundColor: getToneTint(colors, kind) }]}
        >
          <Icon source={KIND_ICONS[kind]} tone={kind} size={24} />
          <Text variant="strong" tone={kind}>
            {t(`reports.start.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 60,
    padding: spacing.md,
    borderRadius: radii.card,
  },
})
