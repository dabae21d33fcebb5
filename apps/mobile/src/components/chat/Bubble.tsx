import type { JSX, PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Text } from '../ui/Text'

export const BUBBLE_PHOTO_WIDTH = 220

interface BubbleProps extends PropsWithChildren {
  readonly isOwn: boolean
  /** Without text, the children fill the bubble. */
  readonly text?: string | null
}

export function Bubble({ isOwn, text, children }: BubbleProps): JSX.Element {
  const colors = useColors()
  const colorStyle = isOwn
    ? { backgroundColor: colors.actionFill, borderColor: colors.actionFill }
    : { backgroundColor: colors.card, borderColor: colors.hairline }
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.received, colorStyle]}>
      {text ? (
        <Text selectable tone={isOwn ? 'onAction' : 'neutral'} style={styles.text}>
          {text}
        </Text>
      ) : (
        children
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', borderWidth: 1, borderRadius: radii.pill, overflow: 'hidden' },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: radii.badge },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: radii.badge },
  text: { paddingHorizontal: 14, paddingVertical: spacing.sm },
})
