import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useSessionStore } from '@/store/session-store'

/** Returns a function that runs `action` now, or after sign-in if the user is signed out. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation()
  return useCallback(
    (action) => {
      if (useSessionStore.getState().token) return action()
      useSessionStore.setState({ pendingAction: action })
      navigation.navigate('SignIn')
    },
    [navigation],
  )
}
