import { Platform } from 'react-native'
import { STACK_ROUTES } from './stack-routes'

const INPUT_EVENTS = ['pointerdown', 'keydown', 'input']

async function preloadMemberScreens(): Promise<void> {
  const routes = STACK_ROUTES.filter(([, { requiredRole = 'member' }]) => requiredRole === 'member')
  // A screen that fails here is downloaded again when it is opened.
  await Promise.allSettled(routes.map(([, { component }]) => component.preload?.()))
}

/**
 * On the web, downloads the lazy screens once the user starts to interact, so that they open
 * after the connection is lost. Staff screens stay on demand, and phones have all of them.
 */
export function preloadScreensOnFirstInput(): void {
  if (Platform.OS !== 'web') return
  for (const eventName of INPUT_EVENTS) {
    window.addEventListener(eventName, preloadMemberScreens, { once: true, capture: true })
  }
}
