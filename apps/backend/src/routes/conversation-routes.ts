import { conversationsApi } from '@pulang/shared/contracts/conversations'
import type { ConversationService } from '../services/conversation-service'
import type { InboxService } from '../services/inbox-service'
import { defineRoute, type Route } from './route'

export function createConversationRoutes(
  conversations: ConversationService,
  inbox: InboxService,
): Route[] {
  return [
    defineRoute(conversationsApi.getEnquiry, ({ actor, params }) =>
      conversations.getEnquiry(actor, params),
    ),
    defineRoute(conversationsApi.startConversation, ({ actor, body }) =>
      conversations.startConversation(actor, body),
    ),
    defineRoute(conversationsApi.getConversation, ({ actor, params }) =>
      conversations.getConversation(actor, params.id),
    ),
    defineRoute(conversationsApi.listMessages, ({ actor, params, query }) =>
      conversations.listMessages(actor, params.id, query),
    ),
    defineRoute(conversationsApi.listConversations, ({ actor, query }) =>
      inbox.listConversations(actor, query),
    ),
    defineRoute(conversationsApi.listConversationGroups, ({ actor, query }) =>
      inbox.listGroups(actor, query),
    ),
    defineRoute(conversationsApi.countUnreadMessages, ({ actor }) => inbox.countUnread(actor)),
    defineRoute(conversationsApi.markConversationRead, ({ actor, params, body }) =>
      inbox.markRead(actor, params.id, body.sequence),
    ),
    defineRoute(conversationsApi.dismissNeedsReply, ({ actor, params }) =>
      inbox.dismissNeedsReply(actor, params.id),
    ),
  ]
}
