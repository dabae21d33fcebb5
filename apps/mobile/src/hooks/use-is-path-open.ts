import { NavigationContainerRefContext, useLinkBuilder } from '@react-navigation/native'
import { use, useCallback, useSyncExternalStore } from 'react'

/** Whether the focused screen has the link path `path`. It also works outside a screen. */
export function useIsPathOpen(path: string): boolean {
  const container = use(NavigationContainerRefContext)
  const { buildHref } = useLinkBuilder()
  const subscribe = useCallback(
    (onChange: () => void) => {
      container?.addListener('state', onChange)
      return (): void => container?.removeListener('state', onChange)
    },
    [container],
  )
  return useSyncExternalStore(subscribe, () => {
    const route = container?.getCurrentRoute()
    return route !== undefined && buildHref(route.name, route.params) === path
  })
}
