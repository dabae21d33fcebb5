import {
  parseRichText,
  type RichBlock,
  type RichCallout,
  type RichList,
} from '@pulang/shared/rules/rich-text'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo, type JSX } from 'react'
import { StyleSheet, View } from 'react-native'
import { getToneTint, type Tone } from '@/theme/colors'
import { useColors } from '@/theme/theme'
import { radii, spacing } from '@/theme/tokens'
import { Icon } from '../ui/Icon'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { RichPicture } from './RichPicture'
import { RichSpans } from './RichSpans'

const LINE_HEIGHT = 26
const CALLOUT_STYLES = {
  warning: { tone: 'danger', icon: TriangleAlert },
  tip: { tone: 'success', icon: Lightbulb },
} as const

function ListMarker({ stepNumber }: { readonly stepNumber: number | null }): JSX.Element {
  const backgroundColor = useColors().actionFill
  if (stepNumber === null) {
    return (
      <Text aria-hidden centered style={[styles.paragraph, styles.bullet]}>
        •
      </Text>
    )
  }
  return (
    <View style={[styles.step, { backgroundColor }]}>
      <Text variant="label" tone="onAction">
        {stepNumber}
      </Text>
    </View>
  )
}

function List({ list: { start, items } }: { readonly list: RichList }): JSX.Element {
  const gap = start === null ? 'sm' : 'md'
  return (
    <Column role="list" gap={gap}>
      {items.map((blocks, index) => (
        <Row key={index} role="listitem" align="flex-start" gap={gap}>
          <ListMarker stepNumber={start === null ? null : start + index} />
          <Column gap="sm" fill>
            <Blocks blocks={blocks} />
          </Column>
        </Row>
      ))}
    </Column>
  )
}

function Callout({ callout: { kind, blocks } }: { readonly callout: RichCallout }): JSX.Element {
  const colors = useColors()
  if (kind === 'quote') {
    return (
      <Column style={[styles.quote, { borderColor: colors.actionFill }]}>
        <Blocks blocks={blocks} />
      </Column>
    )
  }
  const { tone, icon } = CALLOUT_STYLES[kind]
  return (
    <Column role="note" style={[styles.callout, { backgroundColor: getToneTint(colors, tone) }]}>
      <Row align="flex-start">
        <View style={styles.calloutIcon}>
          <Icon source={icon} tone={tone} />
        </View>
        <Column fill>
          <Blocks blocks={blocks.slice(0, 1)} headingTone={tone} />
        </Column>
      </Row>
      <Blocks blocks={blocks.slice(1)} headingTone={tone} />
    </Column>
  )
}

interface BlocksProps {
  readonly blocks: RichBlock[]
  readonly headingTone?: Tone
}

function Blocks({ blocks, headingTone }: BlocksProps): JSX.Element[] {
  return blocks.map((block, index) => {
    switch (block.type) {
      case 'heading':
        return (
          <Text
            key={index}
            role="heading"
            aria-level={block.level}
            variant={block.level === 2 ? 'title' : 'subtitle'}
            tone={headingTone}
            style={index > 0 && styles.heading}
          >
            <RichSpans spans={block.spans} />
          </Text>
        )
      case 'paragraph':
        return (
          <Text key={index} selectable style={styles.paragraph}>
            <RichSpans spans={block.spans} />
          </Text>
        )
      case 'image':
        return <RichPicture key={index} image={block} />
      case 'list':
        return <List key={index} list={block} />
      case 'callout':
        return <Callout key={index} callout={block} />
    }
  })
}

// Memoised so that a keystroke in another field of an editor does not parse the text again.
export const RichText = memo(function RichText({ markdown }: { readonly markdown: string }) {
  return (
    <Column gap="lg">
      <Blocks blocks={parseRichText(markdown)} />
    </Column>
  )
})

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  paragraph: { lineHeight: LINE_HEIGHT },
  bullet: { minWidth: 20, flexShrink: 0 },
  step: {
    minWidth: LINE_HEIGHT,
    minHeight: LINE_HEIGHT,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  quote: { paddingLeft: spacing.lg, borderLeftWidth: 3 },
  callout: { padding: spacing.lg, borderRadius: radii.card },
  calloutIcon: { height: LINE_HEIGHT, justifyContent: 'center' },
})
