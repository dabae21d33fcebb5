import { useEffect, useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { BenefitList } from '@/components/account/BenefitList'
import { ProfileForm } from '@/components/account/ProfileForm'
import { Button } from '@/components/ui/Button'
import { Illustration } from '@/components/ui/Illustration'
import { Column } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useIsOnline } from '@/hooks/use-is-online'
import { useSignIn } from '@/hooks/use-sign-in'
import type { ScreenProps } from '@/lib/navigation'
import { translateError } from '@/lib/request-error'
import { useUserLocation } from '@/store/preferences-store'
import { useSessionStore } from '@/store/session-store'

const BENEFITS = ['favourites', 'chat', 'post', 'shop'] as const
const MAX_ILLUSTRATION_WIDTH = 280

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): JSX.Element {
  const { t } = useTranslation()
  const location = useUserLocation()
  const isOnline = useIsOnline()
  const windowHeight = useWindowDimensions().height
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

  const footer = (
    <>
      {error && <Notice tone="danger" message={translateError(error)} />}
      <Button
        label={t('account.signIn.continue')}
        disabled={!isReady || !isOnline}
        loading={isPending}
        onPress={startSignIn}
      />
      <Text variant="small" tone="secondary" centered>
        {t(isOnline ? 'account.signIn.noPassword' : 'account.signIn.offline')}
      </Text>
    </>
  )
  return (
    <ScrollScreen width="narrow" title={t('account.signIn.action')} footer={footer}>
      {hasExpired && <Notice tone="warning" message={t('account.signIn.expired')} />}
      <Column align="center">
        <Illustration name="signIn" width={Math.min(MAX_ILLUSTRATION_WIDTH, windowHeight / 3)} />
        <Text variant="headline" role="heading" aria-level={2} centered>
          {t('account.signIn.title')}
        </Text>
      </Column>
      <BenefitList benefits={BENEFITS.map((name) => t(`account.signIn.benefits.${name}`))} />
    </ScrollScreen>
  )
}
