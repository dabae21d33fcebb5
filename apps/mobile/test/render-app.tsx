import AsyncStorage from '@react-native-async-storage/async-storage'
import { onlineManager } from '@tanstack/react-query'
import { configure, fireEvent, render, screen } from '@testing-library/react-native'
import { getLinkingURL } from 'expo-linking'
import { App } from '@/App'
import type { Gateways } from '@/gateways/gateways'
import { setServerUrl } from '@/lib/server-url'
import { beginSession, endSession } from '@/services/session'
import { useOverlayStore } from '@/store/overlay-store'
import { setUserLocation } from '@/store/preferences-store'

const { url, users } = JSON.parse(process.env.SAMPLE_SERVER)
setServerUrl(url)
configure({ asyncUtilTimeout: 60_000 })

/** Signs in as one of the sample accounts, so that `callApi` can look up the ids a test needs. */
export function signInAs(accountName: string) {
  const { token, account } = users[accountName]
  return beginSession({ token, user: account, isNewUser: false })
}

/** Cold-starts the whole app from a link: a full URL, or a path of the app's own scheme. */
export function renderApp(link: string, gateways: Gateways = {}) {
  jest.mocked(getLinkingURL).mockReturnValue(link.replace(/^\//, 'pulang://'))
  render(<App {...gateways} />)
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text))
}

export async function pressLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label))
}

beforeEach(async () => {
  onlineManager.setOnline(true)
  useOverlayStore.setState(useOverlayStore.getInitialState())
  await AsyncStorage.clear()
  await endSession()
  setUserLocation({
    lat: 3.1412,
    lng: 101.68653,
    state: 'Kuala Lumpur',
    city: 'Kuala Lumpur',
    source: 'town',
  })
})

// Real responses arrive at any time, so React is not told to expect every update inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})
