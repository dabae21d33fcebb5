import { REPORT_KINDS, type ReportKind } from '@pulang/shared/rules/reports'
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

/** Starts a lost or a found report. `onSelect` is called before the editor opens. */
export function ReportKindButtons({ onSelect }: { readonly onSelect?: () => void }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const colors = useColors()

  function openEditor(kind: ReportKind): void {
    onSelect?.()
    navigation.navigate('ReportEditor', { kind })
  }

  return (
    <Row gap="md" align="stretch">
      {REPORT_KINDS.map((kind) => (
        <Touchable
          key={kind}
          onPress={() => openEditor(kind)}
          style={[styles.action, { backgroundColor: getToneTint(colors, kind) }]}
        >
          <Icon source={KIND_ICONS[kind]} tone={kind} size={28} />
          <Text variant="strong" tone={kind} centered>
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
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
})
