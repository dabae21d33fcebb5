import type { AccountStanding } from '@pulang/shared/contracts/moderation'
import { canSuspend } from '@pulang/shared/rules/moderation'
import { useNavigation } from '@react-navigation/native'
import PawPrint from 'lucide-react-native/icons/paw-print'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AuditEntryCard } from '@/components/trust/AuditEntryCard'
import { StandingSummary } from '@/components/trust/StandingSummary'
import { SuspensionButton } from '@/components/trust/SuspensionButton'
import { VerifyListerButton } from '@/components/trust/VerifyListerButton'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { Card } from '@/components/ui/Card'
import { CardsSkeleton } from '@/components/ui/CardsSkeleton'
import { Column } from '@/components/ui/Layout'
import { QueryList } from '@/components/ui/QueryList'
import { getVisibleData, QueryFallback } from '@/components/ui/QueryView'
import { Screen, ScrollContent } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useLister } from '@/hooks/api/use-listers'
import { useAccountStanding, useAuditLog } from '@/hooks/api/use-moderation'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

function StandingHeader({ account }: { readonly account: AccountStanding }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const moderator = useCurrentUser()
  const hasListerPage = getVisibleData(useLister(account.id)) !== undefined
  const isVerifiable = account.listerType !== 'individual' && account.id !== moderator?.id
  return (
    <Column gap="lg">
      <Card>
        <StandingSummary account={account} />
        {hasListerPage && (
          <Button
            variant="text"
            icon={PawPrint}
            label={t('trust.standing.viewPets')}
            onPress={() => navigation.navigate('Lister', { id: account.id })}
          />
        )}
      </Card>
      <ButtonRow>
        {isVerifiable && <VerifyListerButton account={account} />}
        {moderator && canSuspend(moderator, account) && <SuspensionButton account={account} />}
      </ButtonRow>
      <Text variant="subtitle" role="heading" aria-level={2}>
        {t('trust.standing.decisions')}
      </Text>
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
          skeleton={<CardsSkeleton cardHeight={98} />}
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
          <QueryFallback query={standing} skeleton={<CardsSkeleton cardHeight={184} />} />
        </ScrollContent>
      )}
    </Screen>
  )
}
