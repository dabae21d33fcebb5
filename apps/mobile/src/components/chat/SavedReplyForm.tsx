import { savedReplyFieldsSchema, type SavedReply } from '@pulang/shared/contracts/saved-replies'
import { fillSavedReply } from '@pulang/shared/rules/chat'
import Plus from 'lucide-react-native/icons/plus'
import { useRef, useState, type JSX } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import {
  useCreateSavedReply,
  useDeleteSavedReply,
  useUpdateSavedReply,
} from '@/hooks/api/use-saved-replies'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useZodForm } from '@/hooks/use-zod-form'
import { generateId } from '@/lib/id'
import { confirmDeletion } from '@/store/overlay-store'
import { Field } from '../form/Field'
import { FormTextField } from '../form/FormTextField'
import { Button } from '../ui/Button'
import { Chip } from '../ui/Chip'
import { Row } from '../ui/Layout'
import { ScrollScreen } from '../ui/Screen'
import { Section } from '../ui/Section'
import { Bubble } from './Bubble'

const PLACEHOLDERS = ['name', 'pet'] as const
const PREVIEW_NAMES = { name: 'Siti', pet: 'Comel' }

interface SavedReplyFormProps {
  readonly title: string
  /** Omitted for a new reply. */
  readonly reply?: SavedReply
  readonly onDone: () => void
}

export function SavedReplyForm({ title, reply, onDone }: SavedReplyFormProps): JSX.Element {
  const { t } = useTranslation()
  const [id] = useState(() => reply?.id ?? generateId())
  const { control, handleSubmit, formState, setValue, setFocus } = useZodForm(
    savedReplyFieldsSchema,
    {
      text: reply?.text ?? '',
    },
  )
  const typedText = useWatch({ control, name: 'text' })
  const selection = useRef({ start: typedText.length, end: typedText.length })
  const previewText = typedText.trim() || t('chat.savedReplies.example')
  const leaveWithoutPrompt = useDiscardGuard(formState.isDirty)
  const createReply = useCreateSavedReply()
  const updateReply = useUpdateSavedReply()
  const deleteReply = useDeleteSavedReply()
  const onSuccess = (): void => leaveWithoutPrompt(onDone)

  const saveReply = handleSubmit(({ text }) => {
    if (!reply) return createReply.mutate({ body: { id, text } }, { onSuccess })
    updateReply.mutate(
      { params: { id }, body: { text, baseVersion: reply.version } },
      { onSuccess },
    )
  })

  function insertPlaceholder(name: string): void {
    const { start, end } = selection.current
    const prefix = `${typedText.slice(0, start)}{${name}}`
    selection.current = { start: prefix.length, end: prefix.length }
    setValue('text', prefix + typedText.slice(end), { shouldDirty: true, shouldValidate: true })
    setFocus('text')
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('chat.savedReplies.deleteTitle'),
      t('chat.savedReplies.deleteBody'),
    )
    if (isConfirmed) deleteReply.mutate({ params: { id } }, { onSuccess })
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      loading={createReply.isPending || updateReply.isPending}
      onPress={saveReply}
    />
  )

  return (
    <ScrollScreen title={title} footer={saveButton}>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('chat.savedReplies.label')}
        placeholder={t('chat.savedReplies.example')}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
      />
      <Field label={t('chat.savedReplies.insert')} hint={t('chat.savedReplies.hint')}>
        <Row wrap>
          {PLACEHOLDERS.map((name) => (
            <Chip
              key={name}
              icon={Plus}
              label={t(`chat.savedReplies.placeholders.${name}`)}
              onPress={() => insertPlaceholder(name)}
            />
          ))}
        </Row>
      </Field>
      <Section title={t('chat.savedReplies.preview')}>
        <Bubble isOwn text={fillSavedReply(previewText, PREVIEW_NAMES)} />
      </Section>
      {reply && (
        <Button
          variant="text"
          label={t('common.delete')}
          loading={deleteReply.isPending}
          onPress={handleDelete}
        />
      )}
    </ScrollScreen>
  )
}
