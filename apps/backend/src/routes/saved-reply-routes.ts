import { savedRepliesApi } from '@pulang/shared/contracts/saved-replies'
import type { SavedReplyService } from '../services/saved-reply-service'
import { defineRoute, type Route } from './route'

export function createSavedReplyRoutes(replies: SavedReplyService): Route[] {
  return [
    defineRoute(savedRepliesApi.listSavedReplies, ({ actor }) => replies.listReplies(actor)),
    defineRoute(savedRepliesApi.createSavedReply, ({ actor, body }) =>
      replies.createReply(actor, body),
    ),
    defineRoute(savedRepliesApi.updateSavedReply, ({ actor, params, body }) =>
      replies.updateReply(actor, params.id, body),
    ),
    defineRoute(savedRepliesApi.deleteSavedReply, ({ actor, params }) =>
      replies.deleteReply(actor, params.id),
    ),
  ]
}
