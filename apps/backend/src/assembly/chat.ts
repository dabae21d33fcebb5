import { defineScheduledJob } from '../jobs/job'
import { createChatSocketRoutes } from '../realtime/chat-socket-routes'
import { createAdopterCardRoutes } from '../routes/adopter-card-routes'
import { createBlockRoutes } from '../routes/block-routes'
import { createConversationRoutes } from '../routes/conversation-routes'
import { createSavedReplyRoutes } from '../routes/saved-reply-routes'
import { AdopterCardService } from '../services/adopter-card-service'
import { BlockService } from '../services/block-service'
import { ConversationService } from '../services/conversation-service'
import { InboxService } from '../services/inbox-service'
import { MessageService } from '../services/message-service'
import { SavedReplyService } from '../services/saved-reply-service'
import type { Core, Feature } from './feature'

export function assembleChat({ context, photos, notifications }: Core): Feature {
  const { pushQueue } = notifications
  const inbox = new InboxService(context)
  const messages = new MessageService(context, inbox, photos, notifications)
  return {
    routes: [
      ...createConversationRoutes(new ConversationService(context, messages), inbox),
      ...createBlockRoutes(new BlockService(context, inbox)),
      ...createSavedReplyRoutes(new SavedReplyService(context)),
      ...createAdopterCardRoutes(new AdopterCardService(context)),
    ],
    socketRoutes: createChatSocketRoutes(messages),
    jobs: [defineScheduledJob('flush_push_batch', '* * * * *', () => pushQueue.flushBatch())],
    stop: () => Promise.resolve(pushQueue.cancelFlush()),
  }
}
