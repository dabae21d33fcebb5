import { isPublicStatus, type ListingStatus } from '@pulang/shared/rules/listing-lifecycle'
import { ApiError, requireFound } from '../api-error'

/** Another user's private listing gives NOT_FOUND, so that its existence is not revealed. */
export function requireOwnListing<Row extends { ownerId: string; visibleStatus: ListingStatus }>(
  row: Row | undefined,
  userId: string,
): Row {
  const listing = requireFound(row)
  if (listing.ownerId === userId) return listing
  throw new ApiError(isPublicStatus(listing.visibleStatus) ? 'FORBIDDEN' : 'NOT_FOUND')
}
