import { Children, Fragment, isValidElement, type JSX, type PropsWithChildren } from 'react'
import { Divider } from 'react-native-paper'
import { Card } from './Card'

/** A card of rows separated by hairlines. */
export function ListGroup({ children }: PropsWithChildren): JSX.Element {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card flush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider horizontalInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}
