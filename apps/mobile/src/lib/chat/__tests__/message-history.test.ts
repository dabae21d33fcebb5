import fc from 'fast-check'
import { addNewerMessages, addOlderPage } from '../message-history'

function buildPage(lastSequence: number, messageCount: number) {
  const length = Math.min(messageCount, lastSequence)
  const data = Array.from({ length }, (_unused, index) => ({ sequence: lastSequence - index }))
  return { data, nextCursor: null }
}

test('pages in any order leave no gap and no duplicate', () => {
  const stepArbitrary = fc.tuple(
    fc.boolean(),
    fc.integer({ min: 1, max: 12 }),
    fc.integer({ min: 1, max: 4 }),
  )
  fc.assert(
    fc.property(fc.array(stepArbitrary), (steps) => {
      const { data } = steps.reduce(
        (history, [isOlder, lastSequence, messageCount]) => {
          const page = buildPage(lastSequence, messageCount)
          return isOlder
            ? addOlderPage(history, page)
            : (addNewerMessages(history, page.data) ?? page)
        },
        buildPage(5, 2),
      )
      expect(data).toEqual(buildPage(data[0].sequence, data.length).data)
    }),
  )
})

test('a message after a missed one is not added', () => {
  expect(addNewerMessages(buildPage(2, 2), [{ sequence: 4 }])).toBeUndefined()
})
