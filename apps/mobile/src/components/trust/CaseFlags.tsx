import type { CaseFlag } from '@pulang/shared/contracts/moderation'
import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatTimeAgo, joinFacts } from '@/lib/format'
import { spacing } from '@/theme/tokens'
import { Badge } from '../ui/Badge'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { ListGroup } from '../ui/ListGroup'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { REASON_ICONS } from './reason-icons'

function FlagRow({ flag }: { readonly flag: CaseFlag }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { reason, note, status, reporter } = flag
  const source = joinFacts([
    reporter.displayName,
    formatTimeAgo(flag.createdAt),
    status !== 'open' && t(`trust.statuses.${status}`),
  ])
  return (
    <Touchable
      style={styles.row}
      accessibilityHint={t('trust.standing.title')}
      onPress={() => navigation.navigate('AccountStanding', { id: reporter.id })}
    >
      <Badge
        icon={REASON_ICONS[reason]}
        tone={status === 'dismissed' ? 'neutral' : 'warning'}
        label={t(`trust.reasons.${reason}`)}
      />
      {note !== '' && <Text>{note}</Text>}
      <Row gap="xs">
        <Text variant="small" tone="secondary">
          {source}
        </Text>
        <Icon source={ChevronRight} tone="secondary" size={16} />
      </Row>
    </Touchable>
  )
}

export function CaseFlags({ flags }: { readonly flags: CaseFlag[] }): JSX.Element {
  const { t } = useTranslation()
  return (
    <Section title={t('trust.case.flags')}>
      <ListGroup>
        {flags.map((flag) => (
          <FlagRow key={flag.id} flag={flag} />
        ))}
      </ListGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
})
