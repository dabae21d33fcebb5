import { NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useState, type JSX } from 'react'
import { OverlayHost } from '@/components/shell/OverlayHost'
import { ScreenBoundary } from '@/components/shell/ScreenBoundary'
import type { StackParamList } from '@/lib/navigation'
import { BackgroundTasks } from '@/providers/BackgroundTasks'
import { useSessionStore } from '@/store/session-store'
import { createLinkingOptions } from './linking'
import { STACK_ROUTES } from './stack-routes'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator<StackParamList>()

// Opening the same screen for another record pushes it, instead of replacing the current one.
function getRecordId({ params }: { params?: object }): string | undefined {
  return params && 'id' in params ? String(params.id) : undefined
}

export function RootNavigator({ theme }: { readonly theme: Theme }): JSX.Element {
  const [linking] = useState(createLinkingOptions)
  const endedSessionCount = useSessionStore((session) => session.endedCount)
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: (options) => options?.title ?? 'Pulang' }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(([name, { component, requiredRole }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getRecordId}
            layout={({ children }) => (
              <ScreenBoundary
                // Remounts the screen, so that one account's input is not shown to the next user.
                key={name === 'SignIn' ? name : endedSessionCount}
                requiredRole={requiredRole}
              >
                {children}
              </ScreenBoundary>
            )}
          />
        ))}
      </Stack.Navigator>
      <BackgroundTasks />
      <OverlayHost />
    </NavigationContainer>
  )
}
