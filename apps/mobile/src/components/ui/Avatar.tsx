import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/theme/theme'
import { radii } from '@/theme/tokens'
import { Text } from './Text'

export function Avatar({
  name,
  size = 48,
}: {
  readonly name: string
  readonly size?: number
}): JSX.Element {
  const backgroundColor = useColors().accentTint
  const [initial = ''] = name
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text variant="title" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
})
