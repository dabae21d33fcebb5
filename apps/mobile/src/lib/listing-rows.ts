import type { ListingStatus } from '@pulang/shared/rules/listing-lifecycle'

export interface ListingRow<Listing> {
  id: string
  status: ListingStatus
  isFirstOfStatus: boolean
  listings: Listing[]
}

/** Splits `listings`, which are sorted by status, into grid rows. Each status starts a new row. */
export function buildListingRows<Listing extends { id: string; status: ListingStatus }>(
  listings: readonly Listing[],
  columnCount: number,
): ListingRow<Listing>[] {
  const rows: ListingRow<Listing>[] = []
  for (const listing of listings) {
    const { id, status } = listing
    const lastRow = rows.at(-1)
    if (lastRow?.status === status && lastRow.listings.length < columnCount) {
      lastRow.listings.push(listing)
    } else {
      rows.push({ id, status, isFirstOfStatus: lastRow?.status !== status, listings: [listing] })
    }
  }
  return rows
}
