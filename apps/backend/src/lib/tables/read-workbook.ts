import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped, type Zippable } from 'fflate'
import readExcelFile, { type CellValue } from 'read-excel-file/node'
import { ApiError } from '../api-error'
import { buildTableRow, MAX_ROW_COUNT, type Sheet } from './sheet'

const MAX_DECOMPRESSED_BYTES = 50 * 1024 * 1024

// fflate never inflates an entry past its declared size, so a false size cannot exceed the limit.
function extractXmlEntries(content: Buffer): Unzipped {
  let totalBytes = 0
  return unzipSync(content, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false
      totalBytes += Math.max(size, originalSize)
      if (totalBytes > MAX_DECOMPRESSED_BYTES) throw new ApiError('TABLE_TOO_LARGE')
      return true
    },
  })
}

// The library reads an error such as #DIV/0! as a blank cell, which would go unreported.
function retypeErrorCellsAsText(entries: Unzipped): Zippable {
  const retypeCells = (xml: Uint8Array): Uint8Array =>
    strToU8(strFromU8(xml).replace(/(<c [^<>]*\bt=)"e"/g, '$1"str"'))
  return Object.fromEntries(Object.entries(entries).map(([name, xml]) => [name, retypeCells(xml)]))
}

function formatCell(value: CellValue | null): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '')
}

/** Returns the worksheets of an .xlsx file. Dates become YYYY-MM-DD. */
export async function readWorkbook(content: Buffer): Promise<Sheet[]> {
  try {
    const boundedArchive = zipSync(retypeErrorCellsAsText(extractXmlEntries(content)), { level: 0 })
    const worksheets = await readExcelFile(Buffer.from(boundedArchive))
    return worksheets.map(({ sheet, data }) => {
      const rows = data.flatMap((row, index) => buildTableRow(row.map(formatCell), index + 1) ?? [])
      if (rows.length > MAX_ROW_COUNT) throw new ApiError('TABLE_TOO_LARGE')
      return { name: sheet, rows }
    })
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('TABLE_UNREADABLE')
  }
}
