import type { MessageService } from '../services/message-service'
import { defineSocketRoute, type SocketRoute } from './socket-route'

export function createChatSocketRoutes(messages: MessageService): SocketRoute[] {
  return [
    defineSocketRoute('message.send', (actor, event) => messages.sendMessage(actor, event)),
    defineSocketRoute('ping', () => ({ type: 'pong' }), { allowsPendingDeletion: true }),
  ]
}
