import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    PetEditor: { id?: string } | undefined
  }
}

export const editorRoutes: RouteDefinitions = {}
