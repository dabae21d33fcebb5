import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ProfileForm } from '@/components/account/ProfileForm'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): JSX.Element | null {
  const { t } = useTranslation()
  const user = useCurrentUser()
  if (!user) return null
  return (
    <ProfileForm
      title={t('account.profile')}
      initialProfile={user}
      isVerified={user.isVerified}
      submitLabel={t('common.save')}
      onSaved={navigation.goBack}
    />
  )
}
