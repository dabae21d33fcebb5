import { create } from 'zustand'
import type { Draft, EditorRoute, QueueState, WriteKind } from '@/lib/queued-write'
import { createPrivateStore } from './private-store'

interface Autosave extends Draft {
  /** See `buildAutosaveKey`. After a sign-in, the guest's and the account's may share one. */
  key: string
}

interface AutosaveState {
  /** By draft id, oldest first. */
  drafts: Record<string, Autosave>
}

function mergeQueues(accountQueue: QueueState, guestQueue: QueueState): QueueState {
  const accountWriteIds = accountQueue.writes.map(({ id }) => id)
  const guestWrites = guestQueue.writes.filter(({ id }) => !accountWriteIds.includes(id))
  return { ...accountQueue, writes: [...accountQueue.writes, ...guestWrites] }
}

/** Version 1 held one draft per autosave key. */
function migrateAutosaves(storedState: unknown): AutosaveState {
  const { drafts } = storedState as { drafts: Record<string, Draft> }
  const entries = Object.entries(drafts).map(
    ([key, draft]) => [draft.id, { ...draft, key }] as const,
  )
  return { drafts: Object.fromEntries(entries) }
}

export const useQueueStore = createPrivateStore<QueueState>(
  'draft-queue',
  1,
  { writes: [], draftVersions: {} },
  { mergeGuestState: mergeQueues },
)

export const useSendingStore = create<{ writeId: string | null }>(() => ({ writeId: null }))

/** What has been typed into editors but not saved yet. */
export const useAutosaveStore = createPrivateStore<AutosaveState>(
  'autosave',
  2,
  { drafts: {} },
  {
    migrate: migrateAutosaves,
    mergeGuestState: (account, guest) => ({ drafts: { ...account.drafts, ...guest.drafts } }),
  },
)

/** The editor that has the camera or the photo library open. */
export const usePickerStore = createPrivateStore<{ route: EditorRoute | null }>('picker', 1, {
  route: null,
})

/** `name` is a record id, or the variant of a record that has never been queued. */
export function buildAutosaveKey(kind: WriteKind, name: string): string {
  return `${kind}:${name}`
}

/** Returns the newest autosave of `key`. An older one opens once that is saved or discarded. */
export function findAutosave(key: string): Draft | undefined {
  return Object.values(useAutosaveStore.getState().drafts)
    .filter((draft) => draft.key === key)
    .at(-1)
}

export function storeAutosave(key: string, draft: Draft): void {
  useAutosaveStore.setState(({ drafts }) => ({
    drafts: { ...drafts, [draft.id]: { ...draft, key } },
  }))
}

export function deleteAutosave(draftId: string): void {
  useAutosaveStore.setState(({ drafts: { [draftId]: _deletedDraft, ...drafts } }) => ({ drafts }))
}
