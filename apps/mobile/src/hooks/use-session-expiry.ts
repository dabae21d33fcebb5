import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { endSession } from '@/services/session'
import { useSessionStore } from '@/store/session-store'

/** Covers the app with Sign-in after a 401, and ends the session if the user leaves Sign-in. */
export function useSessionExpiry(): void {
  const navigation = useNavigation()
  const hasExpired = useSessionStore((session) => session.hasExpired)

  useEffect(() => {
    if (!hasExpired) return
    navigation.navigate('SignIn')
    return navigation.addListener('state', () => {
      const isCovered = navigation.getState()?.routes.at(-1)?.name === 'SignIn'
      // A successful sign-in goes back before this effect is cleaned up.
      if (!isCovered && useSessionStore.getState().hasExpired) void endSession()
    })
  }, [hasExpired, navigation])
}
