import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { getToneTint, type Tone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { radii } from '@/theme/tokens'
import { Icon } from './Icon'

interface IconTileProps {
  readonly icon: LucideIcon
  readonly tone?: Tone
  readonly size?: number
}

export function IconTile({ icon, tone = 'action', size = 40 }: IconTileProps): JSX.Element {
  const backgroundColor = getToneTint(useColors(), tone)
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon source={icon} tone={tone} size={size / 2} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
})
