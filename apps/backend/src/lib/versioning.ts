import { isDeepStrictEqual } from 'node:util'
import { ApiError } from './api-error'

/**
 * Returns whether an edit changes anything. A stale `baseVersion` throws VERSION_CONFLICT only
 * when it does, so retrying an edit whose response was lost succeeds.
 */
export function hasEffectiveChanges<Fields>(
  currentFields: Fields,
  editedFields: Fields,
  { version, baseVersion = version }: { version: number; baseVersion?: number },
): boolean {
  if (isDeepStrictEqual(currentFields, editedFields)) return false
  if (baseVersion !== version) throw new ApiError('VERSION_CONFLICT')
  return true
}
