import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { generateId } from '@/lib/id'
import { getErrorCode } from '@/lib/request-error'
import { invalidateEndpoints } from '@/services/query-client'
import { requestConfirmation, showErrorToast, showToast } from '@/store/overlay-store'
import { useDiscardGuard } from './use-discard-guard'

type Request = () => Promise<unknown>
type Confirmation = Parameters<typeof requestConfirmation>[0]

interface ContentEditorOptions {
  /** Undefined for a new record. */
  record: { id: string; version?: number } | undefined
  isDirty: boolean
  invalidates: readonly Endpoint[]
  /** Defaults to a toast. */
  onSaveError?: (error: Error) => void
}

interface ContentEditor {
  recordId: string
  isSaving: boolean
  saveRecord: (sendChanges: (baseVersion?: number) => Promise<unknown>) => void
  sendIfConfirmed: (confirmation: Confirmation, request: Request) => Promise<void>
}

/** The writes of an admin's editor. Each closes the screen when it succeeds. */
export function useContentEditor({
  record,
  isDirty,
  invalidates,
  onSaveError = showErrorToast,
}: ContentEditorOptions): ContentEditor {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const leaveWithoutPrompt = useDiscardGuard(isDirty)
  // A refetch does not change the form, so it must not change the form's base version either.
  const [base] = useState(() => ({ id: record?.id ?? generateId(), version: record?.version }))
  const write = useMutation({
    mutationFn: (request: Request) => request(),
    onSuccess: () => {
      leaveWithoutPrompt(navigation.goBack)
      void invalidateEndpoints(invalidates)
    },
  })

  async function sendIfConfirmed(confirmation: Confirmation, request: Request): Promise<void> {
    const isConfirmed = await requestConfirmation({ ...confirmation, isDestructive: true })
    if (isConfirmed) write.mutate(request, { onError: showErrorToast })
  }

  function saveRecord(sendChanges: (baseVersion?: number) => Promise<unknown>): void {
    const overwriteConfirmation = {
      title: t('manage.conflict.title'),
      message: t('manage.conflict.body'),
      confirmLabel: t('manage.conflict.overwrite'),
    }
    const saveChanges = async (baseVersion?: number): Promise<void> => {
      await sendChanges(baseVersion)
      showToast(t('common.saved'))
    }
    write.mutate(() => saveChanges(base.version), {
      onError: (error) =>
        getErrorCode(error) === 'VERSION_CONFLICT'
          ? sendIfConfirmed(overwriteConfirmation, () => saveChanges())
          : onSaveError(error),
    })
  }

  return { recordId: base.id, isSaving: write.isPending, saveRecord, sendIfConfirmed }
}
