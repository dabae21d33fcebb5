import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Inbox: undefined
  }
}

export const chatRoutes: RouteDefinitions = {}
