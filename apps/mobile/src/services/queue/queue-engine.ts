import type { DraftPhoto } from '@/lib/draft-photo'
import {
  isSameRecord,
  isUnsent,
  type QueuedRequest,
  type QueuedWrite,
  type QueueState,
  type WriteContent,
} from '@/lib/queued-write'
import { getErrorCode, RequestError } from '@/lib/request-error'

const MAX_DRAFT_VERSION_COUNT = 200

export interface QueueDependencies {
  getState: () => QueueState
  /** Applies `changes` at once, and resolves when they are in durable storage. */
  saveState: (changes: Partial<QueueState>) => Promise<void>
  canSend: (write: QueuedWrite) => boolean
  uploadPhoto: (photo: DraftPhoto) => Promise<unknown>
  sendRequest: (request: QueuedRequest, write: QueuedWrite) => Promise<{ version?: number } | null>
  onSendingChange: (writeId: string | null) => void
  /** Resolves to false if the cache still lacks the write, which then stays for its preview. */
  refreshCache: (write: QueuedWrite) => Promise<boolean>
  onRefused: (write: QueuedWrite, error: unknown) => void
}

function isSameDraft(first: WriteContent, second: WriteContent): boolean {
  return first.draft !== undefined && first.draft.id === second.draft?.id
}

// An edit whose outcome is unknown must be repeated first, to learn the version that it produced.
function canReplace(earlier: QueuedWrite, later: WriteContent): boolean {
  if (later.isToggle) return isSameRecord(earlier, later)
  return isSameDraft(earlier, later) && (!earlier.hasStarted || earlier.refusal !== null)
}

function isRetryable(error: unknown): boolean {
  return error instanceof RequestError && (error.isTransient || error.status === 401)
}

/**
 * Sends writes one at a time, oldest first. Progress is stored after each response and requests
 * are idempotent, so the process may be killed at any point. A write is never dropped for failing.
 */
export class QueueEngine {
  private activePass: Promise<void> | null = null
  private readonly refreshingIds = new Set<string>()

  constructor(private readonly dependencies: QueueDependencies) {}

  /** Rejects, leaving the queue unchanged, if the write cannot be stored. */
  async addWrite(id: string, content: WriteContent): Promise<void> {
    const write = { ...content, id, hasStarted: false, acknowledgedCount: 0, refusal: null }
    const previousWrites = this.getWrites()
    const replacedWrite = previousWrites.filter((earlier) => canReplace(earlier, write)).at(-1)
    const writes = replacedWrite
      ? previousWrites.map((earlier) => (earlier === replacedWrite ? write : earlier))
      : [...previousWrites, write]
    try {
      await this.dependencies.saveState({ writes })
    } catch (error) {
      await this.dependencies.saveState({ writes: previousWrites })
      throw error
    }
  }

  findWrite(id: string): QueuedWrite | undefined {
    return this.getWrites().find((write) => write.id === id)
  }

  removeWrite(id: string): Promise<void> {
    const writes = this.getWrites().filter((write) => write.id !== id)
    return this.dependencies.saveState({ writes })
  }

  /** A visitor's refused write was not applied, so an account that has signed in may take it over. */
  clearRefusal(id: string, isSignedIn: boolean): Promise<void> {
    return this.updateWrite(id, { refusal: null, ...(isSignedIn && { isAnonymous: false }) })
  }

  /** Resolves a version conflict in favour of this device, by dropping the version check. */
  allowOverwrite(id: string): Promise<void> {
    return this.updateWrite(id, { refusal: null, canOverwrite: true })
  }

  /** Whether another pass could make progress without the user. */
  hasSendableWrite(): boolean {
    return this.findNextWrite(new Set()) !== undefined
  }

  /** Attempts each sendable write once. A call during a pass joins that pass. */
  sendWrites(): Promise<void> {
    this.activePass ??= this.runPass().finally(() => {
      this.activePass = null
      this.dependencies.onSendingChange(null)
    })
    return this.activePass
  }

  private getWrites(): QueuedWrite[] {
    return this.dependencies.getState().writes
  }

  // Only the oldest unsent write of each record is eligible.
  private findNextWrite(deferredIds: Set<string>): QueuedWrite | undefined {
    const unsentWrites = this.getWrites().filter(isUnsent)
    return unsentWrites.find(
      (write) =>
        write.refusal === null &&
        this.dependencies.canSend(write) &&
        !deferredIds.has(write.id) &&
        unsentWrites.find((other) => isSameRecord(other, write)) === write,
    )
  }

  private async runPass(): Promise<void> {
    // A restart or a failed refresh leaves writes that were sent but not yet removed.
    for (const write of this.getWrites()) if (!isUnsent(write)) void this.completeWrite(write)

    const deferredIds = new Set<string>()
    for (;;) {
      const write = this.findNextWrite(deferredIds)
      if (!write) return
      this.dependencies.onSendingChange(write.id)
      try {
        await this.sendWrite(write)
      } catch (error) {
        if (isRetryable(error)) deferredIds.add(write.id)
        else await this.refuseWrite(write, error)
      }
    }
  }

  // During any await, the write may be discarded or replaced, or the account may change.
  private canContinue(write: QueuedWrite): boolean {
    return this.dependencies.canSend(write) && this.findWrite(write.id) !== undefined
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    for (const photo of write.photos ?? []) {
      if (!this.canContinue(write)) return
      await this.dependencies.uploadPhoto(photo)
    }
    await this.updateWrite(write.id, { hasStarted: true })
    for (const [index, request] of write.requests.entries()) {
      if (index < write.acknowledgedCount) continue
      if (!this.canContinue(write)) return
      await this.sendRequest(write, request)
      await this.updateWrite(write.id, { acknowledgedCount: index + 1 })
    }
    void this.completeWrite(write)
  }

  private async sendRequest(write: QueuedWrite, request: QueuedRequest): Promise<void> {
    const { getState, saveState, sendRequest } = this.dependencies
    if (!write.draft || request.baseVersion === undefined) {
      await sendRequest(request, write)
      return
    }
    // A draft's second edit is based on its first, so the two must not conflict with each other.
    const draftId = write.draft.id
    const knownVersion = getState().draftVersions[draftId] ?? request.baseVersion
    const baseVersion = write.canOverwrite ? undefined : knownVersion
    const record = await sendRequest({ ...request, body: { ...request.body, baseVersion } }, write)
    const entries = Object.entries(getState().draftVersions).slice(1 - MAX_DRAFT_VERSION_COUNT)
    await saveState({
      draftVersions: { ...Object.fromEntries(entries), [draftId]: record?.version ?? knownVersion },
    })
  }

  private async completeWrite(write: QueuedWrite): Promise<void> {
    if (this.refreshingIds.has(write.id)) return
    this.refreshingIds.add(write.id)
    const isRefreshed = await this.dependencies.refreshCache(write)
    this.refreshingIds.delete(write.id)
    if (isRefreshed) await this.removeWrite(write.id)
  }

  private async refuseWrite(write: QueuedWrite, error: unknown): Promise<void> {
    if (!this.findWrite(write.id)) return
    // A later save of the same draft holds all of this one's content, perhaps corrected.
    const latestSave = this.getWrites()
      .filter((other) => isSameDraft(other, write))
      .at(-1)
    if (latestSave && latestSave.id !== write.id) return this.removeWrite(write.id)

    if (write.isToggle) await this.removeWrite(write.id)
    else await this.updateWrite(write.id, { refusal: getErrorCode(error) })
    this.dependencies.onRefused(write, error)
  }

  private updateWrite(id: string, changes: Partial<QueuedWrite>): Promise<void> {
    const writes = this.getWrites().map((write) =>
      write.id === id ? { ...write, ...changes } : write,
    )
    return this.dependencies.saveState({ writes })
  }
}
