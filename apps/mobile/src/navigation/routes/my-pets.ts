import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    MyPets: undefined
  }
}

export const myPetRoutes: RouteDefinitions = {}
