import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import type { JSX } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ListingForm } from '@/lib/listing-form'
import { Field } from '../form/Field'
import { FormChoiceField } from '../form/FormChoiceField'
import { FormTextField } from '../form/FormTextField'
import { Stepper } from '../form/Stepper'
import { buildAnswerOptions } from '../form/common-options'
import { buildGenderOptions } from '../listings/pet-options'
import { ColoursField } from '../pet-fields/ColoursField'
import { AgeField } from './AgeField'

const HEALTH_FIELDS = ['vaccinated', 'spayed'] as const

/** The fields that a listing can be published without. */
export function DetailFields({ form }: { readonly form: ListingForm }): JSX.Element {
  const { t } = useTranslation()
  const { control } = form

  return (
    <>
      <AgeField form={form} />
      <FormChoiceField
        control={control}
        name="gender"
        label={t('pets.fields.gender')}
        options={buildGenderOptions()}
      />
      {HEALTH_FIELDS.map((name) => (
        <FormChoiceField
          key={name}
          control={control}
          name={name}
          label={t(`pets.fields.${name}`)}
          options={buildAnswerOptions()}
        />
      ))}
      <FormTextField
        control={control}
        name="breed"
        label={t('pets.fields.breed')}
        placeholder={t('listingEditor.breedPlaceholder')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="colours"
        render={({ field }) => <ColoursField values={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="groupSize"
        render={({ field }) => (
          <Field label={t('listingEditor.group.label')} hint={t('listingEditor.group.hint')}>
            <Stepper
              label={t('listingEditor.group.label')}
              min={1}
              max={LISTING_LIMITS.maxGroupSize}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="fee"
        label={t('listingEditor.fee.label')}
        hint={t('listingEditor.fee.hint')}
        inputMode="decimal"
      />
    </>
  )
}
