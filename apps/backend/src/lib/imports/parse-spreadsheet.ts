import type {
  FileColumn,
  ImportOptions,
  ImportProblem,
  ImportQuestion,
  ImportResult,
} from '@pulang/shared/contracts/imports'
import { IMPORT_COLUMNS, IMPORT_LIMITS, type ImportColumn } from '@pulang/shared/rules/imports'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { ApiError } from '../api-error'
import { hasExtraCells, isBlankCell, normalizeNumber } from '../tables/cells'
import { readTable } from '../tables/read-table'
import { detectColumns, findImportColumn } from './columns'
import { createImportKeyBuilder, hashValues, type ValueHashes } from './identify-rows'
import { findHeaderAgeUnit, parseAge } from './parse-age'
import { inferDateOrder, parseDate } from './parse-date'
import { parseRow, type ImportedValues, type RowTexts, type RowValues } from './parse-row'
import { isUnavailableStatus, parseText } from './parse-values'
import { buildProblem, toExcerpt } from './problems'
import {
  isPrivateHeader,
  isShelterManagerExport,
  readShelterManagerRows,
  type AnimalRow,
} from './shelter-manager'

export interface ParsedRow extends RowValues {
  rowNumber: number
  code: string | null
  importKey: string
  valueHashes: ValueHashes
  /** Has a key for a blank species or state, even if no default was chosen for it. */
  defaults: Pick<ImportedValues, 'species' | 'state'>
  photoFileNames: string[]
  /** Why the row cannot be imported, if it cannot. */
  rejection?: ImportProblem
}

export interface ParsedSpreadsheet extends Omit<ImportResult, 'rows'> {
  rows: ParsedRow[]
}

interface TextRow extends AnimalRow {
  texts: RowTexts
}

const IDENTIFYING_COLUMNS: ImportColumn[] = ['code', 'name', 'species', 'description']
const FREE_TEXT_COLUMNS: ImportColumn[] = ['name', 'breed', 'city']
// Bounds the work of the value parsers. It exceeds every limit but the description's.
const MAX_SHORT_CELL_LENGTH = 1000

function assertIdentifiable(headers: string[], columns: (ImportColumn | null)[]): void {
  if (IDENTIFYING_COLUMNS.some((column) => columns.includes(column))) return
  throw new ApiError('TABLE_COLUMNS_MISSING', {
    message: `No header names any of: ${IDENTIFYING_COLUMNS.join(', ')}. Rename one, or set columns.`,
    fields: Object.fromEntries(headers.entries()),
  })
}

function readTexts({ cells }: AnimalRow, columns: (ImportColumn | null)[]): RowTexts {
  const entries = IMPORT_COLUMNS.map((column) => {
    const cell = cells[columns.indexOf(column)] ?? ''
    if (isBlankCell(cell)) return [column, '']
    if (column === 'description') return [column, cell]
    const singleLine = cell.replaceAll('\n', column === 'photos' ? ',' : ' ')
    const text = FREE_TEXT_COLUMNS.includes(column) ? singleLine : normalizeNumber(singleLine)
    return [column, parseText(text, MAX_SHORT_CELL_LENGTH).value]
  })
  return Object.fromEntries(entries) as RowTexts
}

function findRejection(
  row: TextRow,
  headers: string[],
  firstRowNumber: number,
): ImportProblem | undefined {
  const { code, status } = row.texts
  if (hasExtraCells(row, headers)) return buildProblem('extra_cells')
  if (code.length > IMPORT_LIMITS.maxCodeLength) return buildProblem('code_too_long', 'code', code)
  if (firstRowNumber !== row.rowNumber) {
    return buildProblem('duplicate_code', 'code', String(firstRowNumber))
  }
  return row.isUnavailable || isUnavailableStatus(status)
    ? buildProblem('not_adoptable')
    : undefined
}

function splitFileNames(text: string): string[] {
  const fileNames = text.split(/[,;|]/).map((fileName) => fileName.trim())
  return fileNames.filter(Boolean).slice(0, LISTING_LIMITS.maxPhotoCount)
}

function parseRows(
  rows: TextRow[],
  headers: string[],
  options: ImportOptions,
  now: Date,
): ParsedRow[] {
  const buildImportKey = createImportKeyBuilder()
  const firstRowNumbers = new Map<string, number>()
  return rows.map((row) => {
    const { rowNumber, texts } = row
    const rowValues = parseRow(texts, options, now)
    const valueHashes = hashValues(rowValues)
    const importKey = buildImportKey(texts.code, valueHashes)
    const firstRowNumber = firstRowNumbers.get(importKey) ?? rowNumber
    firstRowNumbers.set(importKey, firstRowNumber)
    const namesState =
      'state' in rowValues.values || rowValues.problems.some(({ column }) => column === 'state')
    return {
      ...rowValues,
      rowNumber,
      code: texts.code ? toExcerpt(texts.code) : null,
      importKey,
      valueHashes,
      defaults: {
        ...(!texts.species && { species: options.defaultSpecies }),
        ...(!namesState && { state: options.defaultState }),
      },
      photoFileNames: splitFileNames(texts.photos),
      rejection: findRejection(row, headers, firstRowNumber),
    }
  })
}

/** `implied` holds the options that the file itself settles. */
function listQuestions(
  textRows: TextRow[],
  rows: ParsedRow[],
  implied: ImportOptions,
): ImportQuestion[] {
  const acceptedRows = rows.filter(({ rejection }) => !rejection)
  const isRelevant: Partial<Record<ImportQuestion, boolean>> = {
    ageUnit: textRows.some(
      ({ texts }) => parseAge(texts.age, implied.ageUnit).problem === 'ambiguous_age_unit',
    ),
    dateOrder: textRows.some(
      ({ texts }) => parseDate(texts.birthDate, implied.dateOrder).problem === 'ambiguous_date',
    ),
    defaultSpecies: acceptedRows.some(({ defaults }) => 'species' in defaults),
    defaultState: acceptedRows.some(({ defaults }) => 'state' in defaults),
  }
  return (Object.keys(isRelevant) as ImportQuestion[]).filter((question) => isRelevant[question])
}

/** Reads a lister's CSV or .xlsx file, without the database. Failures are `ApiError`s. */
export async function parseSpreadsheet(
  content: Buffer,
  options: ImportOptions,
  now: Date,
): Promise<ParsedSpreadsheet> {
  const table = await readTable(content, { findColumn: findImportColumn, sheetName: options.sheet })
  const { headers } = table
  const isShelterManager = isShelterManagerExport(headers)
  const animalRows: AnimalRow[] = isShelterManager ? readShelterManagerRows(table) : table.rows
  const columns = options.columns?.slice(0, headers.length) ?? detectColumns(headers)
  assertIdentifiable(headers, columns)

  const textRows = animalRows
    .map((row) => ({ ...row, texts: readTexts(row, columns) }))
    .filter(({ texts }) => Object.values(texts).some(Boolean))
  if (textRows.length === 0) throw new ApiError('TABLE_EMPTY')
  if (textRows.length > IMPORT_LIMITS.maxAnimalCount) throw new ApiError('TABLE_TOO_MANY_ROWS')

  const implied: ImportOptions = {
    ageUnit: isShelterManager ? 'years' : findHeaderAgeUnit(headers[columns.indexOf('age')] ?? ''),
    dateOrder: inferDateOrder(
      textRows.flatMap(({ texts }) => [texts.birthDate, texts.vaccinated, texts.spayed]),
    ),
  }
  const rows = parseRows(textRows, headers, { ...implied, ...options }, now)
  const fileColumns = headers.map((header, index): FileColumn => ({
    header,
    example: toExcerpt(textRows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
    column: columns[index] ?? null,
    isPrivate: isShelterManager && isPrivateHeader(header),
  }))
  return {
    sheet: table.sheetName,
    sheets: table.sheetNames,
    columns: fileColumns,
    questions: listQuestions(textRows, rows, implied),
    rows,
  }
}
