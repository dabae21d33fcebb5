import Sparkles from 'lucide-react-native/icons/sparkles'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import type { DraftPhoto } from '@/lib/draft-photo'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { DraftPhotoImage } from '../photos/DraftPhotoImage'
import { Badge } from '../ui/Badge'
import { Touchable, type TouchableProps } from '../ui/Touchable'

interface PhotoThumbnailProps extends Pick<TouchableProps, 'disabled' | 'onPress'> {
  readonly photo: DraftPhoto
  readonly label: string
  /** Omitted to fill a grid cell. */
  readonly width?: number
  readonly score?: number
  readonly selected?: boolean
}

export function PhotoThumbnail({
  photo,
  label,
  width,
  score,
  selected,
  ...touchableProps
}: PhotoThumbnailProps): JSX.Element {
  const colors = useColors()
  const borderColor = selected ? colors.action : 'transparent'
  return (
    <Touchable aria-label={label} style={[styles.tile, { width, borderColor }]} {...touchableProps}>
      <DraftPhotoImage photo={photo} style={styles.photo} />
      {score !== undefined && <Badge icon={Sparkles} label={String(score)} style={styles.score} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  tile: { padding: 2, borderWidth: 2, borderRadius: radii.card },
  photo: { aspectRatio: 1, borderRadius: radii.control },
  score: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
})
