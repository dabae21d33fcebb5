import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { Platform } from 'react-native'

const STYLES = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium }

export function playHaptic(strength: keyof typeof STYLES): void {
  if (Platform.OS !== 'web') void impactAsync(STYLES[strength])
}
