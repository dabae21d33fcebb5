import { isUtf8 } from 'node:buffer'
import { detect } from 'chardet'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import { ApiError } from '../api-error'
import { buildTableRow, MAX_ROW_COUNT, type TableRow } from './sheet'
import { unescapeFormula } from './write-csv'

export const CSV_DELIMITERS = [',', ';', '\t', '|']

// The encodings other than Windows-1252 that Excel and Notepad write on Malaysian computers.
const MULTIBYTE_ENCODING_PATTERN = /^(UTF-|GB18030|Big5)/

export function decodeText(content: Buffer): string {
  const encoding = isUtf8(content) ? 'UTF-8' : (detect(content) ?? '')
  return iconv.decode(
    content,
    MULTIBYTE_ENCODING_PATTERN.test(encoding) ? encoding : 'windows-1252',
  )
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
  Papa.parse<string[]>(text, {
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
