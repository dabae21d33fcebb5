import { roleChangeSchema, type RoleChange } from '@pulang/shared/contracts/staff'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useChangeRole } from '@/hooks/api/use-staff'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useZodForm } from '@/hooks/use-zod-form'
import { translateError } from '@/lib/request-error'
import { showToast } from '@/store/overlay-store'
import { ChoiceField } from '../form/ChoiceField'
import { FormTextField } from '../form/FormTextField'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { buildOptions } from '../ui/option'

const STAFF_ROLES = ['moderator', 'admin'] as const
const INITIAL_VALUES: RoleChange = { address: '', role: 'moderator' }

export function AddStaffForm(): JSX.Element {
  const { t } = useTranslation()
  const form = useZodForm(roleChangeSchema, INITIAL_VALUES)
  useDiscardGuard(Boolean(form.formState.dirtyFields.address))
  const changeRole = useChangeRole((error) =>
    form.setError('address', { message: translateError(error) }),
  )
  const addStaffMember = form.handleSubmit((body) =>
    changeRole.mutate(
      { body },
      {
        onSuccess: ({ displayName }) => {
          showToast(t('manage.roles.added', { name: displayName }))
          form.reset()
        },
      },
    ),
  )

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="address"
        label={t('manage.roles.address')}
        hint={t('manage.roles.addressHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => (
          <ChoiceField
            label={t('manage.roles.role')}
            hint={t(`manage.roles.descriptions.${field.value}`)}
            options={buildOptions(STAFF_ROLES, (role) => t(`manage.roles.names.${role}`))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        icon={UserPlus}
        label={t('manage.roles.add')}
        loading={changeRole.isPending}
        onPress={addStaffMember}
      />
    </Card>
  )
}
