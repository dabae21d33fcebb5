import { ApiError } from '../api-error'
import { CSV_DELIMITERS, decodeText, parseCsv, previewCsv } from './read-csv'
import { readWorkbook } from './read-workbook'
import { MAX_COLUMN_COUNT, type Sheet, type TableRow } from './sheet'

export interface Table {
  /** The worksheet that was read; null for CSV. */
  sheetName: string | null
  /** Every worksheet that has content; empty for CSV. */
  sheetNames: string[]
  headers: string[]
  /** The rows below the header, without empty rows, repeated headers, units and totals. */
  rows: TableRow[]
}

interface ReadOptions {
  /** Returns the caller's name for a header that it recognises. */
  findColumn: (header: string) => string | undefined
  /** The worksheet to read. The default is the one with the best header row. */
  sheetName?: string
}

const HEADER_SEARCH_ROW_COUNT = 50
const HEADER_SEARCH_TEXT_LENGTH = 65_536
const MAX_HEADER_LENGTH = 200
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04')
// Binary data, PDF, markup or JSON.
const OTHER_FORMAT_PATTERN = /\0.?\0|^\s*(%PDF|<[?!a-z]|(\[\s*)?\{)/i
const TOTAL_LABEL_PATTERN = /^((grand |sub ?)?total|jumlah( besar)?|总计|合计):?$/i
const UNIT_PATTERN = /^([([].{1,20}[)\]]|RM|MYR|[$-])$/

/** Whether the row is a repeated header, a row of units or a row of totals. */
function isAnnotation({ cells }: TableRow, headers: string[]): boolean {
  const texts = cells.filter(Boolean)
  const [label = '', ...figures] = texts
  return (
    headers.every((header, index) => header === cells[index]) ||
    texts.every((text) => UNIT_PATTERN.test(text)) ||
    (TOTAL_LABEL_PATTERN.test(label) && figures.every((figure) => /^(RM ?)?\d/.test(figure)))
  )
}

/** Returns the first item with the highest score. */
function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore)
  return items[scores.indexOf(Math.max(...scores))]
}

// Recognised headers decide; among equals the widest row wins, which passes over a title.
function scoreHeaderRow({ cells }: TableRow, { findColumn }: ReadOptions): number {
  const headers = cells.filter((cell) => cell !== '' && cell.length <= MAX_HEADER_LENGTH)
  const knownColumns = new Set(headers.flatMap((header) => findColumn(header) ?? []))
  return knownColumns.size * MAX_COLUMN_COUNT + headers.length
}

function scoreSheet(rows: TableRow[], options: ReadOptions): number {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT)
  return Math.max(0, ...candidates.map((row) => scoreHeaderRow(row, options)))
}

function readCsvSheet(content: Buffer, options: ReadOptions): Sheet {
  const text = decodeText(content).replace(/\r\r\n|\r\n?/g, '\n')
  const textPrefix = text.slice(0, HEADER_SEARCH_TEXT_LENGTH)
  if (OTHER_FORMAT_PATTERN.test(textPrefix)) throw new ApiError('TABLE_UNREADABLE')
  const delimiter = findBest(CSV_DELIMITERS, (candidate) =>
    scoreSheet(previewCsv(textPrefix, candidate, HEADER_SEARCH_ROW_COUNT), options),
  )
  return { name: null, rows: parseCsv(text, delimiter ?? ',') }
}

/** Reads CSV or .xlsx bytes, judged by content. Failures are `ApiError`s with a TABLE_ code. */
export async function readTable(content: Buffer, options: ReadOptions): Promise<Table> {
  const isWorkbook = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
  const allSheets = isWorkbook ? await readWorkbook(content) : [readCsvSheet(content, options)]
  const sheets = allSheets.filter(({ rows }) => rows.length > 1)
  const sheet =
    options.sheetName === undefined
      ? findBest(sheets, ({ rows }) => scoreSheet(rows, options))
      : sheets.find(({ name }) => name === options.sheetName)
  const candidates = sheet?.rows.slice(0, HEADER_SEARCH_ROW_COUNT) ?? []
  const header = findBest(candidates, (row) => scoreHeaderRow(row, options))
  if (!sheet || !header) throw new ApiError('TABLE_EMPTY')

  const rows = sheet.rows.filter(
    (row) => row.rowNumber > header.rowNumber && !isAnnotation(row, header.cells),
  )
  if (rows.length === 0) throw new ApiError('TABLE_EMPTY')
  const sheetNames = sheets.flatMap(({ name }) => name ?? [])
  const headers = header.cells.map((cell) => cell.slice(0, MAX_HEADER_LENGTH))
  return { sheetName: sheet.name, sheetNames, headers, rows }
}
