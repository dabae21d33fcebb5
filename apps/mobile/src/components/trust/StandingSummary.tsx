import type { AccountStanding } from '@pulang/shared/contracts/moderation'
import { FLAG_STATUSES } from '@pulang/shared/rules/moderation'
import Ban from 'lucide-react-native/icons/ban'
import Flag from 'lucide-react-native/icons/flag'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserX from 'lucide-react-native/icons/user-x'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { formatDate, joinFacts } from '@/lib/format'
import { UserSummary } from '../account/UserSummary'
import { Badge } from '../ui/Badge'
import { Row } from '../ui/Layout'
import { Statistic } from '../ui/Statistic'

const STATUS_TONES = { open: 'warning', actioned: 'danger', dismissed: 'neutral' } as const

/** The content of a card that shows who an account is and what it has done. */
export function StandingSummary({ account }: { readonly account: AccountStanding }): JSX.Element {
  const { t } = useTranslation()
  const { role, caseCounts } = account
  return (
    <>
      <UserSummary user={account} />
      <Row wrap>
        {account.suspendedAt !== null && (
          <Badge tone="danger" icon={Ban} label={t('trust.standing.suspended')} />
        )}
        {account.isPendingDeletion && (
          <Badge tone="warning" icon={UserX} label={t('trust.standing.pendingDeletion')} />
        )}
        {role !== 'member' && (
          <Badge tone="found" icon={ShieldCheck} label={t(`manage.roles.names.${role}`)} />
        )}
        <Badge label={t('trust.standing.joined', { date: formatDate(account.createdAt) })} />
        {FLAG_STATUSES.filter((status) => caseCounts[status] > 0).map((status) => (
          <Badge
            key={status}
            tone={STATUS_TONES[status]}
            icon={Flag}
            label={joinFacts([t(`trust.statuses.${status}`), String(caseCounts[status])])}
          />
        ))}
      </Row>
      <Divider />
      <Row align="flex-start">
        <Statistic value={account.listingCount} label={t('trust.standing.listed')} />
        <Statistic value={account.adoptedCount} label={t('trust.standing.adopted')} />
        <Statistic value={account.reportCount} label={t('trust.standing.reports')} />
      </Row>
    </>
  )
}
