import type { JSX } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useOverlayStore } from '@/store/overlay-store'
import { useColors } from '@/theme/theme'
import { CARD_SHADOW, maxWidths, radii, spacing } from '@/theme/tokens'
import { Text } from './Text'

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84

/**
 * Draws the current toast above the keyboard. A sheet is a separate native window that covers the
 * app's layer, so each sheet has its own, and only the topmost layer draws.
 */
export function ToastLayer({ sheetId }: { readonly sheetId?: string }): JSX.Element {
  const colors = useColors()
  const marginBottom = BOTTOM_OFFSET + useSafeAreaInsets().bottom
  const toast = useOverlayStore((overlays) =>
    overlays.sheetIds.at(-1) === sheetId ? overlays.toast : null,
  )

  // Stays mounted, because KeyboardAvoidingView does not measure a keyboard that is already open.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      {toast && (
        <View
          key={toast.id}
          role="alert"
          style={[styles.toast, { marginBottom, backgroundColor: colors.text }]}
        >
          <Text variant="small" style={{ color: colors.page }}>
            {toast.message}
          </Text>
        </View>
      )}
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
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
