import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Learn: undefined
    Stickers: undefined
    ManageGuides: undefined
    ManageNews: undefined
  }
}

export const learnRoutes: RouteDefinitions = {}
