import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    /** `petId` is a listing or showcase id; `photoId` selects a result of its history. */
    CutenessMeter: { petId?: string; photoId?: string } | undefined
    Showcases: undefined
    Showcase: { id: string }
    ShowcaseEditor: { id?: string } | undefined
    ShowcaseOffer: { listingId: string }
  }
}

export const assistantRoutes: RouteDefinitions = {
  CutenessMeter: {
    component: createLazyScreen(
      async () => (await import('@/screens/assistant/CutenessMeterScreen')).CutenessMeterScreen,
    ),
    path: 'cuteness',
    requiredRole: 'member',
  },
  Showcases: {
    component: createLazyScreen(
      async () => (await import('@/screens/showcases/ShowcasesScreen')).ShowcasesScreen,
    ),
    path: 'showcases',
    requiredRole: 'member',
  },
  Showcase: {
    component: createLazyScreen(
      async () => (await import('@/screens/showcases/ShowcaseScreen')).ShowcaseScreen,
    ),
    path: 'showcases/:id',
  },
  ShowcaseEditor: {
    component: createLazyScreen(
      async () => (await import('@/screens/showcases/ShowcaseEditorScreen')).ShowcaseEditorScreen,
    ),
    path: 'showcase-editor/:id?',
    requiredRole: 'member',
  },
  ShowcaseOffer: {
    component: createLazyScreen(
      async () => (await import('@/screens/showcases/ShowcaseOfferScreen')).ShowcaseOfferScreen,
    ),
    path: 'showcases/adopted/:listingId',
    requiredRole: 'member',
  },
}
