import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Directory: undefined
    Manage: undefined
    ImportListings: undefined
  }
}

export const directoryRoutes: RouteDefinitions = {}
