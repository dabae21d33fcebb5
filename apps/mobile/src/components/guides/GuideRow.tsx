import type { JSX, PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import type { ReadableGuide } from '@/lib/first-aid'
import { radii, spacing } from '@/theme/tokens'
import { PressableCard } from '../ui/Card'
import { Column } from '../ui/Layout'
import { useNeedsFewerColumns } from '../ui/screen-layout'
import { Text } from '../ui/Text'
import { GuidePicture } from './GuidePicture'

export interface GuideCardProps {
  readonly guide: Pick<ReadableGuide, 'title' | 'summary' | 'picture'>
  readonly onPress: () => void
}

export function GuideRow({
  guide,
  onPress,
  children,
}: PropsWithChildren<GuideCardProps>): JSX.Element {
  const hasPicture = !useNeedsFewerColumns()
  return (
    <PressableCard onPress={onPress} style={styles.row}>
      {hasPicture && <GuidePicture name={guide.picture} style={styles.thumbnail} />}
      <Column gap="xs" fill>
        <Text variant="strong">{guide.title}</Text>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {guide.summary}
        </Text>
        {children}
      </Column>
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: '31%', maxWidth: 112, aspectRatio: 4 / 3, borderRadius: radii.control },
})
