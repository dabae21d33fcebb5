import type { ImportOptions } from '@pulang/shared/contracts/imports'
import { ApiError } from '../lib/api-error'
import { parseSpreadsheet, type ParsedSpreadsheet } from '../lib/imports/parse-spreadsheet'

export interface SpreadsheetTask {
  content: Uint8Array
  options: ImportOptions
  now: Date
}

/** An `ApiError` loses its class between threads, so it is returned as data. */
export type SpreadsheetResult =
  { spreadsheet: ParsedSpreadsheet } | { error: Pick<ApiError, 'code' | 'message' | 'fields'> }

export default async function runSpreadsheetTask({
  content,
  options,
  now,
}: SpreadsheetTask): Promise<SpreadsheetResult> {
  try {
    return { spreadsheet: await parseSpreadsheet(Buffer.from(content), options, now) }
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    return { error: { code: error.code, message: error.message, fields: error.fields } }
  }
}
