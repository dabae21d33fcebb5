import type { JSX, ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { spacing } from '@/theme/tokens'
import { PetGridSkeleton } from '../listings/PetGrid'
import type { ButtonProps } from '../ui/Button'
import { Carousel } from '../ui/Carousel'
import { QueryView, type QueryState } from '../ui/QueryView'
import { useColumnCount, useScreenLayout } from '../ui/screen-layout'
import { Section } from '../ui/Section'

const MAX_CARD_COUNT = 8
const MIN_WIDE_COLUMN_COUNT = 3
// Below this width the cards shrink in proportion, so that part of the next one always shows.
const FULL_SIZE_CONTENT_WIDTH = 358

interface CarouselSectionProps<Item> {
  readonly title: string
  /** Opens the full list. */
  readonly action: ButtonProps
  readonly query: QueryState<Item[]>
  readonly minCardWidth: number
  readonly renderItem: (item: Item) => ReactNode
  readonly empty: ReactNode
}

/** The first cards of a list. They scroll on a phone, and fill exactly one row on a wide window. */
export function CarouselSection<Item extends { id: string }>({
  query,
  minCardWidth,
  renderItem,
  empty,
  ...sectionProps
}: CarouselSectionProps<Item>): JSX.Element {
  const { contentWidth } = useScreenLayout()
  const { fontScale } = useWindowDimensions()
  const columnCount = useColumnCount(minCardWidth, 2)
  const isWide = columnCount >= MIN_WIDE_COLUMN_COUNT
  const columnWidth = Math.floor((contentWidth + spacing.md) / columnCount) - spacing.md
  const cardScale = Math.max(1, fontScale) * Math.min(1, contentWidth / FULL_SIZE_CONTENT_WIDTH)
  const phoneCardWidth = Math.min(minCardWidth * cardScale, contentWidth - spacing.xl)

  function renderCards(items: Item[]): ReactNode {
    if (items.length === 0) return empty
    return (
      <Carousel>
        {items.slice(0, isWide ? columnCount : MAX_CARD_COUNT).map((item) => (
          <View key={item.id} style={{ width: isWide ? columnWidth : phoneCardWidth }}>
            {renderItem(item)}
          </View>
        ))}
      </Carousel>
    )
  }

  return (
    <Section {...sectionProps}>
      <QueryView
        isInline
        query={query}
        skeleton={<PetGridSkeleton rowCount={1} columnCount={columnCount} />}
      >
        {renderCards}
      </QueryView>
    </Section>
  )
}
