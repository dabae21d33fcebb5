import {
  adopterCardSchema,
  EXPERIENCE_LEVELS,
  HOME_TYPES,
  type AdopterCard,
} from '@pulang/shared/contracts/adopter-card'
import IdCard from 'lucide-react-native/icons/id-card'
import type { JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDeleteAdopterCard, useSaveAdopterCard } from '@/hooks/api/use-adopter-card'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useZodForm } from '@/hooks/use-zod-form'
import { confirmDeletion } from '@/store/overlay-store'
import { MultiChoiceField } from '../form/ChoiceField'
import { FormChoiceField } from '../form/FormChoiceField'
import { buildAnswerOptions } from '../form/common-options'
import { buildSpeciesOptions } from '../listings/pet-options'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { ScrollScreen } from '../ui/Screen'
import { buildOptions } from '../ui/option'

interface AdopterCardFormProps {
  readonly card: AdopterCard | null
  readonly onDone: () => void
}

export function AdopterCardForm({ card, onDone }: AdopterCardFormProps): JSX.Element {
  const { t } = useTranslation()
  const { control, handleSubmit, formState } = useZodForm(
    adopterCardSchema,
    card ?? { otherPets: [] },
  )
  const leaveWithoutPrompt = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0)
  const saveCard = useSaveAdopterCard()
  const deleteCard = useDeleteAdopterCard()
  const onSuccess = (): void => leaveWithoutPrompt(onDone)

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(t('chat.card.removeTitle'), t('chat.card.removeBody'))
    if (isConfirmed) deleteCard.mutate({}, { onSuccess })
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      loading={saveCard.isPending}
      onPress={handleSubmit((body) => saveCard.mutate({ body }, { onSuccess }))}
    />
  )

  return (
    <ScrollScreen title={t('chat.card.ownTitle')} footer={saveButton}>
      <Notice icon={IdCard} message={t('chat.card.intro')} />
      <FormChoiceField
        control={control}
        name="home"
        label={t('chat.card.home')}
        options={buildOptions(HOME_TYPES, (home) => t(`chat.card.homes.${home}`))}
      />
      <Controller
        control={control}
        name="otherPets"
        render={({ field }) => (
          <MultiChoiceField
            label={t('chat.card.otherPets')}
            hint={t('chat.card.otherPetsHint')}
            options={buildSpeciesOptions()}
            values={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormChoiceField
        control={control}
        name="experience"
        label={t('chat.card.experience')}
        options={buildOptions(EXPERIENCE_LEVELS, (level) => t(`chat.card.experiences.${level}`))}
      />
      <FormChoiceField
        control={control}
        name="willNeuter"
        label={t('chat.card.willNeuter')}
        options={buildAnswerOptions()}
      />
      {card && (
        <Button
          variant="text"
          label={t('chat.card.remove')}
          loading={deleteCard.isPending}
          onPress={handleDelete}
        />
      )}
    </ScrollScreen>
  )
}
