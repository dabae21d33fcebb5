import type { ListingFilters } from '@pulang/shared/contracts/listings'
import { FavouritesScreen } from '@/screens/listings/FavouritesScreen'
import { PetDetailScreen } from '@/screens/listings/PetDetailScreen'
import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Home: undefined
    Browse: (ListingFilters & { focus?: 'search' }) | undefined
    PetDetail: { id: string }
    Favourites: undefined
    Lister: { id: string }
    SavedSearches: undefined
  }
}

export const listingRoutes: RouteDefinitions = {
  PetDetail: { component: PetDetailScreen, path: 'pets/:id' },
  Favourites: { component: FavouritesScreen, path: 'favourites', requiredRole: 'member' },
  Lister: {
    component: createLazyScreen(
      async () => (await import('@/screens/listings/ListerScreen')).ListerScreen,
    ),
    path: 'listers/:id',
  },
  SavedSearches: {
    component: createLazyScreen(
      async () => (await import('@/screens/listings/SavedSearchesScreen')).SavedSearchesScreen,
    ),
    path: 'saved-searches',
    requiredRole: 'member',
  },
}
