import { LISTER_TYPES, profileSchema, type Profile } from '@pulang/shared/contracts/account'
import type { JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useZodForm } from '@/hooks/use-zod-form'
import { ChoiceField } from '../form/ChoiceField'
import { FormTextField } from '../form/FormTextField'
import { SelectField } from '../form/SelectField'
import { buildStateOptions } from '../form/common-options'
import { Button } from '../ui/Button'
import { buildOptions } from '../ui/option'

interface ProfileFormProps {
  readonly initialProfile: Profile
  readonly submitLabel: string
  readonly onSaved: () => void
}

export function ProfileForm({
  initialProfile,
  submitLabel,
  onSaved,
}: ProfileFormProps): JSX.Element {
  const { t } = useTranslation()
  const { control, handleSubmit, formState } = useZodForm(profileSchema, initialProfile)
  const leaveWithoutPrompt = useDiscardGuard(formState.isDirty)
  const updateAccount = useUpdateAccount()
  const saveProfile = handleSubmit((body) =>
    updateAccount.mutate({ body }, { onSuccess: () => leaveWithoutPrompt(onSaved) }),
  )

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="listerType"
        render={({ field }) => (
          <ChoiceField
            label={t('account.listerType')}
            options={buildOptions(LISTER_TYPES, (type) => t(`account.listerTypes.${type}`))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="state"
        render={({ field }) => (
          <SelectField
            label={t('pets.fields.state')}
            options={buildStateOptions()}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button label={submitLabel} loading={updateAccount.isPending} onPress={saveProfile} />
    </>
  )
}
