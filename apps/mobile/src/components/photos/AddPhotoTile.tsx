import type { LucideIcon } from 'lucide-react-native'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { Touchable, type TouchableProps } from '../ui/Touchable'

interface AddPhotoTileProps extends TouchableProps {
  readonly icon: LucideIcon
  readonly label: string
}

export function AddPhotoTile({ icon, label, style, ...props }: AddPhotoTileProps): JSX.Element {
  const { actionTint: backgroundColor, action: borderColor } = useColors()
  return (
    <Touchable style={[styles.tile, { backgroundColor, borderColor }, style]} {...props}>
      <Icon source={icon} tone="action" size={26} />
      <Text variant="label" tone="action" centered>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
})
