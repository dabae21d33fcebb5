import { useRoute } from '@react-navigation/native'
import { t } from 'i18next'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { generateId } from '@/lib/id'
import {
  isSameRecord,
  selectDraftRequests,
  type Draft,
  type DraftRequests,
  type WriteContent,
  type WriteKind,
} from '@/lib/queued-write'
import { isImportingPhotos } from '@/services/photos/photo-picker'
import { enqueueWrite } from '@/services/queue/draft-queue'
import {
  buildAutosaveKey,
  deleteAutosave,
  findAutosave,
  storeAutosave,
  useAutosaveStore,
  useQueueStore,
} from '@/store/draft-store'
import { showToast } from '@/store/overlay-store'
import { useZodForm } from './use-zod-form'

interface DraftFormOptions<Input, Output> {
  kind: WriteKind
  schema: z.ZodType<Output, Input>
  /** JSON only: a date is an ISO string, and an empty value is null rather than undefined. */
  defaultValues: Input
  /** The record being edited; omitted for a new one. */
  record?: { id: string; version: number }
  /** Separates the autosaves of new records of one kind, such as lost and found reports. */
  variant?: string
}

type DraftSubmission = DraftRequests & Omit<WriteContent, 'kind' | 'recordId' | 'requests'>

export interface DraftForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>
  /** The id of the record being edited, or the client id of the new one. */
  recordId: string
  /** The form opened with input that was typed earlier and never saved. */
  isRestored: boolean
  discardAutosave: () => void
  /** Moves the draft to the queue. Resolves to the write's id, or to null with a toast. */
  enqueueDraft: (submission: DraftSubmission) => Promise<string | null>
}

// react-hook-form mutates its values in place.
function cloneJson(values: object): object {
  return JSON.parse(JSON.stringify(values)) as object
}

function findQueuedDraft(kind: WriteKind, recordId: string): Draft | undefined {
  const { writes } = useQueueStore.getState()
  return writes.filter((write) => write.draft && isSameRecord(write, { kind, recordId })).at(-1)
    ?.draft
}

/**
 * A form that saves as the user types and submits through the draft queue. It opens with the
 * record's autosave, else with its queued values, else with `defaultValues`.
 */
export function useDraftForm<Input extends FieldValues, Output>({
  kind,
  schema,
  defaultValues,
  record,
  variant = 'new',
}: DraftFormOptions<Input, Output>): DraftForm<Input, Output> {
  const { name, params } = useRoute()
  // A pending item's Edit button adds `pendingId`, since a new record is not on the server yet.
  const knownRecordId = record?.id ?? (params as { pendingId?: string } | undefined)?.pendingId
  const [autosaveKey, setAutosaveKey] = useState(buildAutosaveKey(kind, knownRecordId ?? variant))

  function loadSavedDraft(recordId: string): Draft {
    return (
      findQueuedDraft(kind, recordId) ?? {
        id: generateId(),
        recordId,
        baseVersion: record?.version ?? null,
        wasQueued: false,
        route: { name, params },
        values: defaultValues,
      }
    )
  }

  const [autosave] = useState(() => findAutosave(autosaveKey))
  const [initialDraft] = useState(() => {
    const queuedDraft = knownRecordId ? findQueuedDraft(kind, knownRecordId) : undefined
    return autosave ?? queuedDraft ?? loadSavedDraft(record?.id ?? generateId())
  })
  const { recordId } = initialDraft
  const draftRef = useRef(initialDraft)
  const isEnqueuing = useRef(false)
  const [isRestored, setIsRestored] = useState(autosave !== undefined)
  // The defaults fill in fields that were added after the draft was stored.
  const initialValues = { ...defaultValues, ...initialDraft.values }
  const form = useZodForm(schema, initialValues as DefaultValues<Input>)

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const isPristine = JSON.stringify(values) === JSON.stringify(draftRef.current.values)
          if (isPristine) deleteAutosave(draftRef.current.id)
          else storeAutosave(autosaveKey, { ...draftRef.current, values: cloneJson(values) })
        },
      }),
    [form, autosaveKey],
  )

  function resetForm(): void {
    deleteAutosave(draftRef.current.id)
    draftRef.current = loadSavedDraft(recordId)
    form.reset({ ...defaultValues, ...draftRef.current.values })
  }

  // The editor opens from the cache. If the user has not typed yet, a newer version replaces it.
  const adoptVersion = useEffectEvent((version: number) => {
    const isPristine = !(draftRef.current.id in useAutosaveStore.getState().drafts)
    if (isPristine && version !== draftRef.current.baseVersion) resetForm()
  })
  const recordVersion = record?.version
  useEffect(() => {
    if (recordVersion !== undefined) adoptVersion(recordVersion)
  }, [recordVersion])

  async function enqueueDraft(submission: DraftSubmission): Promise<string | null> {
    if (isEnqueuing.current) return null
    if (isImportingPhotos()) {
      showToast(t('sync.photosPending'))
      return null
    }
    const { create, update, followUps, ...content } = submission
    const requests = selectDraftRequests(draftRef.current, { create, update, followUps })
    const draft = { ...draftRef.current, wasQueued: true, values: cloneJson(form.getValues()) }
    draftRef.current = draft
    isEnqueuing.current = true
    const writeId = await enqueueWrite({ ...content, kind, recordId, requests, draft })
    isEnqueuing.current = false
    if (!writeId) return null

    deleteAutosave(draft.id)
    // Further input belongs to this record, and must not reappear in the next new one.
    setAutosaveKey(buildAutosaveKey(kind, recordId))
    return writeId
  }

  function discardAutosave(): void {
    resetForm()
    setIsRestored(false)
  }

  return { form, recordId, isRestored, discardAutosave, enqueueDraft }
}
