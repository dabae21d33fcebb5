import { LISTER_TYPES, profileSchema, type Profile } from '@pulang/shared/contracts/account'
import type { JSX } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useUpdateAccount } from '@/hooks/api/use-account'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useZodForm } from '@/hooks/use-zod-form'
import { FormChoiceField } from '../form/FormChoiceField'
import { FormStateField } from '../form/FormStateField'
import { FormTextField } from '../form/FormTextField'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { buildOptions } from '../ui/option'
import { ScrollScreen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { UserSummary } from './UserSummary'

interface ProfileFormProps {
  readonly title: string
  readonly initialProfile: Profile
  readonly isVerified?: boolean
  readonly submitLabel: string
  readonly onSaved: () => void
}

export function ProfileForm({
  title,
  initialProfile,
  isVerified = false,
  submitLabel,
  onSaved,
}: ProfileFormProps): JSX.Element {
  const { t } = useTranslation()
  const { control, handleSubmit, formState } = useZodForm(profileSchema, initialProfile)
  const [displayName, listerType] = useWatch({ control, name: ['displayName', 'listerType'] })
  const { dirtyFields } = formState
  const preview = {
    displayName: displayName.trim() || t('account.displayName'),
    listerType,
    isVerified: isVerified && !dirtyFields.displayName && !dirtyFields.listerType,
  }
  const leaveWithoutPrompt = useDiscardGuard(formState.isDirty)
  const updateAccount = useUpdateAccount()
  const saveProfile = handleSubmit((body) =>
    updateAccount.mutate({ body }, { onSuccess: () => leaveWithoutPrompt(onSaved) }),
  )

  const saveButton = (
    <Button label={submitLabel} loading={updateAccount.isPending} onPress={saveProfile} />
  )

  return (
    <ScrollScreen title={title} footer={saveButton}>
      <Card>
        <Text variant="caption" tone="secondary">
          {t('account.preview')}
        </Text>
        <UserSummary user={preview} isLarge />
      </Card>
      {isVerified && <Notice tone="warning" message={t('account.verificationWarning')} />}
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
        hint={t(`account.listerTypeHints.${listerType}`)}
        options={buildOptions(LISTER_TYPES, (type) => t(`account.listerTypes.${type}`))}
      />
      <FormStateField control={control} name="state" />
    </ScrollScreen>
  )
}
