import type { JSX } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { getToneColor, type TextTone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { MAX_FONT_SCALE, typography } from '@/theme/tokens'

interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof typography
  readonly tone?: TextTone
  readonly centered?: boolean
}

export function Text({
  variant = 'body',
  tone = 'neutral',
  centered,
  style,
  ...props
}: TextProps): JSX.Element {
  const color = getToneColor(useColors(), tone)
  // flexShrink lets text wrap inside a row instead of overflowing it.
  const baseStyle = { color, flexShrink: 1, textAlign: centered ? 'center' : undefined } as const
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], baseStyle, style]}
      {...props}
    />
  )
}
