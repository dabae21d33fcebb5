import { isUtf8 } from 'node:buffer'
import { analyse } from 'chardet'
import iconv from 'iconv-lite'
import Papa from 'papaparse'
import { ApiError } from '../api-error'
import { unescapeFormula } from './write-csv'

export const CSV_DELIMITERS = [',', ';', '\t', '|']

// The encodings other than Windows-1252 that Excel and Notepad write on Malaysian computers.
const MULTIBYTE_ENCODING_PATTERN = /^(UTF-(16|32)|GB18030|Big5)/

export function decodeText(content: Buffer): string {
  const detectedEncoding = isUtf8(content) ? 'UTF-8' : (analyse(content)[0]?.name ?? '')
  const isSupported =
    detectedEncoding === 'UTF-8' || MULTIBYTE_ENCODING_PATTERN.test(detectedEncoding)
  return iconv.decode(content, isSupported ? detectedEncoding : 'windows-1252')
}

/** Returns the first `rowCount` rows, ignoring quoting errors. */
export function previewCsv(text: string, delimiter: string, rowCount: number): string[][] {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: rowCount }).data
}

/** A misplaced quote is an error, since it would merge the rows that follow into one cell. */
export function parseCsv(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    transform: unescapeFormula,
  })
  const [error] = errors
  if (!error) return data

  const row = String((error.row ?? 0) + 1)
  throw new ApiError('TABLE_MISPLACED_QUOTE', {
    message: `Row ${row} has a quotation mark that is not closed at the end of its cell.`,
    fields: { row },
  })
}
