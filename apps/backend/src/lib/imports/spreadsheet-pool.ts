import type { SpreadsheetResult, SpreadsheetTask } from '../../workers/spreadsheet.worker'
import { ApiError } from '../api-error'
import { createWorkerPool } from '../worker-pool'
import type { ParsedSpreadsheet } from './parse-spreadsheet'

export const SPREADSHEET_THREAD_COUNT = 2

// A small workbook can describe billions of empty cells, so time and memory are bounded as well.
const PARSE_TIMEOUT_MS = 20_000
const MAX_HEAP_MB = 512

const spreadsheetPool = createWorkerPool<SpreadsheetTask, SpreadsheetResult>('spreadsheet', {
  maxThreads: SPREADSHEET_THREAD_COUNT,
  idleTimeout: 30_000,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
})

function isOutOfMemory(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY'
}

/** Runs `parseSpreadsheet` off the request thread. */
export async function parseSpreadsheetInWorker(task: SpreadsheetTask): Promise<ParsedSpreadsheet> {
  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS)
  const result = await spreadsheetPool.run(task, { signal }).catch((error: unknown) => {
    throw signal.aborted || isOutOfMemory(error) ? new ApiError('TABLE_TOO_LARGE') : error
  })
  if ('error' in result) throw new ApiError(result.error.code, result.error)
  return result.spreadsheet
}
