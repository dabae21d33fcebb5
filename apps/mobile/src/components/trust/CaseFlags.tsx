import type { CaseFlag } from '@pulang/shared/contracts/moderation'
import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatTimeAgo, joinFacts } from '@/lib/format'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { Section } from '../ui/Section'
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
    <ListRow
      icon={REASON_ICONS[reason]}
      iconTone={status === 'dismissed' ? 'neutral' : 'warning'}
      title={t(`trust.reasons.${reason}`)}
      subtitle={note ? `“${note}”\n${source}` : source}
      accessibilityHint={t('trust.standing.title')}
      onPress={() => navigation.navigate('AccountStanding', { id: reporter.id })}
    />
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
