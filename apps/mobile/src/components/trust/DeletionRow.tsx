import type { User } from '@pulang/shared/contracts/account'
import { useNavigation } from '@react-navigation/native'
import UserX from 'lucide-react-native/icons/user-x'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatErasureDate } from '@/lib/erasure-date'
import { ListRow } from '../ui/ListRow'

export function DeletionRow({ user }: { readonly user: User }): JSX.Element {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const date = user.deletionRequestedAt && formatErasureDate(user.deletionRequestedAt)
  return (
    <ListRow
      icon={UserX}
      iconTone="danger"
      title={t(date ? 'trust.deletion.pendingTitle' : 'account.menu.deletion')}
      subtitle={date ? t('trust.deletion.requested', { date }) : undefined}
      onPress={() => navigate(date ? 'PendingDeletion' : 'DeleteAccount')}
    />
  )
}
