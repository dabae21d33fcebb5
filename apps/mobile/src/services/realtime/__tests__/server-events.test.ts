import { listingsApi } from '@pulang/shared/contracts/listings'
import { ordersApi } from '@pulang/shared/contracts/orders'
import { buildQueryKey, queryClient } from '../../query-client'
import { applyServerEvent } from '../server-events'

test.each([
  ['account', listingsApi.listOwnListings],
  ['orders', ordersApi.listOwnOrders],
])('a notification of category %s makes its subject stale', (category, endpoint) => {
  const queryKey = buildQueryKey(endpoint)
  queryClient.setQueryData(queryKey, [])
  applyServerEvent({ type: 'notification.new', notification: { category, path: '/' } })
  expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true)
})
