import { Children, type JSX, type PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row } from './Layout'

/** Buttons share the width, and stack when their labels do not fit side by side. */
export function ButtonRow({ children }: PropsWithChildren): JSX.Element {
  return (
    <Row wrap>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </Row>
  )
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, maxWidth: '100%' },
})
