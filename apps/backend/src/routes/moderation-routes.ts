import { flagsApi } from '@pulang/shared/contracts/flags'
import { moderationApi } from '@pulang/shared/contracts/moderation'
import type { AccountStandingService } from '../services/account-standing-service'
import type { DecisionService } from '../services/decision-service'
import type { FlagService } from '../services/flag-service'
import type { ModerationQueueService } from '../services/moderation-queue-service'
import { defineRoute, type Route } from './route'

interface ModerationServices {
  flags: FlagService
  queue: ModerationQueueService
  decisions: DecisionService
  standings: AccountStandingService
}

export function createModerationRoutes(services: ModerationServices): Route[] {
  const { flags, queue, decisions, standings } = services
  return [
    defineRoute(flagsApi.createFlag, ({ actor, body }) => flags.createFlag(actor, body)),
    defineRoute(moderationApi.listQueue, ({ actor, query }) => queue.listQueue(actor, query)),
    defineRoute(moderationApi.getCase, ({ actor, params }) => queue.getCase(actor, params.id)),
    defineRoute(moderationApi.listCaseMessages, ({ actor, params, query }) =>
      queue.listMessages(actor, params.id, query),
    ),
    defineRoute(moderationApi.listAuditLog, ({ actor, query }) => queue.listAuditLog(actor, query)),
    defineRoute(moderationApi.hideItem, ({ actor, body }) => decisions.hideItem(actor, body)),
    defineRoute(moderationApi.decideCase, ({ actor, params, body }) =>
      decisions.decideCase(actor, params.id, body),
    ),
    defineRoute(moderationApi.listAccounts, ({ query }) => standings.listAccounts(query)),
    defineRoute(moderationApi.getAccountStanding, ({ params }) => standings.getStanding(params.id)),
    defineRoute(moderationApi.suspendAccount, ({ actor, params, body }) =>
      standings.suspendAccount(actor, params.id, body.reason),
    ),
    defineRoute(moderationApi.liftSuspension, ({ actor, params }) =>
      standings.liftSuspension(actor, params.id),
    ),
    defineRoute(moderationApi.setVerification, ({ actor, params, body }) =>
      standings.setVerification(actor, params.id, body.isVerified),
    ),
  ]
}
