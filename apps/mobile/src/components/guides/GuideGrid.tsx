import { StackActions, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ReadableGuide } from '@/lib/first-aid'
import { spacing } from '@/theme/tokens'
import { PressableCard } from '../ui/Card'
import { Row } from '../ui/Layout'
import { useColumnCount } from '../ui/screen-layout'
import { Text } from '../ui/Text'
import { GuidePicture } from './GuidePicture'
import { GuideRow, type GuideCardProps } from './GuideRow'

const MIN_ROW_WIDTH = 330

function GuideTile({ guide, onPress }: GuideCardProps): JSX.Element {
  return (
    <PressableCard flush onPress={onPress}>
      <GuidePicture name={guide.picture} />
      <Text variant="strong" style={styles.tileTitle}>
        {guide.title}
      </Text>
    </PressableCard>
  )
}

interface GuideGridProps {
  readonly guides: ReadableGuide[]
  /** A tile is half as wide as a row, so that more fit on one screen. */
  readonly layout?: 'rows' | 'tiles'
}

export function GuideGrid({ guides, layout = 'rows' }: GuideGridProps): JSX.Element {
  const navigation = useNavigation()
  const columnCount = useColumnCount(MIN_ROW_WIDTH) * (layout === 'tiles' ? 2 : 1)
  const width = `${100 / columnCount}%` as const
  const GuideCard = layout === 'tiles' ? GuideTile : GuideRow
  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {guides.map((guide) => (
        <View key={guide.slug} style={[styles.cell, { width }]}>
          <GuideCard
            guide={guide}
            onPress={() => navigation.dispatch(StackActions.push('Guide', { slug: guide.slug }))}
          />
        </View>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  tileTitle: { padding: spacing.md },
})
