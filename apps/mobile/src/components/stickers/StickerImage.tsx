import type { Sticker } from '@pulang/shared/contracts/stickers'
import { Image } from 'expo-image'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { getServerUrl } from '@/lib/server-url'
import { durations } from '@/theme/tokens'

export function StickerImage({ sticker }: { readonly sticker: Sticker }): JSX.Element {
  return (
    <Image
      source={`${getServerUrl()}${sticker.path}`}
      transition={durations.fast}
      accessible={false}
      accessibilityLabel=""
      style={styles.image}
    />
  )
}

const styles = StyleSheet.create({
  image: { alignSelf: 'center', width: '100%', maxWidth: 256, aspectRatio: 1 },
})
