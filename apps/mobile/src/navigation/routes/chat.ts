import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Inbox: { subjectId?: string } | undefined
    Chat: { id: string }
  }
}

export const chatRoutes: RouteDefinitions = {}
