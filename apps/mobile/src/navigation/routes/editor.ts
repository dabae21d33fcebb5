import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    /** Edits `id`, or starts a new listing that is empty or a copy of `copyOf`. */
    PetEditor: { id?: string; copyOf?: string } | undefined
    Unsent: undefined
  }
}

export const editorRoutes: RouteDefinitions = {
  PetEditor: {
    component: createLazyScreen(
      async () => (await import('@/screens/editor/PetEditorScreen')).PetEditorScreen,
    ),
    path: 'pet-editor/:id?',
  },
  Unsent: {
    component: createLazyScreen(
      async () => (await import('@/screens/editor/UnsentScreen')).UnsentScreen,
    ),
    path: 'unsent',
  },
}
