import { act, renderHook } from '@testing-library/react-native'
import { useListingSelection } from '../use-listing-selection'

const COUNTS = { draft: 3, available: 4, quiet: 2, archived: 5 }

function renderSelector(filters = {}) {
  return renderHook(() => useListingSelection(filters, COUNTS)).result
}

test('only the selected drafts count as publishable', () => {
  const selector = renderSelector()
  act(() => selector.current.toggleListing({ id: 'oyen', status: 'draft' }))
  act(() => selector.current.toggleListing({ id: 'milo', status: 'available' }))
  expect(selector.current.countChangeable('available')).toBe(1)
})

test('a draft excluded from "Select all" does not count as publishable', () => {
  const selector = renderSelector()
  act(() => selector.current.selectAll())
  act(() => selector.current.toggleListing({ id: 'oyen', status: 'draft' }))
  expect(selector.current.countChangeable('available')).toBe(2)
})

test.each([
  [undefined, 7],
  ['quiet', 2],
  ['archived', 0],
])('"Select all" with the filter %s has %i listings to archive', (status, expectedCount) => {
  const selector = renderSelector({ status })
  act(() => selector.current.selectAll())
  expect(selector.current.countChangeable('archived')).toBe(expectedCount)
})
