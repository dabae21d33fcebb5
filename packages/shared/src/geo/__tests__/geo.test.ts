import fc from 'fast-check'
import { expect, test } from 'vitest'
import { computeDistanceKm } from '../distance'
import { toCellCentre } from '../grid'
import { STATE_CAPITALS } from '../states'

const points = fc.record({
  lat: fc.double({ min: 0.8, max: 7.4, noNaN: true }),
  lng: fc.double({ min: 99.6, max: 119.3, noNaN: true }),
})

test('Kuala Lumpur is about 294 km from George Town', () => {
  const { 'Kuala Lumpur': from, 'Pulau Pinang': to } = STATE_CAPITALS
  expect(computeDistanceKm(from, to)).toBeCloseTo(293.5, 0)
})

test.each([
  ['report', 0.36],
  ['listing', 1.42],
] as const)('the %s grid moves a point by at most %d km', (grid, maxDistanceKm) => {
  fc.assert(
    fc.property(
      points,
      (point) => computeDistanceKm(point, toCellCentre(point, grid)) <= maxDistanceKm,
    ),
  )
})

test('snapping is idempotent', () => {
  fc.assert(
    fc.property(points, (point) => {
      const centre = toCellCentre(point, 'report')
      expect(toCellCentre(centre, 'report')).toEqual(centre)
    }),
  )
})
