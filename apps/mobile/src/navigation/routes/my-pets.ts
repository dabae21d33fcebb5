import type { OwnListingGroup } from '@pulang/shared/rules/listing-lifecycle'
import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    MyPets: { status?: OwnListingGroup } | undefined
  }
}

export const myPetRoutes: RouteDefinitions = {
  MyPets: {
    component: createLazyScreen(
      async () => (await import('@/screens/my-pets/MyPetsScreen')).MyPetsScreen,
    ),
    path: 'my-pets',
    requiredRole: 'member',
  },
}
