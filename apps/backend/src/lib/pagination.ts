import type { Page } from '@pulang/shared/contracts/endpoint'
import { idSchema, timestampSchema, type PageQuery } from '@pulang/shared/contracts/fields'
import { z } from 'zod'
import { ApiError } from './api-error'

// PostgreSQL rejects some fractions and offsets that ISO 8601 allows, so only our own form is read.
const cursorTimeSchema = timestampSchema.pipe(z.iso.datetime({ precision: 3 }))

/** The sort key of the last row of a page ordered by time, then id. */
export const timeCursorSchema = z.tuple([cursorTimeSchema, idSchema])
export type TimeCursor = z.output<typeof timeCursorSchema>

/** The sort key of the last row of a page ordered by distance, then id. */
export const distanceCursorSchema = z.tuple([z.number(), idSchema])
export type DistanceCursor = z.output<typeof distanceCursorSchema>

/** The rows to query for one page: up to `rowCount` of those that follow `cursor`. */
export interface PageRange<Cursor = TimeCursor> {
  cursor: Cursor | undefined
  rowCount: number
}

interface PageSource<Cursor, Row> {
  cursorSchema: z.ZodType<Cursor>
  listRows: (range: PageRange<Cursor>) => Promise<Row[]>
  getCursor: (row: Row) => unknown
}

function decodeCursor<Cursor>(
  cursor: string | undefined,
  schema: z.ZodType<Cursor>,
): Cursor | undefined {
  if (cursor === undefined) return undefined
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    throw new ApiError('INVALID_CURSOR')
  }
}

function encodeCursor(cursor: unknown): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url')
}

export async function loadPage<Cursor, Row>(
  { cursor, limit }: PageQuery,
  { cursorSchema, listRows, getCursor }: PageSource<Cursor, Row>,
): Promise<Page<Row>> {
  // The extra row signals that another page exists.
  const rows = await listRows({ cursor: decodeCursor(cursor, cursorSchema), rowCount: limit + 1 })
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined
  return {
    data: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor(getCursor(lastRow)) : null,
  }
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { data: page.data.map((row) => toItem(row)), nextCursor: page.nextCursor }
}
