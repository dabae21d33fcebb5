import type { ComponentProps, JSX } from 'react'
import { QueryList } from '../ui/QueryList'
import { useColumnCount } from '../ui/screen-layout'

const MIN_COLUMN_WIDTH = 340

/** A `QueryList` of row cards that gains columns on a wide window. */
export function RowGrid<Item extends { id: string }>(
  props: ComponentProps<typeof QueryList<Item>>,
): JSX.Element {
  return <QueryList columnCount={useColumnCount(MIN_COLUMN_WIDTH)} {...props} />
}
