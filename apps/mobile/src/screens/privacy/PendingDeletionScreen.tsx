import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { DataExportRow } from '@/components/trust/DataExportRow'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ListGroup } from '@/components/ui/ListGroup'
import { ScrollScreen } from '@/components/ui/Screen'
import { useCancelDeletion } from '@/hooks/api/use-privacy'
import { formatErasureDate } from '@/lib/erasure-date'
import type { ScreenProps } from '@/lib/navigation'
import { signOut } from '@/services/sign-out'
import { useCurrentUser } from '@/store/session-store'

export function PendingDeletionScreen({ navigation }: ScreenProps<'PendingDeletion'>): JSX.Element {
  const { t } = useTranslation()
  const requestedAt = useCurrentUser()?.deletionRequestedAt
  const cancelDeletion = useCancelDeletion()

  function continueDeletion(): void {
    navigation.popToTop()
    void signOut()
  }

  return (
    <ScrollScreen width="narrow" title={t('common.tabs.account')}>
      {requestedAt ? (
        <>
          <EmptyState
            illustration="signIn"
            title={t('trust.deletion.pendingTitle')}
            message={t('trust.deletion.pendingBody', { date: formatErasureDate(requestedAt) })}
          />
          <Button
            label={t('trust.deletion.keep')}
            loading={cancelDeletion.isPending}
            onPress={() => cancelDeletion.mutate({})}
          />
          <Button
            variant="outline"
            label={t('trust.deletion.proceed')}
            onPress={continueDeletion}
          />
          <ListGroup>
            <DataExportRow />
          </ListGroup>
        </>
      ) : (
        <EmptyState
          illustration="reunited"
          title={t('trust.deletion.cancelledTitle')}
          message={t('trust.deletion.cancelledBody')}
          action={{ label: t('common.continue'), onPress: () => navigation.goBack() }}
        />
      )}
    </ScrollScreen>
  )
}
