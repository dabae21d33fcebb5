import { useNavigation } from '@react-navigation/native'
import { clearInitialURL, getLinkingURL } from 'expo-linking'
import { useEffect, useState } from 'react'
import { resumeSignIn } from '@/services/sign-in'
import { showErrorToast } from '@/store/overlay-store'

/** Completes a sign-in whose redirect launched the app. React Navigation opens any other link. */
export function useLaunchLink(): void {
  const navigation = useNavigation()
  const [launchUrl] = useState(getLinkingURL)

  useEffect(() => {
    resumeSignIn(launchUrl).then((session) => {
      if (session?.user.deletionRequestedAt) navigation.navigate('PendingDeletion')
      else if (session?.isNewUser) navigation.navigate('Profile')
    }, showErrorToast)
    // Android's process can outlive the app, whose next start must not reopen the last link.
    return clearInitialURL
  }, [navigation, launchUrl])
}
