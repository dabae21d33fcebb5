import {
  adopterCardSchema,
  EXPERIENCE_LEVELS,
  HOME_TYPES,
  type AdopterCard,
} from '@pulang/shared/contracts/adopter-card'
import Building from 'lucide-react-native/icons/building'
import DoorOpen from 'lucide-react-native/icons/door-open'
import House from 'lucide-react-native/icons/house'
import IdCard from 'lucide-react-native/icons/id-card'
import TreePalm from 'lucide-react-native/icons/tree-palm'
import type { JSX } from 'react'
import { Controller, useWatch } from 'react-hook-form'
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
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { ScrollScreen } from '../ui/Screen'
import { Section } from '../ui/Section'
import { buildOptions } from '../ui/option'
import { AdopterCardView } from './AdopterCardView'

const HOME_ICONS = { landed: House, highRise: Building, kampung: TreePalm, room: DoorOpen }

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
  const completedCard = adopterCardSchema.safeParse(useWatch({ control })).data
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
        options={HOME_TYPES.map((value) => ({
          value,
          label: t(`chat.card.homes.${value}`),
          icon: HOME_ICONS[value],
        }))}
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
      {completedCard && (
        <Section title={t('chat.card.preview')}>
          <Card>
            <AdopterCardView card={completedCard} />
          </Card>
        </Section>
      )}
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
