import type { JSX } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useColors } from '@/theme/theme'
import { radii } from '@/theme/tokens'

interface ProgressBarProps extends ViewProps {
  /** From 0 to 1. */
  readonly progress: number
}

export function ProgressBar({ progress, style, ...props }: ProgressBarProps): JSX.Element {
  const colors = useColors()
  return (
    <View style={[styles.bar, { backgroundColor: colors.skeleton }, style]} {...props}>
      <View
        style={[styles.bar, { width: `${100 * progress}%`, backgroundColor: colors.actionFill }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.round },
})
