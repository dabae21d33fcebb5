import { LISTING_LIMITS, type PublishRequirement } from '@pulang/shared/rules/listing-lifecycle'
import type { JSX } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ListingForm } from '@/lib/listing-form'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Text } from '../ui/Text'

interface EditorFooterProps {
  readonly form: ListingForm
  readonly isDraft: boolean
  readonly missingRequirements: readonly PublishRequirement[]
  readonly onSave: () => void
  readonly onPublish: () => void
}

export function EditorFooter({
  form,
  isDraft,
  missingRequirements,
  onSave,
  onPublish,
}: EditorFooterProps): JSX.Element {
  const { t } = useTranslation()
  const { errors } = useFormState({ control: form.control })

  function getProblemMessage(): string | undefined {
    if (Object.keys(errors).length > 0) return t('errors.VALIDATION_FAILED')
    if (missingRequirements.length === 0) return undefined
    const limit = LISTING_LIMITS.minDescriptionLength
    const items = missingRequirements
      .map((requirement): string => t(`listingEditor.missing.items.${requirement}`, { limit }))
      .reduce((first, second) => t('listingEditor.missing.pair', { first, second }))
    return t('listingEditor.missing.message', { items })
  }

  const problemMessage = getProblemMessage()
  return (
    <>
      {problemMessage !== undefined && (
        <Text variant="small" tone="danger" role="alert" aria-live="assertive">
          {problemMessage}
        </Text>
      )}
      {isDraft ? (
        <ButtonRow>
          <Button variant="outline" label={t('listingEditor.saveDraft')} onPress={onSave} />
          <Button label={t('listingEditor.publish')} onPress={onPublish} />
        </ButtonRow>
      ) : (
        <Button label={t('listingEditor.saveChanges')} onPress={onSave} />
      )}
    </>
  )
}
