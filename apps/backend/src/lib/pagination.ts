import type { Page } from '@pulang/shared/contracts/endpoint'
import { idSchema, timestampSchema } from '@pulang/shared/contracts/fields'
import { z } from 'zod'
import { ApiError } from './api-error'

/** The sort key of the last row of a page ordered by time, then id. */
export const timeCursorSchema = z.tuple([timestampSchema.endsWith('Z'), idSchema])
export type TimeCursor = z.output<typeof timeCursorSchema>

/** The sort key of the last row of a page ordered by distance, then id. */
export const distanceCursorSchema = z.tuple([z.number(), idSchema])
export type DistanceCursor = z.output<typeof distanceCursorSchema>

export function decodeCursor<Cursor>(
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

/** `rows` must be queried with `limit + 1`; the extra row signals that another page exists. */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  mapping: { getCursor: (row: Row) => unknown; toItem: (row: Row) => Item },
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined
  return {
    data: rows.slice(0, limit).map((row) => mapping.toItem(row)),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(mapping.getCursor(lastRow))).toString('base64url')
      : null,
  }
}
