import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    LostFound: undefined
    MyReports: undefined
  }
}

export const reportRoutes: RouteDefinitions = {}
