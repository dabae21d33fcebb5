import {
  assistantApi,
  publishableDescriptionSchema,
  type SummaryDraft,
} from '@pulang/shared/contracts/assistant'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAiMutation, useAiQuota } from '@/hooks/api/use-assistant'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { showToast } from '@/store/overlay-store'
import { TOUCH_TARGET } from '@/theme/tokens'
import { TextField } from '../form/TextField'
import { Button } from '../ui/Button'
import { Column } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { AiErrorNotice, AiQuotaNote, EngineLabel } from './AiNotes'

interface SummariseButtonProps {
  readonly description: string
  readonly onAccept: (summaryPoints: string[]) => void
}

export function SummariseButton({ description, onAccept }: SummariseButtonProps): JSX.Element {
  const { t } = useTranslation()
  const requireSignIn = useRequireSignIn()
  const quota = useAiQuota()
  const summariser = useAiMutation(assistantApi.writeSummary)
  const [isOpen, setIsOpen] = useState(false)
  const [draft, setDraft] = useState<SummaryDraft | null>(null)

  function requestSummary(): void {
    setDraft(null)
    summariser.mutate({ body: { description } }, { onSuccess: (data) => setDraft(data) })
  }

  function openSheet(): void {
    if (!publishableDescriptionSchema.safeParse(description).success) {
      const { minDescriptionLength: min, maxDescriptionLength: max } = LISTING_LIMITS
      return showToast(t('assistant.summary.needsDescription', { min, max }))
    }
    setIsOpen(true)
    // Reopening the sheet for the same text costs no further call.
    const isSameText = summariser.variables?.body.description === description
    if (!isSameText || summariser.isError) requestSummary()
  }

  function editPoint(current: SummaryDraft, editedIndex: number, text: string): void {
    const summaryPoints = current.summaryPoints.map((point, index) =>
      index === editedIndex ? text : point,
    )
    setDraft({ ...current, summaryPoints })
  }

  function acceptDraft({ summaryPoints }: SummaryDraft): void {
    onAccept(summaryPoints.map((point) => point.trim()).filter(Boolean))
    setIsOpen(false)
  }

  const footer = draft ? (
    <Button label={t('assistant.summary.accept')} onPress={() => acceptDraft(draft)} />
  ) : (
    <Column gap="sm">
      <AiQuotaNote />
      <Button
        label={t(summariser.isError ? 'common.retry' : 'assistant.summary.title')}
        loading={summariser.isPending}
        disabled={quota?.remaining === 0}
        onPress={requestSummary}
      />
    </Column>
  )

  return (
    <>
      <Button
        variant="tonal"
        icon={ListChecks}
        label={t('assistant.summary.title')}
        onPress={() => requireSignIn(openSheet)}
      />
      <Sheet
        visible={isOpen}
        title={t('assistant.summary.title')}
        footer={footer}
        onClose={() => setIsOpen(false)}
      >
        {summariser.isPending && (
          <Notice icon={ListChecks} message={t('assistant.writer.pending')} />
        )}
        <AiErrorNotice error={summariser.error} />
        {draft && (
          <>
            <Text variant="small" tone="secondary">
              {t('assistant.writer.reviewHint')}
            </Text>
            <EngineLabel name={draft.engine} />
            {draft.summaryPoints.map((point, index) => (
              <TextField
                key={index}
                multiline
                submitBehavior="blurAndSubmit"
                label={t('assistant.summary.point', { position: index + 1 })}
                value={point}
                maxLength={LISTING_LIMITS.maxSummaryPointLength}
                onChangeText={(text) => editPoint(draft, index, text)}
                style={styles.point}
              />
            ))}
          </>
        )}
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  point: { minHeight: TOUCH_TARGET },
})
