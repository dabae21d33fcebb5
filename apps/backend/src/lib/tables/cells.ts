import { createAliasLookup } from '../words'
import type { TableRow } from './sheet'

const BLANK_CELL_PATTERN = /^([-–—]*|#?n\/a|n\.a\.|null|nan|\\N)$/i

/** Whether the cell is empty, or holds a mark that people and programs write for "no value". */
export function isBlankCell(cell: string): boolean {
  return cell === 'NA' || BLANK_CELL_PATTERN.test(cell)
}

/** Text beyond the last column means that an unquoted separator has shifted the row's cells. */
export function hasExtraCells({ cells }: TableRow, headers: string[]): boolean {
  return cells.slice(headers.length).some(Boolean)
}

/** Like `createAliasLookup`, but also reads headers such as "Fee (RM)" and "Nama / Name". */
export function createHeaderLookup<Column extends string>(
  aliasesByColumn: Record<Column, string>,
): (header: string) => Column | undefined {
  const findColumn = createAliasLookup(aliasesByColumn)
  return (header) => {
    const [withoutRemark = ''] = header.split(/[([（]/, 1)
    return [header, ...withoutRemark.split(/[/\n]/, 3)].map(findColumn).find(Boolean)
  }
}

/** Returns "1" for "1.0" or "1E+00", as programs write numbers, and other text as it is. */
export function normalizeNumber(cell: string): string {
  return /^\d+(\.00?|(\.\d+)?E[+-]\d+)$/i.test(cell) ? String(Number(cell)) : cell
}
