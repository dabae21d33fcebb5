import { QueryClientProvider } from '@tanstack/react-query'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type JSX } from 'react'
import { useColorScheme } from 'react-native'
import { ThemeProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { GatewayContext, type Gateways } from './gateways/gateways'
import { RootNavigator } from './navigation/RootNavigator'
import { isReturningPopup } from './services/browser-return'
import { queryClient } from './services/query-client'
import { restoreAppState } from './services/startup'
import { darkTheme, lightTheme } from './theme/theme'

const POPUP_CLOSE_TIMEOUT_MS = 3000

void preventAutoHideAsync()

export function App(gateways: Gateways): JSX.Element | null {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    const startApp = (): void => void restoreAppState().then(() => setIsRestored(true))
    if (!isReturningPopup) return startApp()

    // The popup must not write to the storage that its opener is using. The opener closes it at
    // once, unless it was itself closed or reloaded; then the app continues in the popup.
    const timer = setTimeout(startApp, POPUP_CLOSE_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isRestored) return null
  return (
    <GatewayContext value={gateways}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <ThemeProvider theme={theme}>
            <StatusBar style="auto" />
            <RootNavigator theme={theme.navigation} />
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </GatewayContext>
  )
}
