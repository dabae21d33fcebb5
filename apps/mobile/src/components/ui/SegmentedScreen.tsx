import { Fragment, useState, type JSX, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { maxWidths } from '@/theme/tokens'
import type { Option } from './option'
import { Screen } from './Screen'
import type { ScreenHeaderProps } from './ScreenHeader'
import { SegmentedControl } from './SegmentedControl'

interface Segment extends Option<string> {
  readonly content: ReactNode
  readonly footer?: ReactNode
}

interface SegmentedScreenProps extends ScreenHeaderProps {
  readonly segments: readonly Segment[]
}

/** A wide `Screen` that shows one of its `segments` at a time, starting with the first. */
export function SegmentedScreen({ segments, ...headerProps }: SegmentedScreenProps): JSX.Element {
  const [value, setValue] = useState(segments[0]?.value ?? '')
  const selectedSegment = segments.find((segment) => segment.value === value)
  const toolbar = (
    <View style={styles.control}>
      <SegmentedControl
        label={headerProps.title}
        options={segments}
        value={value}
        onChange={setValue}
      />
    </View>
  )
  return (
    <Screen width="wide" toolbar={toolbar} footer={selectedSegment?.footer} {...headerProps}>
      <Fragment key={value}>{selectedSegment?.content}</Fragment>
    </Screen>
  )
}

const styles = StyleSheet.create({
  control: { maxWidth: maxWidths.narrow },
})
