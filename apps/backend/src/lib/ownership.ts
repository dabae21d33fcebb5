import { ApiError } from './api-error'

/** Another user's private record gives NOT_FOUND, so that its existence is not revealed. */
export function requireOwned<Row extends { ownerId: string }>(
  row: Row | undefined,
  userId: string,
  isPublic: (row: Row) => boolean,
): Row {
  if (row?.ownerId === userId) return row
  throw new ApiError(row && isPublic(row) ? 'FORBIDDEN' : 'NOT_FOUND')
}
