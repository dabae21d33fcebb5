import { accountApi, SIGN_IN_PAGE_PATH, type Session } from '@pulang/shared/contracts/account'
import { useMutation } from '@tanstack/react-query'
import { useAuthRequest } from 'expo-auth-session'
import { getServerUrl } from '@/lib/server-url'
import { callApi } from '@/services/api-client'
import { getBrowserReturnUri } from '@/services/browser-return'
import { beginSession } from '@/services/session'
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
      const result = await promptAsync()
      if (result.type === 'error') throw result.error
      if (result.type !== 'success') return

      const code = result.params.code ?? ''
      const body = { code, codeVerifier: request?.codeVerifier ?? '', redirectUri }
      const session = await callApi(accountApi.createSession, { body })
      await beginSession(session)
      onSignedIn(session)
    },
  })
  return { startSignIn: () => mutate(), isReady: request !== null, isPending, error }
}
