import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { countCodePoints } from '@pulang/shared/rules/text'
import type { JSX } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { listingFormSchema, type ListingForm } from '@/lib/listing-form'
import { DescriptionAssistant } from '../assistant/DescriptionAssistant'
import { FormTextField } from '../form/FormTextField'

interface DescriptionFieldProps {
  readonly form: ListingForm
  /** Publishing was attempted with too short a description. */
  readonly isMissing: boolean
}

export function DescriptionField({ form, isMissing }: DescriptionFieldProps): JSX.Element {
  const { t } = useTranslation()
  const description = useWatch({ control: form.control, name: 'description' })
  const length = countCodePoints(description.trim())
  const shortfall = LISTING_LIMITS.minDescriptionLength - length
  const hint =
    shortfall > 0
      ? t('listingEditor.description.shortfall', { count: shortfall })
      : `${length} / ${LISTING_LIMITS.maxDescriptionLength}`
  return (
    <>
      <FormTextField
        multiline
        control={form.control}
        name="description"
        label={t('listingEditor.description.label')}
        placeholder={t('listingEditor.description.placeholder')}
        hint={hint}
        {...(isMissing && { error: hint })}
      />
      <DescriptionAssistant
        description={description}
        getFields={() => listingFormSchema.safeParse(form.getValues()).data ?? form.getValues()}
        onDescriptionChange={(text) => form.setValue('description', text, { shouldValidate: true })}
        onSummaryChange={(points) => form.setValue('summaryPoints', points)}
      />
    </>
  )
}
