import type { PublicUser } from '@pulang/shared/contracts/account'
import type { Restriction } from '@pulang/shared/contracts/conversations'
import Ban from 'lucide-react-native/icons/ban'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useUnblockUser } from '@/hooks/api/use-blocks'
import { Notice } from '../ui/Notice'

interface RestrictionNoticeProps {
  readonly restriction: NonNullable<Restriction>
  readonly peer: PublicUser
}

/** Takes the place of the composer when the user cannot write. */
export function RestrictionNotice({ restriction, peer }: RestrictionNoticeProps): JSX.Element {
  const { t } = useTranslation()
  const unblockUser = useUnblockUser()
  const message = t(`chat.restriction.${restriction}`, { name: peer.displayName })
  if (restriction !== 'blocked') return <Notice message={message} />
  return (
    <Notice
      icon={Ban}
      message={message}
      action={{
        label: t('chat.blocks.unblock'),
        loading: unblockUser.isPending,
        onPress: () => unblockUser.mutate({ params: { userId: peer.id } }),
      }}
    />
  )
}
