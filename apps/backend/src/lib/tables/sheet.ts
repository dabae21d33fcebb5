/** An Animal Shelter Manager export has several rows for each animal, and about 150 columns. */
export const MAX_ROW_COUNT = 100_000
export const MAX_COLUMN_COUNT = 500

export interface TableRow {
  /** The 1-based row number that a spreadsheet program shows. */
  rowNumber: number
  cells: string[]
}

export interface Sheet {
  /** The worksheet's name; null for CSV. */
  name: string | null
  /** The rows that are not empty. */
  rows: TableRow[]
}

/** Trims the text and removes invisible characters. */
export function cleanCell(cell: string): string {
  return cell
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}\u200B\u200E\u200F\uFEFF]/gu, '')
    .normalize('NFC')
    .trim()
}

/** Returns undefined for a row that is empty or holds only a rule, such as "-----". */
export function buildTableRow(rawCells: string[], rowNumber: number): TableRow | undefined {
  const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell && cleanCell(cell))
  return cells.some((cell) => /[^-–—=_*`~ ]/.test(cell)) ? { rowNumber, cells } : undefined
}
