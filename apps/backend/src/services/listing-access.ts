import { isPublicStatus } from '@pulang/shared/rules/listing-lifecycle'
import type { ListingRow } from '../db/listings'
import { ApiError } from '../lib/api-error'
import { requireOwned } from '../lib/ownership'
import type { Actor } from './context'

export function requirePublicListing(row: ListingRow | undefined): ListingRow {
  if (!row || !isPublicStatus(row.visibleStatus)) throw new ApiError('NOT_FOUND')
  return row
}

export function requireOwnListing(row: ListingRow | undefined, actor: Actor): ListingRow {
  return requireOwned(row, actor.id, ({ visibleStatus }) => isPublicStatus(visibleStatus))
}

export function assertNotHidden(row: ListingRow): void {
  if (row.visibleStatus === 'hidden') throw new ApiError('ITEM_HIDDEN')
}
