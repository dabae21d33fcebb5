import { moderationApi, type AccountStanding } from '@pulang/shared/contracts/moderation'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import BadgeX from 'lucide-react-native/icons/badge-x'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useModerationAction } from '@/hooks/api/use-moderation'
import { requestConfirmation } from '@/store/overlay-store'
import { Button } from '../ui/Button'

export function VerifyListerButton({
  account,
}: {
  readonly account: AccountStanding
}): JSX.Element {
  const { t } = useTranslation()
  const setVerification = useModerationAction(moderationApi.setVerification)
  const { id, isVerified } = account

  async function toggleVerification(): Promise<void> {
    const isConfirmed =
      isVerified ||
      (await requestConfirmation({
        title: t('trust.standing.verifyTitle', { name: account.displayName }),
        message: t('trust.standing.verifyBody'),
        confirmLabel: t('trust.standing.verifyConfirm'),
      }))
    if (isConfirmed) setVerification.mutate({ params: { id }, body: { isVerified: !isVerified } })
  }

  return (
    <Button
      variant="outline"
      icon={isVerified ? BadgeX : BadgeCheck}
      label={t(isVerified ? 'trust.standing.unverify' : 'trust.standing.verify')}
      loading={setVerification.isPending}
      onPress={toggleVerification}
    />
  )
}
