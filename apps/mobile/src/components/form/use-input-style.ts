import { Platform, type TextStyle, type ViewStyle } from 'react-native'
import { useColors } from '@/theme/theme'
import { radii, spacing, TOUCH_TARGET } from '@/theme/tokens'

/** A native multiline input grows with its text; a browser's needs this property. */
export const AUTO_HEIGHT_STYLE = Platform.select({ web: { fieldSizing: 'content' } as TextStyle })

/** The outlined box shared by text inputs and pickers. */
export function useInputStyle(error: string | undefined, isFocused = false): ViewStyle & TextStyle {
  const colors = useColors()
  const restingColor = isFocused ? colors.action : colors.outline
  const borderColor = error ? colors.danger : restingColor
  return {
    minHeight: TOUCH_TARGET,
    padding: spacing.md - 1,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor,
    outlineColor: borderColor,
    outlineStyle: isFocused ? 'solid' : undefined,
    outlineWidth: isFocused ? 1 : undefined,
    backgroundColor: colors.card,
  }
}
