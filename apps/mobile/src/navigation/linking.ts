import { getStateFromPath, type LinkingOptions } from '@react-navigation/native'
import { createURL, getLinkingURL } from 'expo-linking'
import type { StackParamList } from '@/lib/navigation'
import { getServerUrl } from '@/lib/server-url'
import { BROWSER_RETURN_PATH } from '@/services/browser-return'
import { STACK_ROUTES } from './stack-routes'

const PAYMENT_RETURN_PATTERN = new RegExp(`${BROWSER_RETURN_PATH}/?\\?orderId=`)

/** A sign-in redirect arrives here only on the web, in a popup that has outlived its opener. */
function resolveReturnPath(path: string): string {
  if (PAYMENT_RETURN_PATTERN.test(path)) return path.replace(PAYMENT_RETURN_PATTERN, 'orders/')
  return path.includes(BROWSER_RETURN_PATH) ? '/account' : path
}

export function createLinkingOptions(): LinkingOptions<StackParamList> {
  return {
    prefixes: ['pulang://', createURL('/'), `${getServerUrl()}/share`],
    // The default waits only 150 ms, and misses a link that restores a killed Android task.
    getInitialURL: getLinkingURL,
    // The browser session that is waiting for this address handles it. A payment's return also
    // opens its order, because the app may have been killed while the buyer was paying.
    filter: (url) => !url.includes(BROWSER_RETURN_PATH) || PAYMENT_RETURN_PATTERN.test(url),
    getStateFromPath: (path, config) => getStateFromPath(resolveReturnPath(path), config),
    config: {
      // Places the tabs beneath a linked screen, so that it can always go back.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Adopt: { initialRouteName: 'Home', screens: { Home: '', Browse: 'pets' } },
            LostFound: 'lost-found',
            Directory: 'directory',
            Learn: 'learn',
            Account: 'account',
          },
        },
        ...Object.fromEntries(STACK_ROUTES.map(([name, { path }]) => [name, path])),
      },
    },
  }
}
