import { hasRole } from '@pulang/shared/rules/roles'
import { useNavigation } from '@react-navigation/native'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCurrentUser } from '@/store/session-store'
import { IconButton } from '../ui/IconButton'

/** Leads a moderator to verification and suspension. Other users see nothing. */
export function AccountStandingButton({ userId }: { readonly userId: string }): JSX.Element | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!hasRole(useCurrentUser(), 'moderator')) return null
  return (
    <IconButton
      icon={ShieldCheck}
      label={t('trust.standing.title')}
      onPress={() => navigation.navigate('AccountStanding', { id: userId })}
    />
  )
}
