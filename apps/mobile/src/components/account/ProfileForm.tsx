import { LISTER_TYPES, profileSchema, type Profile } from '@pulang/shared/contracts/account'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useZodForm } from '@/hooks/use-zod-form'
import { FormChoiceField } from '../form/FormChoiceField'
import { FormStateField } from '../form/FormStateField'
import { FormTextField } from '../form/FormTextField'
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
      <FormChoiceField
        control={control}
        name="listerType"
        label={t('account.listerType')}
        options={buildOptions(LISTER_TYPES, (type) => t(`account.listerTypes.${type}`))}
      />
      <FormStateField control={control} name="state" />
      <Button label={submitLabel} loading={updateAccount.isPending} onPress={saveProfile} />
    </>
  )
}
