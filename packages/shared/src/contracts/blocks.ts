import { z } from 'zod'
import { publicUserSchema } from './account'
import { defineEndpoint } from './endpoint'
import { idSchema, pageQuerySchema } from './fields'

const blockTargetSchema = z.object({ userId: idSchema })

export const blocksApi = {
  listBlockedUsers: defineEndpoint({
    method: 'get',
    path: '/me/blocks',
    summary: 'List blocked users, most recently blocked first',
    access: 'member',
    query: pageQuerySchema,
    page: publicUserSchema,
  }),
  blockUser: defineEndpoint({
    method: 'post',
    path: '/me/blocks',
    summary: 'Stop all messages to and from a user',
    access: 'member',
    body: blockTargetSchema,
    status: 201,
    rateLimit: { requestCount: 100, windowSeconds: 3600 },
  }),
  unblockUser: defineEndpoint({
    method: 'delete',
    path: '/me/blocks/:userId',
    summary: 'Unblock a user',
    access: 'member',
    params: blockTargetSchema,
  }),
}
