import { hasRole, type Role } from './roles'

/** The public items, which a moderator can hide. */
export const HIDEABLE_TYPES = ['listing', 'report', 'showcase'] as const
export type HideableType = (typeof HIDEABLE_TYPES)[number]

export const FLAG_TARGET_TYPES = [...HIDEABLE_TYPES, 'conversation'] as const
export type FlagTargetType = (typeof FLAG_TARGET_TYPES)[number]

export const FLAG_REASONS = ['scam', 'wrong_info', 'abuse', 'outside_malaysia', 'other'] as const
export type FlagReason = (typeof FLAG_REASONS)[number]

/** The status of a flag, and of the case that collects the flags on one item. */
export const FLAG_STATUSES = ['open', 'actioned', 'dismissed'] as const
export type FlagStatus = (typeof FLAG_STATUSES)[number]

export const CASE_ACTIONS = ['hide', 'uphold', 'restore', 'dismiss'] as const
export type CaseAction = (typeof CASE_ACTIONS)[number]

export const FLAG_LIMITS = { autoHideCount: 3, maxDailyCount: 10, maxNoteLength: 500 } as const

export const STATUS_AFTER_ACTION = {
  hide: 'actioned',
  uphold: 'actioned',
  restore: 'dismissed',
  dismiss: 'dismissed',
} as const satisfies Record<CaseAction, FlagStatus>

interface CaseState {
  targetType: FlagTargetType
  status: FlagStatus
  isHidden: boolean
}

/** A conversation is already private, so its flags are upheld without hiding anything. */
export function listCaseActions({ targetType, status, isHidden }: CaseState): CaseAction[] {
  const isConversation = targetType === 'conversation'
  const isAllowed: Record<CaseAction, boolean> = {
    hide: !isConversation && status !== 'actioned',
    uphold: isConversation && status !== 'actioned',
    restore: isHidden,
    dismiss: isConversation ? status !== 'dismissed' : status === 'open',
  }
  return CASE_ACTIONS.filter((action) => isAllowed[action])
}

/** Returns each distinct reason with its count, the most frequent first. */
export function countReasons(reasons: FlagReason[]): { reason: FlagReason; count: number }[] {
  return [...new Set(reasons)]
    .map((reason) => ({ reason, count: reasons.filter((other) => other === reason).length }))
    .sort((first, second) => second.count - first.count)
}

/** Suspending an account, or lifting its suspension, needs a strictly higher role. */
export function canSuspend(actor: { role: Role }, account: { role: Role }): boolean {
  return !hasRole(account, actor.role)
}
