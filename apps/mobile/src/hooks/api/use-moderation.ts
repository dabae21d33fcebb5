import type { Message } from '@pulang/shared/contracts/conversations'
import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import { LISTING_READ_ENDPOINTS } from '@pulang/shared/contracts/listers'
import {
  moderationApi,
  type AccountStanding,
  type AuditEntry,
  type CaseCard,
} from '@pulang/shared/contracts/moderation'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import type { FlagStatus } from '@pulang/shared/rules/moderation'
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from './use-api'

// These responses hold other people's chats and flags, so they are never stored on the device.
const QUERY_OPTIONS = { staleTime: 0, meta: { isPersisted: false } }

const invalidates = [
  ...LISTING_READ_ENDPOINTS,
  ...Object.values<Endpoint>(reportsApi),
  showcasesApi.getShowcase,
  ...Object.values<Endpoint>(moderationApi),
]

export function useModerationQueue(status: FlagStatus): PagedQuery<CaseCard> {
  return useApiPages(moderationApi.listQueue, { query: { status } }, QUERY_OPTIONS)
}

export function useModerationCase(id: string): ApiQuery<typeof moderationApi.getCase> {
  return useApiQuery(moderationApi.getCase, { params: { id } }, QUERY_OPTIONS)
}

export function useCaseMessages(id: string): PagedQuery<Message> {
  return useApiPages(moderationApi.listCaseMessages, { params: { id }, query: {} }, QUERY_OPTIONS)
}

export function useAccountSearch(q: string): PagedQuery<AccountStanding> {
  const options = { ...QUERY_OPTIONS, keepsPreviousData: true }
  return useApiPages(moderationApi.listAccounts, { query: { q } }, options)
}

export function useAccountStanding(id: string): ApiQuery<typeof moderationApi.getAccountStanding> {
  return useApiQuery(moderationApi.getAccountStanding, { params: { id } }, QUERY_OPTIONS)
}

export function useAuditLog(userId?: string): PagedQuery<AuditEntry> {
  return useApiPages(moderationApi.listAuditLog, { query: { userId } }, QUERY_OPTIONS)
}

/** A moderator's write. Each can change what any list shows, so all are refreshed. */
export function useModerationAction<E extends (typeof moderationApi)[keyof typeof moderationApi]>(
  endpoint: E,
): ApiMutation<E> {
  return useApiMutation(endpoint, { invalidates })
}
