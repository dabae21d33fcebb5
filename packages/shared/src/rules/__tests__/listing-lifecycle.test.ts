import { expect, test } from 'vitest'
import { canChangeStatus, findMissingRequirements, LIFECYCLE_STATUSES } from '../listing-lifecycle'

const completeListing = {
  name: 'Milo',
  species: 'cat',
  state: 'Selangor',
  description: 'x'.repeat(50),
  photoIds: ['photo'],
}

test.each([
  ['draft', ['available', 'archived']],
  ['available', ['reserved', 'adopted', 'archived']],
  ['reserved', ['available', 'adopted', 'archived']],
  ['adopted', ['archived']],
  ['archived', []],
  ['hidden', []],
] as const)('%s can change to %j', (from, expectedStatuses) => {
  expect(LIFECYCLE_STATUSES.filter((to) => canChangeStatus(from, to))).toEqual(expectedStatuses)
})

test('a complete listing has no missing requirement', () => {
  expect(findMissingRequirements(completeListing)).toEqual([])
})

test('the description length counts code points, not UTF-16 units', () => {
  const description = '🐈'.repeat(49)
  expect(findMissingRequirements({ ...completeListing, description })).toEqual(['description'])
})
