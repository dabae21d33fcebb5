import { randomUUID } from 'node:crypto'
import type { Message } from '@pulang/shared/contracts/conversations'
import type { ClientEventFields } from '@pulang/shared/contracts/socket'
import { buildChatPath } from '@pulang/shared/rules/chat'
import type { Locale } from '@pulang/shared/rules/locale'
import { lockConversation, type SendingRow } from '../db/conversations'
import type { Transaction } from '../db/database'
import {
  appendMessage,
  findSentMessage,
  MESSAGE_PHOTO_SUBJECT,
  type MessageRow,
  type NewMessage,
} from '../db/messages'
import { markCollapsedNotificationRead } from '../db/notifications'
import { translateChat } from '../i18n/chat'
import { ApiError, requireFound } from '../lib/api-error'
import type { Actor, Context } from './context'
import { toMessage } from './conversation-views'
import type { InboxService } from './inbox-service'
import type { NotificationService } from './notification-service'
import type { PhotoService } from './photo-service'

function renderNotification(
  locale: Locale,
  { subjectType, subjectName: pet, senderName: sender }: SendingRow,
  { sequence, text }: Pick<Message, 'sequence' | 'text'>,
): { title: string; body: string } {
  const title =
    sequence === 1
      ? translateChat(locale, `${subjectType}Enquiry`, { sender, pet })
      : [sender, pet].filter(Boolean).join(' · ')
  return { title, body: text ?? translateChat(locale, 'photo') }
}

export class MessageService {
  constructor(
    private readonly context: Context,
    private readonly inbox: InboxService,
    private readonly photos: PhotoService,
    private readonly notifications: NotificationService,
  ) {}

  sendMessage(
    actor: Actor,
    { id = randomUUID(), ...content }: ClientEventFields<'message.send'>,
  ): Promise<void> {
    return this.context.database.runTransaction((transaction) =>
      this.deliverMessage(transaction, { ...content, id, senderId: actor.id }),
    )
  }

  /** Stores the message and its push in `transaction`; socket events follow the commit. */
  async deliverMessage(transaction: Transaction, message: NewMessage): Promise<void> {
    const { senderId, conversationId } = message
    const conversation = requireFound(await lockConversation(transaction, senderId, conversationId))
    const { recipientId, restriction } = conversation
    const row = restriction ? undefined : await this.storeMessage(transaction, message)

    if (!row) {
      // A retry is acknowledged again, even if a block followed the first attempt.
      const earlierRow = await findSentMessage(transaction, message)
      if (!earlierRow) throw new ApiError(restriction ? 'RECIPIENT_UNAVAILABLE' : 'ID_CONFLICT')
      return transaction.runAfterCommit(() => {
        this.publishMessage(senderId, earlierRow)
        // The first attempt was not broadcast if its connection failed during the commit.
        if (!restriction)
          this.context.eventBus.publish('userEvent', recipientId, { type: 'sync.required' })
      })
    }

    transaction.runAfterCommit(() => {
      this.publishMessage(senderId, row)
      this.publishMessage(recipientId, row)
      this.inbox.publishUnreadCount(recipientId)
    })
    const path = buildChatPath(conversationId)
    // Replying marks the conversation as read.
    if (conversation.hasUnread) {
      await markCollapsedNotificationRead(transaction, senderId, path)
      transaction.runAfterCommit(() => this.inbox.publishUnreadCount(senderId))
    }
    await this.notifications.notifyUsers(transaction, {
      userIds: [recipientId],
      sourceUserId: senderId,
      category: 'messages',
      path,
      collapseKey: path,
      // Enquiries are few, but the messages that follow can be hundreds a second.
      isPushBatched: row.sequence > 1,
      renderText: (locale) => renderNotification(locale, conversation, row),
    })
  }

  private async storeMessage(
    transaction: Transaction,
    message: NewMessage,
  ): Promise<MessageRow | undefined> {
    if (message.photoId) {
      // Attaching again would replace the photo of the message that has this id.
      if (await findSentMessage(transaction, message)) return undefined
      await this.photos.attachPhotos(transaction, {
        ownerId: message.senderId,
        subject: { type: MESSAGE_PHOTO_SUBJECT, id: message.id },
        photoIds: [message.photoId],
        visibility: 'private',
      })
    }
    return appendMessage(transaction, message, this.context.clock.now())
  }

  private publishMessage(userId: string, row: MessageRow): void {
    const { eventBus, settings } = this.context
    const message = toMessage(row, settings.PUBLIC_URL)
    eventBus.publish('userEvent', userId, { type: 'message.new', message })
  }
}
