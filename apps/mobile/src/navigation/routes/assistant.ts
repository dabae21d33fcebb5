import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    CutenessMeter: undefined
    Showcases: undefined
  }
}

export const assistantRoutes: RouteDefinitions = {}
