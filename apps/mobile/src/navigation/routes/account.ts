import { NotificationSettingsScreen } from '@/screens/account/NotificationSettingsScreen'
import { ProfileScreen } from '@/screens/account/ProfileScreen'
import { SignInScreen } from '@/screens/account/SignInScreen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Account: undefined
    SignIn: undefined
    Profile: undefined
    NotificationSettings: undefined
  }
}

export const accountRoutes: RouteDefinitions = {
  SignIn: { component: SignInScreen, path: 'sign-in' },
  Profile: { component: ProfileScreen, path: 'account/profile', requiredRole: 'member' },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    path: 'account/notifications',
    requiredRole: 'member',
  },
}
