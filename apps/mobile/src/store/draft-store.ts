import { create } from 'zustand'
import type { Draft, EditorRoute, QueueState, WriteKind } from '@/lib/queued-write'
import { createPrivateStore } from './private-store'

export const useQueueStore = createPrivateStore<QueueState>('draft-queue', 1, {
  writes: [],
  draftVersions: {},
})

export const useSendingStore = create<{ writeId: string | null }>(() => ({ writeId: null }))

/** What has been typed into editors but not saved yet, by autosave key. */
export const useAutosaveStore = createPrivateStore<{ drafts: Record<string, Draft> }>(
  'autosave',
  1,
  { drafts: {} },
)

/** The editor that has the camera or the photo library open. */
export const usePickerStore = createPrivateStore<{ route: EditorRoute | null }>('picker', 1, {
  route: null,
})

/** `name` is a record id, or the variant of a record that has never been queued. */
export function buildAutosaveKey(kind: WriteKind, name: string): string {
  return `${kind}:${name}`
}

export function storeAutosave(key: string, draft: Draft): void {
  useAutosaveStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }))
}

export function deleteAutosave(key: string): void {
  useAutosaveStore.setState(({ drafts: { [key]: _deletedDraft, ...drafts } }) => ({ drafts }))
}
