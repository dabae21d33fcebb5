import { addAbortListener } from 'node:events'
import type { ApiClient } from '@pulang/dev-backend/api-client'
import { SocketClient } from '@pulang/dev-backend/socket-client'
import { conversationsApi, type Message } from '@pulang/shared/contracts/conversations'
import type { Failover } from './failover'

/** Follows a conversation as the app does. It fetches only on connecting and on `sync.required`. */
export class ChatReader {
  private readonly messagesBySequence = new Map<number, Message>()

  constructor(
    private readonly user: ApiClient,
    private readonly conversationId: string,
    private readonly sendWithFailover: Failover,
  ) {}

  listMessageIds() {
    return [...this.messagesBySequence.values()]
      .sort((left, right) => left.sequence - right.sequence)
      .map((message) => message.id)
  }

  async followConversation(signal: AbortSignal) {
    while (!signal.aborted) {
      const socket = await this.sendWithFailover(this.user, (client) =>
        SocketClient.connect(client),
      )
      addAbortListener(signal, () => socket.close())
      socket.on('event', (event) => {
        if (event.type === 'message.new') this.storeMessage(event.message)
        if (event.type === 'sync.required') this.fetchMissedMessages().catch(() => socket.close())
      })
      await this.fetchMissedMessages()
      await socket.closed
    }
  }

  private storeMessage(message: Message) {
    this.messagesBySequence.set(message.sequence, message)
  }

  private async fetchMissedMessages() {
    let after = 0
    while (this.messagesBySequence.has(after + 1)) after += 1
    let cursor: string | undefined
    do {
      const input = { params: { id: this.conversationId }, query: { after, cursor } }
      const page = await this.sendWithFailover(this.user, (client) =>
        client.call(conversationsApi.listMessages, input),
      )
      for (const message of page.data) this.storeMessage(message)
      cursor = page.nextCursor ?? undefined
    } while (cursor)
  }
}
