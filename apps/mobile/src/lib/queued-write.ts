import {
  buildRequestPath,
  type Endpoint,
  type EndpointInput,
  type RequestParts,
} from '@pulang/shared/contracts/endpoint'
import type { PhotoReference } from '@pulang/shared/contracts/photos'
import type { DraftPhoto } from './draft-photo'
import type { RequestErrorCode } from './request-error'

export type WriteKind = 'listing' | 'report' | 'sighting' | 'showcase' | 'favourite'

/** A serialised request. It must be idempotent, because it is repeated if its response is lost. */
export interface QueuedRequest {
  method: Endpoint['method']
  url: string
  body?: object
  /** Set on an edit. The queue adds the current value to `body` when it sends the request. */
  baseVersion?: number
}

export interface EditorRoute {
  name: string
  params?: object
}

/** The state of an editor. */
export interface Draft<Values = object> {
  /** Shared by successive saves that each continue from the previous one's values. */
  id: string
  recordId: string
  /** The version of the record that `values` started from; null for a new record. */
  baseVersion: number | null
  /** An earlier save has entered the queue, so a new record may exist on the server by now. */
  wasQueued: boolean
  route: EditorRoute
  values: Values
}

export interface WriteContent {
  kind: WriteKind
  /** Writes with the same `kind` and `recordId` are applied strictly in order. */
  recordId: string
  title: string
  /** Says what the write does, such as "Mark as adopted". */
  subtitle?: string
  /** The local ones are uploaded before the first request. */
  photos?: DraftPhoto[]
  /** Shown beside the title of a write that has no `photos`. */
  cover?: PhotoReference | null
  requests: QueuedRequest[]
  /** The endpoints whose cached responses this write makes stale. */
  invalidates: readonly Pick<Endpoint, 'path'>[]
  /** JSON that the feature shows in place of the server's data until the write is applied. */
  preview?: unknown
  /** Sets one value: it replaces the record's earlier writes, and is dropped if refused. */
  isToggle?: boolean
  /** A visitor's write. It is sent without a token even after sign-in, so a repeat has the same caller. */
  isAnonymous?: boolean
  draft?: Draft
}

export interface QueuedWrite extends WriteContent {
  id: string
  /** A request has left the device, so the server may have applied it. */
  hasStarted: boolean
  acknowledgedCount: number
  /** Why the server refused the write. It is not sent again until the user acts. */
  refusal: RequestErrorCode | null
  /** The user chose this write over a conflicting edit from another device. */
  canOverwrite?: boolean
}

export interface QueueState {
  writes: QueuedWrite[]
  /** By draft id, the record version that the draft's last edit produced. */
  draftVersions: Record<string, number>
}

export function buildRequest<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & RequestParts,
): QueuedRequest {
  const body = input.body as object | undefined
  return { method: endpoint.method, url: buildRequestPath(endpoint, input), body }
}

export interface DraftRequests {
  /** Creates the record, with `recordId` as its client id. */
  create: QueuedRequest
  /** Sets all of the record's fields. The queue adds `baseVersion`. Omitted if it is immutable. */
  update?: QueuedRequest
  /** Sent once the fields are saved, for example to publish. */
  followUps?: QueuedRequest[]
}

const INITIAL_VERSION = 1

export function selectDraftRequests(
  { baseVersion, wasQueued }: Draft,
  { create, update, followUps = [] }: DraftRequests,
): QueuedRequest[] {
  if (update && baseVersion !== null) return [{ ...update, baseVersion }, ...followUps]
  if (!update || !wasQueued) return [create, ...followUps]
  // A repeated create returns the first result and ignores the new fields.
  return [create, { ...update, baseVersion: INITIAL_VERSION }, ...followUps]
}

/** A sent write stays in the queue, for its `preview`, until the cache has been refreshed. */
export function isUnsent(write: QueuedWrite): boolean {
  return write.acknowledgedCount < write.requests.length
}

export function isSameRecord(
  first: Pick<WriteContent, 'kind' | 'recordId'>,
  second: Pick<WriteContent, 'kind' | 'recordId'>,
): boolean {
  return first.kind === second.kind && first.recordId === second.recordId
}
