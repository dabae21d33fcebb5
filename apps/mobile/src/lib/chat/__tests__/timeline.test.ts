import { buildTimeline } from '../timeline'

describe('the payment warning', () => {
  const buildRequest = (senderId: string) => ({
    senderId,
    text: 'Pay a deposit',
    createdAt: '2027-01-08T04:00:00Z',
  })
  const listWarnings = (senderIds: string[]) =>
    buildTimeline(senderIds.map(buildRequest), 'peer').map((entry) => entry.hasPaymentWarning)

  test('is shown once for consecutive requests', () => {
    expect(listWarnings(['peer', 'peer'])).toEqual([true, false])
  })

  test('is not shown to the sender', () => {
    expect(listWarnings(['user'])).toEqual([false])
  })
})
