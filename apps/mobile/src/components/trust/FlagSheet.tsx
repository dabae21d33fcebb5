import type { FlagTarget } from '@pulang/shared/contracts/flags'
import { FLAG_LIMITS, type FlagReason } from '@pulang/shared/rules/moderation'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCreateFlag } from '@/hooks/api/use-flags'
import { showToast } from '@/store/overlay-store'
import { TextField } from '../form/TextField'
import { Sheet } from '../ui/Sheet'
import { ReasonForm } from './ReasonForm'

interface FlagSheetProps extends Readonly<FlagTarget> {
  readonly visible: boolean
  readonly onClose: () => void
}

export function FlagSheet({ visible, onClose, ...target }: FlagSheetProps): JSX.Element {
  const { t } = useTranslation()
  const createFlag = useCreateFlag()
  // Held outside the sheet's content, so that closing it by accident loses no text.
  const [note, setNote] = useState('')
  const isConversation = target.targetType === 'conversation'

  function sendFlag(reason: FlagReason): void {
    const onSuccess = (): void => {
      setNote('')
      onClose()
      showToast(t('trust.flag.sent'))
    }
    createFlag.mutate({ body: { ...target, reason, note } }, { onSuccess })
  }

  return (
    <Sheet visible={visible} title={t(`trust.flag.${target.targetType}`)} onClose={onClose}>
      <ReasonForm
        introduction={t(isConversation ? 'trust.flag.conversationIntro' : 'trust.flag.intro')}
        submitLabel={t('trust.flag.send')}
        isSubmitting={createFlag.isPending}
        onSubmit={sendFlag}
      >
        <TextField
          multiline
          label={t('trust.flag.note')}
          maxLength={FLAG_LIMITS.maxNoteLength}
          value={note}
          onChangeText={setNote}
        />
      </ReasonForm>
    </Sheet>
  )
}
