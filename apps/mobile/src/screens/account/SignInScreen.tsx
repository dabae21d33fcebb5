import { useEffect, useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ProfileForm } from '@/components/account/ProfileForm'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useSignIn } from '@/hooks/use-sign-in'
import type { ScreenProps } from '@/lib/navigation'
import { translateError } from '@/lib/request-error'
import { useUserLocation } from '@/store/preferences-store'
import { useSessionStore } from '@/store/session-store'

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): JSX.Element {
  const { t } = useTranslation()
  const location = useUserLocation()
  const hasExpired = useSessionStore((session) => session.hasExpired)
  const [needsProfile, setNeedsProfile] = useState(false)

  // Leaving without signing in abandons the action that asked for it.
  useEffect(() => () => useSessionStore.setState({ pendingAction: null }), [])

  function finishSignIn(): void {
    const { pendingAction } = useSessionStore.getState()
    navigation.goBack()
    pendingAction?.()
  }

  const { startSignIn, isReady, isPending, error } = useSignIn(({ user, isNewUser }) => {
    if (user.deletionRequestedAt) navigation.replace('PendingDeletion')
    else if (isNewUser) setNeedsProfile(true)
    else finishSignIn()
  })

  if (needsProfile) {
    const state = location.source === 'default' ? null : location.state
    return (
      <ProfileForm
        title={t('account.signIn.profileTitle')}
        initialProfile={{ displayName: '', listerType: 'individual', state }}
        submitLabel={t('common.continue')}
        onSaved={finishSignIn}
      />
    )
  }

  return (
    <ScrollScreen width="narrow" title={t('account.signIn.action')}>
      <EmptyState
        illustration="signIn"
        title={t('account.signIn.title')}
        message={t(hasExpired ? 'account.signIn.expired' : 'account.signIn.body')}
      />
      {error && <Notice tone="danger" message={translateError(error)} />}
      <Button
        label={t('account.signIn.continue')}
        disabled={!isReady}
        loading={isPending}
        onPress={startSignIn}
      />
      <Text variant="small" tone="secondary" centered>
        {t('account.signIn.noPassword')}
      </Text>
    </ScrollScreen>
  )
}
