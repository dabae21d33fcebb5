import { Share } from 'react-native'

// Android shares only `message`, so the link is part of it on both platforms.
export async function shareLink(message: string, url: string): Promise<void> {
  await Share.share({ message: `${message}\n${url}` })
}
