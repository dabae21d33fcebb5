import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    ModerationQueue: undefined
    ModerationCase: { id: string }
    AccountSearch: undefined
    AccountStanding: { id: string }
    AuditLog: undefined
    Privacy: undefined
    DeleteAccount: undefined
    PendingDeletion: undefined
  }
}

function loadModerationScreens(): Promise<
  typeof import('@/screens/moderation/moderation-screens')
> {
  return import('@/screens/moderation/moderation-screens')
}

function loadPrivacyScreens(): Promise<typeof import('@/screens/privacy/privacy-screens')> {
  return import('@/screens/privacy/privacy-screens')
}

export const trustRoutes: RouteDefinitions = {
  ModerationQueue: {
    component: createLazyScreen(async () => (await loadModerationScreens()).ModerationQueueScreen),
    path: 'moderation',
    requiredRole: 'moderator',
  },
  ModerationCase: {
    component: createLazyScreen(async () => (await loadModerationScreens()).ModerationCaseScreen),
    path: 'moderation/cases/:id',
    requiredRole: 'moderator',
  },
  AccountSearch: {
    component: createLazyScreen(async () => (await loadModerationScreens()).AccountSearchScreen),
    path: 'moderation/accounts',
    requiredRole: 'moderator',
  },
  AccountStanding: {
    component: createLazyScreen(async () => (await loadModerationScreens()).AccountStandingScreen),
    path: 'moderation/accounts/:id',
    requiredRole: 'moderator',
  },
  AuditLog: {
    component: createLazyScreen(async () => (await loadModerationScreens()).AuditLogScreen),
    path: 'moderation/audit-log',
    requiredRole: 'moderator',
  },
  Privacy: {
    component: createLazyScreen(async () => (await loadPrivacyScreens()).PrivacyScreen),
    path: 'account/privacy',
  },
  DeleteAccount: {
    component: createLazyScreen(async () => (await loadPrivacyScreens()).DeleteAccountScreen),
    path: 'account/delete',
    requiredRole: 'member',
  },
  PendingDeletion: {
    component: createLazyScreen(async () => (await loadPrivacyScreens()).PendingDeletionScreen),
    path: 'account/pending-deletion',
    requiredRole: 'member',
  },
}
