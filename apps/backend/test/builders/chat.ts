import type { ApiClient } from '@pulang/dev-backend/api-client'
import { SocketClient } from '@pulang/dev-backend/socket-client'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import type { ClientEventFields } from '@pulang/shared/contracts/socket'
import { publishListing } from './listings'

export const ENQUIRY_TEXT = 'Is this pet still available?'

export function startConversation(
  enquirer: ApiClient,
  listing: { id: string },
  fields: { id?: string; text?: string } = {},
) {
  const body = { subjectType: 'listing', subjectId: listing.id, text: ENQUIRY_TEXT } as const
  return enquirer.call(conversationsApi.startConversation, { body: { ...body, ...fields } })
}

/** Publishes a listing of `owner`, and enquires about it. */
export async function createConversation(owner: ApiClient, enquirer: ApiClient) {
  return startConversation(enquirer, await publishListing(owner))
}

/** Sends one message over a socket of its own. */
export async function sendMessage(sender: ApiClient, fields: ClientEventFields<'message.send'>) {
  const socket = await SocketClient.connect(sender)
  return socket.sendMessage(fields).finally(() => socket.close())
}

export async function listMessages(client: ApiClient, id: string, query = {}) {
  return (await client.call(conversationsApi.listMessages, { params: { id }, query })).data
}

export async function listConversations(client: ApiClient, query = {}) {
  return (await client.call(conversationsApi.listConversations, { query })).data
}
