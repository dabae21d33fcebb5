import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Directory: undefined
    PlaceDetail: { id: string }
    NearestVet: undefined
    Manage: undefined
    ManagePlaces: undefined
    PlaceEditor: { id?: string } | undefined
    ManageRoles: undefined
    ImportListings: undefined
    ImportPhotos: undefined
  }
}

export const directoryRoutes: RouteDefinitions = {
  PlaceDetail: {
    component: createLazyScreen(
      async () => (await import('@/screens/directory/PlaceDetailScreen')).PlaceDetailScreen,
    ),
    path: 'places/:id',
  },
  NearestVet: {
    component: createLazyScreen(
      async () => (await import('@/screens/directory/NearestVetScreen')).NearestVetScreen,
    ),
    path: 'nearest-vet',
  },
  Manage: {
    component: createLazyScreen(
      async () => (await import('@/screens/manage/ManageScreen')).ManageScreen,
    ),
    path: 'manage',
    requiredRole: 'admin',
  },
  ManagePlaces: {
    component: createLazyScreen(
      async () => (await import('@/screens/manage/ManagePlacesScreen')).ManagePlacesScreen,
    ),
    path: 'manage/places',
    requiredRole: 'admin',
  },
  PlaceEditor: {
    component: createLazyScreen(
      async () => (await import('@/screens/manage/PlaceEditorScreen')).PlaceEditorScreen,
    ),
    path: 'manage/places/edit/:id?',
    requiredRole: 'admin',
  },
  ManageRoles: {
    component: createLazyScreen(
      async () => (await import('@/screens/manage/ManageRolesScreen')).ManageRolesScreen,
    ),
    path: 'manage/roles',
    requiredRole: 'admin',
  },
  ImportListings: {
    component: createLazyScreen(
      async () => (await import('@/screens/imports/ImportListingsScreen')).ImportListingsScreen,
    ),
    path: 'import',
    requiredRole: 'member',
  },
  ImportPhotos: {
    component: createLazyScreen(
      async () => (await import('@/screens/imports/ImportPhotosScreen')).ImportPhotosScreen,
    ),
    path: 'import/photos',
    requiredRole: 'member',
  },
}
