import { petFactsSchema, type PetFacts } from '@pulang/shared/contracts/assistant'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCapabilities } from '@/hooks/api/use-platform'
import { ButtonRow } from '../ui/ButtonRow'
import { Text } from '../ui/Text'
import { SummariseButton } from './SummariseButton'
import { WriteWithAiButton } from './WriteWithAiButton'

interface DescriptionAssistantProps {
  /** Returns the form's current listing fields. */
  readonly getFields: () => Record<string, unknown>
  readonly description: string
  readonly onDescriptionChange: (description: string) => void
  readonly onSummaryChange: (summaryPoints: string[]) => void
}

// A form in progress may hold an invalid field, which should not stop the writer.
function pickValidFacts(fields: Record<string, unknown>): PetFacts {
  return Object.fromEntries(
    Object.entries(petFactsSchema.shape).map(([name, schema]) => [
      name,
      schema.safeParse(fields[name]).data,
    ]),
  )
}

/** "Write with AI" and "Summarise". Each changes the form only after the user accepts its draft. */
export function DescriptionAssistant({
  getFields,
  description,
  onDescriptionChange,
  onSummaryChange,
}: DescriptionAssistantProps): JSX.Element {
  const { t } = useTranslation()
  if (useCapabilities().data?.writer === false) {
    return (
      <Text variant="small" tone="secondary">
        {t('assistant.unavailable')}
      </Text>
    )
  }
  return (
    <ButtonRow>
      <WriteWithAiButton
        getFacts={() => pickValidFacts(getFields())}
        hasDescription={description.trim() !== ''}
        onAccept={onDescriptionChange}
      />
      <SummariseButton description={description} onAccept={onSummaryChange} />
    </ButtonRow>
  )
}
