import { z } from 'zod'
import { CHAT_LIMITS } from '../rules/chat'
import { defineEndpoint } from './endpoint'
import { baseVersionSchema, createTextSchema, idParamsSchema, idSchema } from './fields'

export const savedReplyFieldsSchema = z.object({
  text: createTextSchema(1, CHAT_LIMITS.maxSavedReplyLength),
})

const savedReplySchema = savedReplyFieldsSchema.extend({ id: idSchema, version: z.int() })
export type SavedReply = z.output<typeof savedReplySchema>

export const savedRepliesApi = {
  listSavedReplies: defineEndpoint({
    method: 'get',
    path: '/me/saved-replies',
    summary: 'List saved replies, oldest first',
    access: 'member',
    data: z.array(savedReplySchema),
  }),
  createSavedReply: defineEndpoint({
    method: 'post',
    path: '/me/saved-replies',
    summary: 'Save a reply for reuse',
    access: 'member',
    body: savedReplyFieldsSchema.extend({ id: idSchema.optional() }),
    data: savedReplySchema,
    status: 201,
  }),
  updateSavedReply: defineEndpoint({
    method: 'patch',
    path: '/me/saved-replies/:id',
    summary: 'Change the text of a saved reply',
    access: 'member',
    params: idParamsSchema,
    body: savedReplyFieldsSchema.extend({ baseVersion: baseVersionSchema }),
    data: savedReplySchema,
  }),
  deleteSavedReply: defineEndpoint({
    method: 'delete',
    path: '/me/saved-replies/:id',
    summary: 'Delete a saved reply',
    access: 'member',
    params: idParamsSchema,
  }),
}
