import { ApiError } from '../api-error'
import { CSV_DELIMITERS, decodeText, parseCsv, previewCsv } from './read-csv'
import { readWorkbook } from './read-workbook'
import type { Sheet, TableRow } from './sheet'

export interface Table {
  /** The worksheet that was read; null for CSV. */
  sheetName: string | null
  /** Every worksheet that has content; empty for CSV. */
  sheetNames: string[]
  headers: string[]
  /** The rows below the header, without empty rows and repeats of the header. */
  rows: TableRow[]
}

interface ReadOptions {
  /** Returns how many distinct columns the caller recognises in a candidate header row. */
  countKnownHeaders: (cells: string[]) => number
  /** The worksheet to read. The default is the one with the best header row. */
  sheetName?: string
}

const HEADER_SEARCH_ROW_COUNT = 30
const MAX_COLUMN_COUNT = 500
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04')

function cleanCell(cell: string): string {
  return cell
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00A0\u202F]/g, ' ')
    .replace(/[\0\u200B\uFEFF\uD800-\uDFFF]/gu, '')
    .normalize('NFC')
    .trim()
}

/** Returns the first item with the highest score. */
function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore)
  return items[scores.indexOf(Math.max(...scores))]
}

// Recognised headers decide; among equals the widest row wins, which passes over a title.
function findHeader(rows: string[][], options: ReadOptions): { index: number; score: number } {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row, index) => {
    const cells = row.slice(0, MAX_COLUMN_COUNT).map(cleanCell).filter(Boolean)
    return { index, score: options.countKnownHeaders(cells) * MAX_COLUMN_COUNT + cells.length }
  })
  return findBest(candidates, ({ score }) => score) ?? { index: 0, score: 0 }
}

function readCsvSheet(content: Buffer, options: ReadOptions): Sheet {
  const text = decodeText(content).replace(/\r+\n?/g, '\n')
  if (text.includes('\0') || /^\s*(%PDF|<[?!a-z]|\[?\s*\{)/i.test(text.slice(0, 100))) {
    throw new ApiError('TABLE_UNREADABLE')
  }
  const delimiter = findBest(
    CSV_DELIMITERS,
    (candidate) => findHeader(previewCsv(text, candidate, HEADER_SEARCH_ROW_COUNT), options).score,
  )
  return { name: null, rows: parseCsv(text, delimiter ?? ',') }
}

/** Reads CSV or .xlsx bytes, judged by content. Failures are `ApiError`s with a TABLE_ code. */
export async function readTable(content: Buffer, options: ReadOptions): Promise<Table> {
  const isWorkbook = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
  const allSheets = isWorkbook ? await readWorkbook(content) : [readCsvSheet(content, options)]
  const sheets = allSheets.filter(({ rows }) => findHeader(rows, options).score > 0)
  const sheet =
    options.sheetName === undefined
      ? findBest(sheets, ({ rows }) => findHeader(rows, options).score)
      : sheets.find(({ name }) => name === options.sheetName)
  if (!sheet) throw new ApiError('TABLE_EMPTY')

  const headerIndex = findHeader(sheet.rows, options).index
  const headers = (sheet.rows[headerIndex] ?? []).slice(0, MAX_COLUMN_COUNT).map(cleanCell)
  const rows = sheet.rows.flatMap((row, index): TableRow[] => {
    const cells = row.slice(0, MAX_COLUMN_COUNT).map(cleanCell)
    const isData = cells.some((cell, columnIndex) => cell !== '' && cell !== headers[columnIndex])
    return index > headerIndex && isData ? [{ rowNumber: index + 1, cells }] : []
  })
  const sheetNames = sheets.flatMap(({ name }) => name ?? [])
  return { sheetName: sheet.name, sheetNames, headers, rows }
}
