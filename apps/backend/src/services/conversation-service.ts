import { randomUUID } from 'node:crypto'
import type {
  ConversationDetail,
  Enquiry,
  Message,
  MessagesQuery,
  NewConversation,
  SubjectReference,
} from '@pulang/shared/contracts/conversations'
import type { Page } from '@pulang/shared/contracts/endpoint'
import { z } from 'zod'
import { findAdopterCard } from '../db/adopter-cards'
import { findRestriction } from '../db/blocks'
import { findEnquiry, type EnquiryRow } from '../db/conversation-subjects'
import { insertConversation } from '../db/conversations'
import type { Queryable, Transaction } from '../db/database'
import { findConversation } from '../db/inbox'
import { listMessages } from '../db/messages'
import { ApiError, requireFound } from '../lib/api-error'
import { loadPage, mapPage } from '../lib/pagination'
import type { Actor, Context } from './context'
import { toConversation, toMessage, toSubjectFields } from './conversation-views'
import type { MessageService } from './message-service'

const sequenceCursorSchema = z.int32()

function isResolved({ subjectStatus }: EnquiryRow): boolean {
  return subjectStatus === 'adopted' || subjectStatus === 'reunited'
}

/** A subject that is not public exists only for those who already have a conversation on it. */
async function requireEnquiry(
  database: Queryable,
  actor: Actor,
  reference: SubjectReference,
): Promise<EnquiryRow> {
  const row = requireFound(await findEnquiry(database, actor.id, reference))
  if (row.peer.id === actor.id) throw new ApiError('SELF_ENQUIRY')
  const isPublic = toSubjectFields(row).subject.status !== 'unavailable'
  if (!isPublic && !row.conversationId) throw new ApiError('NOT_FOUND')
  return row
}

export class ConversationService {
  constructor(
    private readonly context: Context,
    private readonly messages: MessageService,
  ) {}

  async getEnquiry(actor: Actor, reference: SubjectReference): Promise<Enquiry> {
    const row = await requireEnquiry(this.context.database, actor, reference)
    const { conversationId: id, peer } = row
    const enquiry = { ...toSubjectFields(row), id, peer, isOwner: false, needsReply: false }
    const { restriction, adopterCard } = await this.loadParticipantDetails(actor, enquiry)
    return { ...enquiry, adopterCard, restriction: !id && isResolved(row) ? 'closed' : restriction }
  }

  async startConversation(
    actor: Actor,
    { id = randomUUID(), text, ...reference }: NewConversation,
  ): Promise<ConversationDetail> {
    const startedId = await this.context.database.runTransaction(async (transaction) => {
      const conversationId = await this.findOrInsertConversation(transaction, actor, reference, id)
      const message = { id, conversationId, senderId: actor.id, text }
      await this.messages.deliverMessage(transaction, message)
      return conversationId
    })
    return this.getConversation(actor, startedId)
  }

  async getConversation(actor: Actor, conversationId: string): Promise<ConversationDetail> {
    const row = await findConversation(this.context.database, actor.id, conversationId)
    const conversation = toConversation(requireFound(row), actor.id)
    return { ...conversation, ...(await this.loadParticipantDetails(actor, conversation)) }
  }

  async listMessages(
    actor: Actor,
    conversationId: string,
    query: MessagesQuery,
  ): Promise<Page<Message>> {
    const { database, settings } = this.context
    requireFound(await findConversation(database, actor.id, conversationId))
    const page = await loadPage(query, {
      cursorSchema: sequenceCursorSchema,
      listRows: (range) => listMessages(database, { conversationId, after: query.after }, range),
      getCursor: (row) => row.sequence,
    })
    return mapPage(page, (row) => toMessage(row, settings.PUBLIC_URL))
  }

  private async findOrInsertConversation(
    transaction: Transaction,
    actor: Actor,
    reference: SubjectReference,
    newId: string,
  ): Promise<string> {
    const row = await requireEnquiry(transaction, actor, reference)
    if (row.conversationId) return row.conversationId
    if (isResolved(row)) throw new ApiError('ENQUIRIES_CLOSED')

    const conversation = { ...reference, id: newId, ownerId: row.peer.id, enquirerId: actor.id }
    await insertConversation(transaction, conversation, this.context.clock.now())
    // A concurrent enquiry from the same user may have inserted first.
    const { conversationId } = await requireEnquiry(transaction, actor, reference)
    if (!conversationId) throw new ApiError('ID_CONFLICT')
    return conversationId
  }

  private async loadParticipantDetails(
    actor: Actor,
    { subjectType, peer, isOwner }: Pick<Enquiry, 'subjectType' | 'peer' | 'isOwner'>,
  ): Promise<Pick<Enquiry, 'restriction' | 'adopterCard'>> {
    const { database } = this.context
    const enquirerId = isOwner ? peer.id : actor.id
    const [restriction, adopterCard = null] = await Promise.all([
      findRestriction(database, actor.id, peer.id),
      subjectType === 'listing' ? findAdopterCard(database, enquirerId) : null,
    ])
    // A lister's own block masks the enquirer's, so any restriction must withdraw the card.
    return { restriction, adopterCard: restriction ? null : adopterCard }
  }
}
