import { REPORT_KINDS } from '@pulang/shared/rules/reports'
import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import HousePlus from 'lucide-react-native/icons/house-plus'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import type { Tone } from '@/theme/colors'
import { maxWidths, spacing } from '@/theme/tokens'
import { KIND_ICONS } from '../reports/report-options'
import { PressableCard } from '../ui/Card'
import { IconTile } from '../ui/IconTile'
import { Row } from '../ui/Layout'
import { useScreenLayout } from '../ui/screen-layout'
import { Text } from '../ui/Text'

// With less room than this beside the icon, the label goes below it.
const MIN_LABEL_WIDTH = 88

interface ActionCardProps {
  readonly icon: LucideIcon
  readonly tone: Tone
  readonly label: string
  readonly onPress: () => void
}

function ActionCard({ icon, tone, label, onPress }: ActionCardProps): JSX.Element {
  const isWide = useScreenLayout().contentWidth >= maxWidths.regular
  const { fontScale } = useWindowDimensions()
  return (
    <View style={isWide ? styles.quarterWidth : styles.halfWidth}>
      <PressableCard flush style={styles.card} onPress={onPress}>
        <Row wrap>
          <IconTile icon={icon} tone={tone} size={36} />
          <Text variant="label" style={{ flexGrow: 1, flexBasis: MIN_LABEL_WIDTH * fontScale }}>
            {label}
          </Text>
        </Row>
      </PressableCard>
    </View>
  )
}

export function HomeActions(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const requireSignIn = useRequireSignIn()
  return (
    <Row wrap gap="md" align="stretch">
      {REPORT_KINDS.map((kind) => (
        <ActionCard
          key={kind}
          icon={KIND_ICONS[kind]}
          tone={kind}
          label={t(`reports.start.${kind}`)}
          onPress={() => navigation.navigate('ReportEditor', { kind })}
        />
      ))}
      <ActionCard
        icon={Stethoscope}
        tone="success"
        label={t('directory.nearestVet.title')}
        onPress={() => navigation.navigate('NearestVet')}
      />
      <ActionCard
        icon={HousePlus}
        tone="warning"
        label={t('listings.home.rehome')}
        onPress={() => requireSignIn(() => navigation.navigate('PetEditor'))}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
  quarterWidth: { flexGrow: 1, flexBasis: '20%' },
  card: { justifyContent: 'center', padding: spacing.md },
})
