import { ApiClient } from '@pulang/dev-backend/api-client'
import { SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { flagsApi, type NewFlag } from '@pulang/shared/contracts/flags'
import { moderationApi } from '@pulang/shared/contracts/moderation'
import type {
  CaseAction,
  FlagReason,
  FlagStatus,
  HideableType,
} from '@pulang/shared/rules/moderation'
import type { TestServer } from '../test-server'

interface Identified {
  id: string
}

/** By default, flags a listing as a scam. */
export function createFlag(reporter: ApiClient, target: Identified, fields: Partial<NewFlag> = {}) {
  const body = { targetType: 'listing', targetId: target.id, reason: 'scam', ...fields } as const
  return reporter.call(flagsApi.createFlag, { body })
}

/** Creates `flagCount` users, whose flags are then sent concurrently. */
export async function createFlags(
  server: TestServer,
  target: Identified,
  flagCount: number,
  fields?: Partial<NewFlag>,
) {
  const reporters = await Promise.all(Array.from({ length: flagCount }, () => server.createUser()))
  await Promise.all(reporters.map((reporter) => createFlag(reporter, target, fields)))
  return reporters
}

export async function getQueueCard(moderator: ApiClient, target: Identified, status?: FlagStatus) {
  const { data } = await moderator.call(moderationApi.listQueue, { query: { status } })
  const card = data.find(({ targetId }) => targetId === target.id)
  if (!card) throw new Error(`The queue has no case for target ${target.id}`)
  return card
}

export function decideCase(
  moderator: ApiClient,
  { id }: Identified,
  action: CaseAction,
  reason?: FlagReason,
) {
  return moderator.call(moderationApi.decideCase, { params: { id }, body: { action, reason } })
}

export function hideItem(
  moderator: ApiClient,
  { id }: Identified,
  targetType: HideableType = 'listing',
) {
  return moderator.call(moderationApi.hideItem, {
    body: { targetType, targetId: id, reason: 'scam' },
  })
}

export function suspendAccount(moderator: ApiClient, { id }: Identified) {
  return moderator.call(moderationApi.suspendAccount, { params: { id }, body: { reason: 'scam' } })
}

export function verifyAccount(moderator: ApiClient, { id }: Identified, isVerified = true) {
  return moderator.call(moderationApi.setVerification, { params: { id }, body: { isVerified } })
}

export async function listAuditLog(moderator: ApiClient, user?: Identified) {
  return (await moderator.call(moderationApi.listAuditLog, { query: { userId: user?.id } })).data
}

/** Unlike `createUser`, makes no write, so it also works for an account that awaits deletion. */
export async function signInAgain({ url, outbox }: TestServer, { email }: { email: string }) {
  const readMessage = () => outbox.listMessages(email).at(-1)?.text
  const { token } = await new SignInFlow(url, email).completeSignIn(readMessage)
  return new ApiClient(url, token)
}
