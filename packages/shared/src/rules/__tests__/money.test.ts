import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatRinggit, parseRinggit } from '../money'

test('a formatted amount parses back to the same sen', () => {
  fc.assert(fc.property(fc.nat(), (sen) => parseRinggit(formatRinggit(sen)) === sen))
})

test('formats thousands and sen', () => {
  expect([5000, 1205, 125_000].map(formatRinggit)).toEqual(['RM50', 'RM12.05', 'RM1,250'])
})

test.each([
  ['50', 5000],
  ['rm 19.9', 1990],
  ['12,50', 1250],
  ['MYR 1,250.05', 125_005],
  ['1.234', undefined],
  ['-5', undefined],
  ['', undefined],
])('parses %j as %s', (text, expectedSen) => {
  expect(parseRinggit(text)).toBe(expectedSen)
})
