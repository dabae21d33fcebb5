import {
  assistantApi,
  writerOptionsSchema,
  type DescriptionDraft,
  type PetFacts,
} from '@pulang/shared/contracts/assistant'
import { localeSchema } from '@pulang/shared/contracts/fields'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useAiMutation, useAiQuota } from '@/hooks/api/use-assistant'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { useZodForm } from '@/hooks/use-zod-form'
import { FormChoiceField } from '../form/FormChoiceField'
import { FormTextField } from '../form/FormTextField'
import { TextField } from '../form/TextField'
import { LANGUAGE_OPTIONS } from '../form/common-options'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Column } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Sheet } from '../ui/Sheet'
import { AiErrorNotice, AiQuotaNote, EngineLabel } from './AiNotes'

interface WriteWithAiButtonProps {
  readonly getFacts: () => PetFacts
  readonly hasDescription: boolean
  readonly onAccept: (description: string) => void
}

/** The keywords and the draft are held outside the sheet, so closing it loses neither. */
export function WriteWithAiButton({
  getFacts,
  hasDescription,
  onAccept,
}: WriteWithAiButtonProps): JSX.Element {
  const { t, i18n } = useTranslation()
  const requireSignIn = useRequireSignIn()
  const quota = useAiQuota()
  const writer = useAiMutation(assistantApi.writeDescription)
  const [isOpen, setIsOpen] = useState(false)
  const [draft, setDraft] = useState<DescriptionDraft | null>(null)
  const { control, handleSubmit } = useZodForm(writerOptionsSchema.required(), {
    keywords: '',
    locale: localeSchema.parse(i18n.language),
  })
  const requestDraft = handleSubmit((options) =>
    writer.mutate({ body: { ...getFacts(), ...options } }, { onSuccess: (data) => setDraft(data) }),
  )

  function acceptDraft({ description }: DescriptionDraft): void {
    onAccept(description)
    setIsOpen(false)
    setDraft(null)
  }

  const footer = draft ? (
    <ButtonRow>
      <Button variant="outline" label={t('assistant.writer.back')} onPress={() => setDraft(null)} />
      <Button
        label={t(hasDescription ? 'assistant.writer.replace' : 'assistant.writer.accept')}
        onPress={() => acceptDraft(draft)}
      />
    </ButtonRow>
  ) : (
    <Column gap="sm">
      {writer.isPending && <Notice icon={Sparkles} message={t('assistant.writer.pending')} />}
      <AiErrorNotice error={writer.error} />
      <AiQuotaNote />
      <Button
        icon={Sparkles}
        label={t('assistant.writer.submit')}
        loading={writer.isPending}
        disabled={quota?.remaining === 0}
        onPress={requestDraft}
      />
    </Column>
  )

  return (
    <>
      <Button
        variant="tonal"
        icon={Sparkles}
        label={t('assistant.writer.title')}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      <Sheet
        visible={isOpen}
        title={t('assistant.writer.title')}
        footer={footer}
        onClose={() => setIsOpen(false)}
      >
        {draft ? (
          <>
            <TextField
              multiline
              label={t('assistant.writer.draft')}
              hint={t('assistant.writer.reviewHint')}
              value={draft.description}
              onChangeText={(description) => setDraft({ ...draft, description })}
              style={styles.draft}
            />
            <EngineLabel name={draft.engine} />
          </>
        ) : (
          <>
            <FormTextField
              multiline
              control={control}
              name="keywords"
              label={t('assistant.writer.keywords')}
              hint={t('assistant.writer.keywordsHint')}
              placeholder={t('assistant.writer.keywordsExample')}
              style={styles.keywords}
            />
            <FormChoiceField
              control={control}
              name="locale"
              label={t('assistant.writer.language')}
              options={LANGUAGE_OPTIONS}
            />
          </>
        )}
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  keywords: { minHeight: 96 },
  draft: { minHeight: 300 },
})
