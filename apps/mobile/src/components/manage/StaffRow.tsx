import type { StaffMember } from '@pulang/shared/contracts/staff'
import { ROLES, type Role } from '@pulang/shared/rules/roles'
import Flag from 'lucide-react-native/icons/flag'
import KeyRound from 'lucide-react-native/icons/key-round'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useChangeRole } from '@/hooks/api/use-staff'
import { joinFacts } from '@/lib/format'
import { requestConfirmation } from '@/store/overlay-store'
import { ActionSheet } from '../ui/ActionSheet'
import { Avatar } from '../ui/Avatar'
import { ListRow } from '../ui/ListRow'

const ROLE_ICONS = { member: UserMinus, moderator: Flag, admin: KeyRound }

export function StaffRow({ member }: { readonly member: StaffMember }): JSX.Element {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const changeRole = useChangeRole()

  async function confirmRoleChange(role: Role): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('manage.roles.confirmTitle', { name: member.displayName }),
      message: t(`manage.roles.descriptions.${role}`),
      confirmLabel: t(`manage.roles.actions.${role}`),
      isDestructive: role === 'member',
    })
    if (isConfirmed) changeRole.mutate({ body: { address: member.authId, role } })
  }

  const actions = ROLES.filter((role) => role !== member.role)
    .reverse()
    .map((role) => ({
      label: t(`manage.roles.actions.${role}`),
      icon: ROLE_ICONS[role],
      isDestructive: role === 'member',
      onPress: () => confirmRoleChange(role),
    }))

  return (
    <>
      <ListRow
        leading={<Avatar name={member.displayName} size={40} />}
        title={joinFacts([member.displayName, t(`manage.roles.names.${member.role}`)])}
        subtitle={member.authId}
        truncatesSubtitle
        disabled={changeRole.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        visible={isSheetOpen}
        title={member.displayName}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
