import { isUtf8 } from 'node:buffer'
import { analyse } from 'chardet'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import { ApiError } from '../api-error'
import { buildTableRow, MAX_ROW_COUNT, type TableRow } from './sheet'
import { unescapeFormula } from './write-csv'

export const CSV_DELIMITERS = [',', ';', '\t', '|']

// Chinese text and UTF-16's byte-order mark have adjacent high bytes; Western text rarely does.
const DOUBLE_BYTE_PATTERN = /[\xA1-\xFF]{2}/
// chardet reports 10 for any encoding that is merely possible.
const MIN_CONFIDENCE = 11

/** Chooses among the encodings that Excel and Notepad write on Malaysian computers. */
function detectEncoding(content: Buffer): string {
  if (isUtf8(content)) return 'UTF-8'
  if (!DOUBLE_BYTE_PATTERN.test(content.toString('latin1'))) return 'windows-1252'
  const match = analyse(content).find(
    ({ name, confidence }) => confidence >= MIN_CONFIDENCE && /^(UTF-|GB18030|Big5)/.test(name),
  )
  return match?.name ?? 'GB18030'
}

export function decodeText(content: Buffer): string {
  return iconv.decode(content, detectEncoding(content))
}

/** People type `Oyen, "Calm, kind"`, but a quote only counts as the first character of a cell. */
function trimBeforeQuotedCells(text: string, delimiter: string): string {
  const quotedCell = '"[^"]*(?:""[^"]*){0,1000}"'
  const pattern = new RegExp(`(^|[${delimiter}]) *(${quotedCell})(?= *(?:[${delimiter}]|$))`, 'gm')
  return text.replace(pattern, '$1$2')
}

/** Returns the non-empty rows among the first `rowCount`, ignoring quoting errors. */
export function previewCsv(text: string, delimiter: string, rowCount: number): TableRow[] {
  const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: rowCount })
  return data.flatMap((cells, index) => buildTableRow(cells, index + 1) ?? [])
}

/** A misplaced quote is an error, since it would merge the rows that follow into one cell. */
export function parseCsv(text: string, delimiter: string): TableRow[] {
  const rows: TableRow[] = []
  let rowNumber = 0
  Papa.parse<string[]>(trimBeforeQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      rowNumber += 1
      if (errors.length > 0) {
        throw new ApiError('TABLE_MISPLACED_QUOTE', {
          message: `Row ${rowNumber} has a quotation mark that is not closed at the end of its cell.`,
          fields: { row: String(rowNumber) },
        })
      }
      const row = buildTableRow(data.map(unescapeFormula), rowNumber)
      if (row) rows.push(row)
      if (rows.length > MAX_ROW_COUNT) throw new ApiError('TABLE_TOO_LARGE')
    },
  })
  return rows
}
