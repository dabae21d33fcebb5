import { moderationApi, type AccountStanding } from '@pulang/shared/contracts/moderation'
import Ban from 'lucide-react-native/icons/ban'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useModerationAction } from '@/hooks/api/use-moderation'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { ReasonForm } from './ReasonForm'

export function SuspensionButton({ account }: { readonly account: AccountStanding }): JSX.Element {
  const { t } = useTranslation()
  const suspendAccount = useModerationAction(moderationApi.suspendAccount)
  const liftSuspension = useModerationAction(moderationApi.liftSuspension)
  const [isOpen, setIsOpen] = useState(false)
  const params = { id: account.id }
  const closeSheet = (): void => setIsOpen(false)

  if (account.suspendedAt) {
    return (
      <Button
        variant="outline"
        icon={RotateCcw}
        label={t('trust.standing.lift')}
        loading={liftSuspension.isPending}
        onPress={() => liftSuspension.mutate({ params })}
      />
    )
  }
  return (
    <>
      <Button
        variant="danger"
        icon={Ban}
        label={t('trust.standing.suspend')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('trust.standing.suspendTitle')} onClose={closeSheet}>
        <ReasonForm
          isDestructive
          introduction={t('trust.standing.suspendIntro', { name: account.displayName })}
          submitLabel={t('trust.standing.suspendConfirm')}
          isSubmitting={suspendAccount.isPending}
          onSubmit={(reason) =>
            suspendAccount.mutate({ params, body: { reason } }, { onSuccess: closeSheet })
          }
        />
      </Sheet>
    </>
  )
}
