import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    ModerationQueue: undefined
    Privacy: undefined
    DeleteAccount: undefined
  }
}

export const trustRoutes: RouteDefinitions = {}
