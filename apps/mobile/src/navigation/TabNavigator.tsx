import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs'
import type { NavigatorScreenParams } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { LucideIcon } from 'lucide-react-native'
import BookOpen from 'lucide-react-native/icons/book-open'
import CircleUser from 'lucide-react-native/icons/circle-user'
import MapPinned from 'lucide-react-native/icons/map-pinned'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { JSX, PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ScreenBoundary } from '@/components/shell/ScreenBoundary'
import { playHaptic } from '@/lib/haptics'
import type { ScreenParams } from '@/lib/navigation'
import { AccountScreen } from '@/screens/account/AccountScreen'
import { DirectoryScreen } from '@/screens/directory/DirectoryScreen'
import { HomeScreen } from '@/screens/home/HomeScreen'
import { BrowseScreen } from '@/screens/listings/BrowseScreen'
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen'
import { LostFoundScreen } from '@/screens/reports/LostFoundScreen'
import { usePreferencesStore } from '@/store/preferences-store'
import { useColors } from '@/theme/theme'
import { spacing, typography } from '@/theme/tokens'
import { createLazyScreen } from './lazy-screen'

const TAB_BAR_HEIGHT = 60
const MIN_SIDEBAR_WINDOW_WIDTH = 900

type AdoptParamList = Pick<ScreenParams, 'Home' | 'Browse'>
type TabParamList = Pick<ScreenParams, 'LostFound' | 'Directory' | 'Learn' | 'Account'> & {
  Adopt: NavigatorScreenParams<AdoptParamList>
}

declare module '@/lib/navigation' {
  interface ScreenParams {
    Tabs: NavigatorScreenParams<TabParamList>
  }
}

const Tabs = createBottomTabNavigator<TabParamList>()
const AdoptStack = createNativeStackNavigator<AdoptParamList>()

// Unlike the other tab roots this one is deferred, because it holds the first-aid texts.
const LearnScreen = createLazyScreen(
  async () => (await import('@/screens/learn/learn-screens')).LearnTabScreen,
)

function renderScreenLayout({ children }: PropsWithChildren): JSX.Element {
  return <ScreenBoundary>{children}</ScreenBoundary>
}

function buildTabOptions(label: string, TabIcon: LucideIcon): BottomTabNavigationOptions {
  return {
    tabBarLabel: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ color }) => <TabIcon color={color} size={24} />,
  }
}

function AdoptNavigator(): JSX.Element {
  return (
    <AdoptStack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <AdoptStack.Screen name="Home" component={HomeScreen} />
      <AdoptStack.Screen name="Browse" component={BrowseScreen} />
    </AdoptStack.Navigator>
  )
}

export function TabNavigator(): JSX.Element {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const hasSidebar = useWindowDimensions().width >= MIN_SIDEBAR_WINDOW_WIDTH
  const isOnboarded = usePreferencesStore(({ location }) => location.source !== 'default')

  // Onboarding replaces only the tabs, so a shared link opens its screen on a first launch too.
  if (!isOnboarded) return <OnboardingScreen />

  const barOptions: BottomTabNavigationOptions = hasSidebar
    ? {
        tabBarPosition: 'left',
        tabBarActiveBackgroundColor: colors.actionTint,
        tabBarStyle: styles.sidebar,
        tabBarLabelStyle: typography.strong,
      }
    : {
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
      }

  return (
    <Tabs.Navigator
      screenLayout={renderScreenLayout}
      screenListeners={{ tabPress: () => playHaptic('light') }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.secondary,
        ...barOptions,
      }}
    >
      <Tabs.Screen
        name="Adopt"
        component={AdoptNavigator}
        options={buildTabOptions(t('common.tabs.adopt'), PawPrint)}
      />
      <Tabs.Screen
        name="LostFound"
        component={LostFoundScreen}
        options={buildTabOptions(t('common.tabs.lostFound'), MapPinned)}
      />
      <Tabs.Screen
        name="Directory"
        component={DirectoryScreen}
        options={buildTabOptions(t('common.tabs.directory'), Stethoscope)}
      />
      <Tabs.Screen
        name="Learn"
        component={LearnScreen}
        options={buildTabOptions(t('common.tabs.learn'), BookOpen)}
      />
      <Tabs.Screen
        name="Account"
        component={AccountScreen}
        options={buildTabOptions(t('common.tabs.account'), CircleUser)}
      />
    </Tabs.Navigator>
  )
}

const styles = StyleSheet.create({
  sidebar: { minWidth: 220 },
  bar: { paddingTop: 2 },
  // The longest label needs the item's padding on a 320-point screen.
  label: { ...typography.tab, marginHorizontal: -spacing.md, maxWidth: 96 },
})
