import { useEffect, type JSX } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useOverlayStore } from '@/store/overlay-store'
import { useColors } from '@/theme/theme'
import { CARD_SHADOW, maxWidths, radii, spacing } from '@/theme/tokens'
import { Text } from '../ui/Text'

const TOAST_DURATION_MS = 4000
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84

export function Toast({ message }: { readonly message: string }): JSX.Element {
  const colors = useColors()
  const insets = useSafeAreaInsets()

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
    const timer = setTimeout(() => useOverlayStore.setState({ toast: null }), TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [message])

  return (
    <View style={[styles.position, { bottom: BOTTOM_OFFSET + insets.bottom }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
        <Text variant="small" style={{ color: colors.page }}>
          {message}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: maxWidths.narrow,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    boxShadow: CARD_SHADOW,
  },
})
