import type { ListingStatus } from '@pulang/shared/rules/listing-lifecycle'
import { buildListingRows } from '../listing-rows'

const STATUSES: ListingStatus[] = ['draft', 'available', 'available', 'available', 'adopted']
const LISTINGS = STATUSES.map((status, index) => ({ id: String(index), status }))

test('a row ends when it is full or the status changes', () => {
  const rowIds = buildListingRows(LISTINGS, 2).map(({ listings }) => listings.map(({ id }) => id))
  expect(rowIds).toEqual([['0'], ['1', '2'], ['3'], ['4']])
})

test('only the first row of each status is marked', () => {
  const marks = buildListingRows(LISTINGS, 2).map(({ isFirstOfStatus }) => isFirstOfStatus)
  expect(marks).toEqual([true, true, false, true])
})
