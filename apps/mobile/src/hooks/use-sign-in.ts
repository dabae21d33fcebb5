import { SIGN_IN_PAGE_PATH, type Session } from '@pulang/shared/contracts/account'
import { useMutation } from '@tanstack/react-query'
import { useAuthRequest } from 'expo-auth-session'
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

  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const codeVerifier = request?.codeVerifier ?? ''
      // Concurrent, because a browser blocks a popup that does not directly follow the tap.
      const [result] = await Promise.all([
        promptAsync(BROWSER_SESSION_OPTIONS),
        storeCodeVerifier(codeVerifier),
      ])
      await storeCodeVerifier(null)
      if (result.type === 'error') throw result.error
      if (result.type === 'success') {
        onSignedIn(await exchangeSignInCode(result.params.code ?? '', codeVerifier))
      }
    },
  })
  return { startSignIn: () => mutate(), isReady: request !== null, isPending, error }
}
