import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import { View } from 'react-native'
import { getToneColor, type TextTone } from '@/theme/colors'
import { useColors } from '@/theme/theme'

interface IconProps {
  readonly source: LucideIcon
  readonly size?: number
  readonly tone?: TextTone
  readonly filled?: boolean
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({
  source: Source,
  size = 20,
  tone = 'neutral',
  filled,
}: IconProps): JSX.Element {
  const color = getToneColor(useColors(), tone)
  return (
    <View aria-hidden>
      <Source size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  )
}
