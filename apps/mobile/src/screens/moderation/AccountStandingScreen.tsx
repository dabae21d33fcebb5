import type { AccountStanding } from '@pulang/shared/contracts/moderation'
import { canSuspend } from '@pulang/shared/rules/moderation'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AuditEntryCard } from '@/components/trust/AuditEntryCard'
import { StandingSummary } from '@/components/trust/StandingSummary'
import { SuspensionButton } from '@/components/trust/SuspensionButton'
import { VerificationButton } from '@/components/trust/VerificationButton'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { Card } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { QueryList } from '@/components/ui/QueryList'
import { getVisibleData, QueryFallback } from '@/components/ui/QueryView'
import { Screen, ScrollContent } from '@/components/ui/Screen'
import { RowsSkeleton } from '@/components/ui/Skeleton'
import { useAccountStanding, useAuditLog } from '@/hooks/api/use-moderation'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

function StandingHeader({ account }: { readonly account: AccountStanding }): JSX.Element {
  const moderator = useCurrentUser()
  const isVerifiable = account.listerType !== 'individual' && account.id !== moderator?.id
  return (
    <Column gap="lg">
      <Card>
        <StandingSummary account={account} />
      </Card>
      <ButtonRow>
        {isVerifiable && <VerificationButton account={account} />}
        {moderator && canSuspend(moderator, account) && <SuspensionButton account={account} />}
      </ButtonRow>
    </Column>
  )
}

export function AccountStandingScreen({ route }: ScreenProps<'AccountStanding'>): JSX.Element {
  const { t } = useTranslation()
  const standing = useAccountStanding(route.params.id)
  const history = useAuditLog(route.params.id)
  const account = getVisibleData(standing)
  return (
    <Screen title={t('trust.standing.title')}>
      {account ? (
        <QueryList
          query={history}
          header={<StandingHeader account={account} />}
          empty={{
            illustration: 'shield',
            title: t('trust.standing.emptyTitle'),
            message: t('trust.standing.emptyBody'),
          }}
          renderItem={(entry) => <AuditEntryCard entry={entry} />}
        />
      ) : (
        <ScrollContent>
          <QueryFallback query={standing} skeleton={<RowsSkeleton />} />
        </ScrollContent>
      )}
    </Screen>
  )
}
