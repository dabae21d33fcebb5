import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ProfileForm } from '@/components/account/ProfileForm'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  return (
    <ScrollScreen title={t('account.profile')}>
      {user?.isVerified && <Notice tone="warning" message={t('account.verificationWarning')} />}
      {user && (
        <ProfileForm
          initialProfile={user}
          submitLabel={t('common.save')}
          onSaved={navigation.goBack}
        />
      )}
    </ScrollScreen>
  )
}
