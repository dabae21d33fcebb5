import { ApiClient } from '@pulang/dev-backend/api-client'
import { adopterCardApi } from '@pulang/shared/contracts/adopter-card'
import { blocksApi } from '@pulang/shared/contracts/blocks'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { savedRepliesApi } from '@pulang/shared/contracts/saved-replies'
import { ENQUIRY_TEXT } from '../../builders/chat'
import { defineIsolatedRow, defineRow, toIdRequest } from '../row'

const REPLY = { text: 'Yes, come and visit.' }

function createSavedReply(owner: ApiClient) {
  return owner.call(savedRepliesApi.createSavedReply, { body: REPLY })
}

// Statuses: visitor, stranger, owner, moderator, admin.
export const CHAT_ROWS = [
  defineRow('SOCKET ping', [401, 200, 200, 200, 200]),
  defineRow('SOCKET message.send', [401, 404, 200, 404, 404], ({ conversation }) => ({
    body: { conversationId: conversation.id, ...REPLY },
  })),
  defineRow('SOCKET message.send', [401, 404, 200, 404, 404], ({ conversation, photo }) => ({
    body: { conversationId: conversation.id, photoId: photo.id },
  })),

  defineRow(conversationsApi.getEnquiry, [401, 200, 403, 200, 200], ({ report }) => ({
    params: { subjectType: 'report', subjectId: report.id },
  })),
  defineRow(conversationsApi.getEnquiry, [401, 404, 403, 404, 404], ({ draft }) => ({
    params: { subjectType: 'listing', subjectId: draft.id },
  })),
  defineRow(conversationsApi.startConversation, [401, 201, 403, 201, 201], ({ listing }) => ({
    body: { subjectType: 'listing', subjectId: listing.id, text: ENQUIRY_TEXT },
  })),
  defineRow(conversationsApi.listConversations, [401, 200, 200, 200, 200]),
  defineRow(conversationsApi.listConversationGroups, [401, 200, 200, 200, 200]),
  defineRow(conversationsApi.countUnreadMessages, [401, 200, 200, 200, 200]),
  defineRow(conversationsApi.getConversation, [401, 404, 200, 404, 404], ({ conversation }) =>
    toIdRequest(conversation),
  ),
  defineRow(conversationsApi.listMessages, [401, 404, 200, 404, 404], ({ conversation }) =>
    toIdRequest(conversation),
  ),
  defineRow(conversationsApi.markConversationRead, [401, 404, 200, 404, 404], ({ conversation }) =>
    toIdRequest(conversation, { sequence: 1 }),
  ),
  defineRow(conversationsApi.dismissNeedsReply, [401, 404, 200, 404, 404], ({ conversation }) =>
    toIdRequest(conversation),
  ),

  defineRow(blocksApi.listBlockedUsers, [401, 200, 200, 200, 200]),
  defineIsolatedRow(blocksApi.blockUser, [401, 201, 201, 201, 201], ({ enquirer }) => ({
    body: { userId: enquirer.id },
  })),
  defineRow(blocksApi.unblockUser, [401, 200, 200, 200, 200], ({ enquirer }) => ({
    params: { userId: enquirer.id },
  })),

  defineRow(savedRepliesApi.listSavedReplies, [401, 200, 200, 200, 200]),
  defineRow(savedRepliesApi.createSavedReply, [401, 201, 201, 201, 201], () => ({ body: REPLY })),
  defineIsolatedRow(
    savedRepliesApi.updateSavedReply,
    [401, 404, 200, 404, 404],
    async ({ owner }) => toIdRequest(await createSavedReply(owner), { text: 'Sorry, reserved.' }),
  ),
  // Matches only the caller's own replies, so another user's id succeeds with no effect.
  defineRow(savedRepliesApi.deleteSavedReply, [401, 200, 200, 200, 200], async ({ owner }) =>
    toIdRequest(await createSavedReply(owner)),
  ),

  defineRow(adopterCardApi.getAdopterCard, [401, 200, 200, 200, 200]),
  defineRow(adopterCardApi.saveAdopterCard, [401, 200, 200, 200, 200], () => ({
    body: { home: 'landed', otherPets: ['cat'], experience: 'some', willNeuter: true },
  })),
  defineRow(adopterCardApi.deleteAdopterCard, [401, 200, 200, 200, 200]),
]
