import { Children, type PropsWithChildren, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/tokens'
import { Carousel } from '../ui/Carousel'
import { useScreenLayout } from '../ui/screen-layout'
import { FLOATING_CONTROLS_INSET } from './FloatingControls'

const MAX_CARD_WIDTH = 360

/** A row of cards over the bottom of a full-screen map. */
export function MapCards({ children }: PropsWithChildren): ReactNode {
  const { contentWidth } = useScreenLayout()
  const cardCount = Children.count(children)
  if (cardCount === 0) return null

  // With several cards, the edge of the next one shows that they scroll.
  const width = Math.min(MAX_CARD_WIDTH, contentWidth - (cardCount > 1 ? spacing.xl : 0))
  return (
    <View style={styles.cards}>
      <Carousel>
        {Children.map(children, (card) => (
          <View style={{ width }}>{card}</View>
        ))}
      </Carousel>
    </View>
  )
}

const styles = StyleSheet.create({
  cards: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: FLOATING_CONTROLS_INSET,
  },
})
