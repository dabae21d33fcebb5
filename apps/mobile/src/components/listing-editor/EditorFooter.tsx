import type { PublishRequirement } from '@pulang/shared/rules/listing-lifecycle'
import type { JSX } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ListingForm } from '@/lib/listing-form'
import { formatRequirementList } from '../my-pets/requirement-labels'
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
    return t('listingEditor.missing.message', { items: formatRequirementList(missingRequirements) })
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
