import { StackActions, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import type { ReadableGuide } from '@/lib/first-aid'
import { spacing } from '@/theme/tokens'
import { PressableCard } from '../ui/Card'
import { Grid } from '../ui/Grid'
import { Column } from '../ui/Layout'
import { useColumnCount, useNeedsFewerColumns } from '../ui/screen-layout'
import { Text } from '../ui/Text'
import { GuidePicture } from './GuidePicture'
import { GuideRow, type GuideCardProps } from './GuideRow'

const MIN_ROW_WIDTH = 330
const MIN_WIDE_TILE_WIDTH = 210
const WIDE_COLUMN_COUNT = 4

interface GuideTileProps extends GuideCardProps {
  readonly hasSummary: boolean
}

function GuideTile({ guide, hasSummary, onPress }: GuideTileProps): JSX.Element {
  return (
    <PressableCard flush onPress={onPress}>
      <GuidePicture name={guide.picture} />
      <Column gap="xs" style={styles.tileText}>
        <Text variant="strong">{guide.title}</Text>
        {hasSummary && (
          <Text variant="small" tone="secondary" numberOfLines={3}>
            {guide.summary}
          </Text>
        )}
      </Column>
    </PressableCard>
  )
}

interface GuideGridProps {
  readonly guides: ReadableGuide[]
  /** A tile is half as wide as a row. A wide window always has tiles; very large text, rows. */
  readonly layout?: 'rows' | 'tiles'
}

export function GuideGrid({ guides, layout = 'rows' }: GuideGridProps): JSX.Element {
  const navigation = useNavigation()
  const rowColumnCount = useColumnCount(MIN_ROW_WIDTH)
  const isWide = useColumnCount(MIN_WIDE_TILE_WIDTH) >= WIDE_COLUMN_COUNT
  const needsFullWidthText = useNeedsFewerColumns()

  function openGuide({ slug }: ReadableGuide): void {
    navigation.dispatch(StackActions.push('Guide', { slug }))
  }

  if (needsFullWidthText || (layout === 'rows' && !isWide)) {
    return (
      <Grid columnCount={rowColumnCount}>
        {guides.map((guide) => (
          <GuideRow key={guide.slug} guide={guide} onPress={() => openGuide(guide)} />
        ))}
      </Grid>
    )
  }
  return (
    <Grid columnCount={isWide ? WIDE_COLUMN_COUNT : rowColumnCount * 2}>
      {guides.map((guide) => (
        <GuideTile
          key={guide.slug}
          guide={guide}
          hasSummary={isWide}
          onPress={() => openGuide(guide)}
        />
      ))}
    </Grid>
  )
}

const styles = StyleSheet.create({
  tileText: { padding: spacing.md },
})
