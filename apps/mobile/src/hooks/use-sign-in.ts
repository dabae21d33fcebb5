import { SIGN_IN_PAGE_PATH, type Session } from '@pulang/shared/contracts/account'
import { useMutation } from '@tanstack/react-query'
import { useAuthRequest, type AuthSessionResult } from 'expo-auth-session'
import { useEffect } from 'react'
import { Linking, Platform } from 'react-native'
import { getServerUrl } from '@/lib/server-url'
import { BROWSER_SESSION_OPTIONS, getBrowserReturnUri } from '@/services/browser-return'
import { exchangeSignInCode, storeCodeVerifier } from '@/services/sign-in'
import { useLocale } from '@/store/preferences-store'

interface SignIn {
  startSignIn: () => void
  isReady: boolean
  isPending: boolean
  error: Error | null
}

/** Opens the server's sign-in page in the system browser, and exchanges its result for a session. */
export function useSignIn(onSignedIn: (session: Session) => void): SignIn {
  const redirectUri = getBrowserReturnUri()
  const [request, , promptAsync] = useAuthRequest(
    { clientId: 'pulang-app', redirectUri, extraParams: { locale: useLocale() } },
    { authorizationEndpoint: `${getServerUrl()}${SIGN_IN_PAGE_PATH}` },
  )
  const codeVerifier = request?.codeVerifier ?? ''

  async function openSignInPage(): Promise<AuthSessionResult> {
    // Concurrent, because a browser blocks a popup that does not directly follow the tap.
    const [result] = await Promise.all([
      promptAsync(BROWSER_SESSION_OPTIONS),
      storeCodeVerifier(codeVerifier),
    ])
    return result
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (getResult: () => AuthSessionResult | Promise<AuthSessionResult>) => {
      const result = await getResult()
      if (result.type === 'error') throw result.error
      if (result.type !== 'success') return
      await storeCodeVerifier(null)
      onSignedIn(await exchangeSignInCode(result.params.code ?? '', codeVerifier))
    },
  })

  // Android ends the browser session on any return to the app, although its page stays usable.
  useEffect(() => {
    if (Platform.OS !== 'android' || !request || isPending) return
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const result = request.parseReturnUrl(url)
      if (result.type === 'success') mutate(() => result)
    })
    return () => subscription.remove()
  }, [request, isPending, mutate])

  return { startSignIn: () => mutate(openSignInPage), isReady: request !== null, isPending, error }
}
