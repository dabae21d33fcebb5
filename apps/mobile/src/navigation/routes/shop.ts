import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Shop: undefined
    ManageProducts: undefined
    ManageOrders: undefined
  }
}

export const shopRoutes: RouteDefinitions = {}
