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

void preventAutoHideAsync()

export function App(gateways: Gateways): JSX.Element | null {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    // The popup is about to close, and must not write to the storage that its opener is using.
    if (!isReturningPopup) void restoreAppState().then(() => setIsRestored(true))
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
