import { z } from 'zod'
import { CHAT_LIMITS } from '../rules/chat'
import { publicUserSchema } from './account'
import { adopterCardSchema } from './adopter-card'
import { defineEndpoint } from './endpoint'
import {
  createQueryNumberSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  queryBooleanSchema,
  timestampSchema,
} from './fields'
import { photoReferenceSchema, photoSchema } from './photos'

const MAX_SEQUENCE = 2 ** 31 - 1

export const messageTextSchema = createTextSchema(1, CHAT_LIMITS.maxMessageLength)

const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  sequence: z.int().describe('Counts from 1 within the conversation, with no gaps'),
  senderId: idSchema,
  text: z.string().nullable(),
  photoId: idSchema.nullable(),
  photo: photoSchema.nullable(),
  createdAt: timestampSchema,
})
export type Message = z.output<typeof messageSchema>

const subjectReferenceSchema = z.object({
  subjectType: z.enum(['listing', 'report']),
  subjectId: idSchema,
})
export type SubjectReference = z.output<typeof subjectReferenceSchema>

const subjectSummarySchema = z.object({
  status: z
    .enum(['available', 'reserved', 'adopted', 'lost', 'found', 'reunited', 'unavailable'])
    .describe('An open report has its kind; anything no longer public is unavailable'),
  name: z.string().describe('Empty for an unnamed or hidden pet'),
  cover: photoReferenceSchema.nullable(),
})
export type SubjectSummary = z.output<typeof subjectSummarySchema>

const conversationSchema = subjectReferenceSchema.extend({
  id: idSchema,
  participantIds: z.array(idSchema),
  subject: subjectSummarySchema,
  peer: publicUserSchema.describe('The other participant'),
  isOwner: z.boolean().describe('The caller owns the listing or report'),
  lastMessageAt: timestampSchema,
  lastText: z.string().nullable().describe('The start of the last message; null for a photo'),
  isLastFromPeer: z.boolean(),
  unreadCount: z.int(),
  needsReply: z.boolean(),
})
export type Conversation = z.output<typeof conversationSchema>

const restrictionSchema = z
  .enum(['blocked', 'unavailable', 'closed'])
  .nullable()
  .describe('Why the caller cannot write; `blocked` is shown only to the user who blocked')
export type Restriction = z.output<typeof restrictionSchema>

const conversationDetailSchema = conversationSchema.extend({
  restriction: restrictionSchema,
  adopterCard: adopterCardSchema.nullable().describe("The enquirer's card, for a listing"),
})
export type ConversationDetail = z.output<typeof conversationDetailSchema>

const enquirySchema = conversationDetailSchema
  .pick({
    subjectType: true,
    subjectId: true,
    subject: true,
    peer: true,
    isOwner: true,
    needsReply: true,
    restriction: true,
    adopterCard: true,
  })
  .extend({ id: idSchema.nullable().describe('Null until the first message is sent') })

/** A conversation that may not have begun yet. */
export type Enquiry = z.output<typeof enquirySchema>

const conversationGroupSchema = subjectReferenceSchema.extend({
  id: idSchema.describe('Equal to subjectId'),
  subject: subjectSummarySchema,
  conversationCount: z.int(),
  needsReplyCount: z.int(),
  unreadCount: z.int(),
  lastMessageAt: timestampSchema,
})
export type ConversationGroup = z.output<typeof conversationGroupSchema>

const inboxQuerySchema = pageQuerySchema.extend({
  subjectId: idSchema.optional(),
  needsReply: queryBooleanSchema.optional().describe('True omits everything that needs no reply'),
})
export type InboxQuery = z.output<typeof inboxQuerySchema>

const messagesQuerySchema = pageQuerySchema.extend({
  after: createQueryNumberSchema(0, MAX_SEQUENCE).int().default(0),
})
export type MessagesQuery = z.output<typeof messagesQuerySchema>

const newConversationSchema = subjectReferenceSchema.extend({
  id: idSchema.optional().describe('The id of the message, and of the conversation if it is new'),
  text: messageTextSchema,
})
export type NewConversation = z.output<typeof newConversationSchema>

export const conversationsApi = {
  startConversation: defineEndpoint({
    method: 'post',
    path: '/conversations',
    summary: "Send an enquiry; a further one joins the caller's conversation on that subject",
    access: 'member',
    body: newConversationSchema,
    data: conversationDetailSchema,
    status: 201,
    rateLimit: { requestCount: 40, windowSeconds: 3600 },
  }),
  getEnquiry: defineEndpoint({
    method: 'get',
    path: '/enquiries/:subjectType/:subjectId',
    summary: "Get the recipient of an enquiry, and the caller's conversation id if there is one",
    access: 'member',
    params: subjectReferenceSchema,
    data: enquirySchema,
  }),
  listConversations: defineEndpoint({
    method: 'get',
    path: '/conversations',
    summary: 'List conversations by latest message, except those with blocked users',
    access: 'member',
    query: inboxQuerySchema,
    page: conversationSchema,
  }),
  listConversationGroups: defineEndpoint({
    method: 'get',
    path: '/conversation-groups',
    summary: 'List the inbox grouped by listing or report',
    access: 'member',
    query: inboxQuerySchema.omit({ subjectId: true }),
    page: conversationGroupSchema,
  }),
  countUnreadMessages: defineEndpoint({
    method: 'get',
    path: '/me/messages/unread',
    summary: 'Count unread messages',
    access: 'member',
    data: z.object({ count: z.int() }),
  }),
  getConversation: defineEndpoint({
    method: 'get',
    path: '/conversations/:id',
    summary: 'Get a conversation in which the caller takes part',
    access: 'member',
    params: idParamsSchema,
    data: conversationDetailSchema,
  }),
  listMessages: defineEndpoint({
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'List the messages with a sequence number above `after`, newest first',
    access: 'member',
    params: idParamsSchema,
    query: messagesQuerySchema,
    page: messageSchema,
  }),
  markConversationRead: defineEndpoint({
    method: 'post',
    path: '/conversations/:id/read',
    summary: 'Mark the messages up to a sequence number as read',
    access: 'member',
    params: idParamsSchema,
    body: z.object({ sequence: z.int32().min(0) }),
  }),
  dismissNeedsReply: defineEndpoint({
    method: 'delete',
    path: '/conversations/:id/needs-reply',
    summary: 'Clear needsReply until the next message arrives',
    access: 'member',
    params: idParamsSchema,
  }),
}
