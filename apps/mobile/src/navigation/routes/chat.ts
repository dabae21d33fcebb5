import type { SubjectReference } from '@pulang/shared/contracts/conversations'
import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Inbox: { subjectId?: string } | undefined
    Chat: { id: string }
    /** `id` is that of the listing or report. */
    Enquiry: { subjectType: SubjectReference['subjectType']; id: string }
    SavedReplies: undefined
    SavedReplyEditor: { id?: string } | undefined
    AdopterCard: undefined
    BlockedUsers: undefined
    Notifications: undefined
  }
}

export const chatRoutes: RouteDefinitions = {
  Inbox: {
    component: createLazyScreen(
      async () => (await import('@/screens/chat/InboxScreen')).InboxScreen,
    ),
    path: 'inbox',
    requiredRole: 'member',
  },
  Chat: {
    component: createLazyScreen(async () => (await import('@/screens/chat/ChatScreen')).ChatScreen),
    path: 'chats/:id',
    requiredRole: 'member',
  },
  Enquiry: {
    component: createLazyScreen(
      async () => (await import('@/screens/chat/EnquiryScreen')).EnquiryScreen,
    ),
    path: 'enquire/:subjectType/:id',
    requiredRole: 'member',
  },
  SavedReplies: {
    component: createLazyScreen(
      async () => (await import('@/screens/chat/SavedRepliesScreen')).SavedRepliesScreen,
    ),
    path: 'inbox/replies',
    requiredRole: 'member',
  },
  SavedReplyEditor: {
    component: createLazyScreen(
      async () => (await import('@/screens/chat/SavedReplyEditorScreen')).SavedReplyEditorScreen,
    ),
    path: 'inbox/replies/edit',
    requiredRole: 'member',
  },
  AdopterCard: {
    component: createLazyScreen(
      async () => (await import('@/screens/chat/AdopterCardScreen')).AdopterCardScreen,
    ),
    path: 'account/adopter-card',
    requiredRole: 'member',
  },
  BlockedUsers: {
    component: createLazyScreen(
      async () => (await import('@/screens/chat/BlockedUsersScreen')).BlockedUsersScreen,
    ),
    path: 'account/blocked',
    requiredRole: 'member',
  },
  Notifications: {
    component: createLazyScreen(
      async () => (await import('@/screens/notifications/NotificationsScreen')).NotificationsScreen,
    ),
    path: 'notifications',
    requiredRole: 'member',
  },
}
