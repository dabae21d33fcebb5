import Papa from 'papaparse'

export type CsvCell = string | number | null

// Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
const BYTE_ORDER_MARK = '\uFEFF'

// Leading apostrophes are part of the pattern so that `unescapeFormula` is an exact inverse.
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠]/

/** Returns CSV bytes. Text that a spreadsheet would evaluate is prefixed with an apostrophe. */
export function writeCsv(headers: readonly string[], rows: readonly CsvCell[][]): Buffer {
  const text = Papa.unparse([headers, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: unknown) => typeof cell === 'string',
  })
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`)
}

/** Removes the apostrophe that `writeCsv` adds. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell
}
