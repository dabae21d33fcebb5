import { COLOURS, GENDERS } from '@pulang/shared/rules/pets'
import { addDays } from 'date-fns/addDays'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { PETALING_JAYA } from '../../../../test/builders/points'
import { moveNorth } from '../../../../test/builders/reports'
import { rankMatches, type MatchProfile } from '../match-ranking'

const LOST: MatchProfile = {
  ...PETALING_JAYA,
  id: 'lost',
  type: 'lost',
  gender: 'male',
  colours: ['orange', 'white'],
  microchip: '458098500123456',
  seenAt: '2026-03-01T00:00:00.000Z',
}
const FOUND: MatchProfile = { ...LOST, id: 'found', type: 'found', microchip: null }

const shiftTime = (days: number) => addDays(LOST.seenAt, days).toISOString()

const anyFoundReport = fc
  .record({
    lat: fc.double({ min: 1, max: 7, noNaN: true }),
    gender: fc.constantFrom(...GENDERS),
    colours: fc.subarray([...COLOURS], { maxLength: 3 }),
    seenAt: fc.integer({ min: -90, max: 90 }).map(shiftTime),
  })
  .map((fields): MatchProfile => ({ ...FOUND, id: 'generated', ...fields }))

function rankIds(candidates: MatchProfile[], similarities?: Map<string, number>) {
  return rankMatches(LOST, candidates, similarities).map(({ candidate }) => candidate.id)
}

test.for<[string, Partial<MatchProfile>]>([
  ['further away', moveNorth(PETALING_JAYA, 3)],
  ['found later', { seenAt: shiftTime(10) }],
  ['with fewer shared colours', { colours: ['orange'] }],
  ['of unknown gender', { gender: 'unknown' }],
])('a candidate %s ranks lower', ([, fields]) => {
  expect(rankIds([{ ...FOUND, ...fields, id: 'other' }, FOUND])).toEqual(['found', 'other'])
})

test.for<[string, Partial<MatchProfile>]>([
  ['over 5 km away', moveNorth(PETALING_JAYA, 6)],
  ['found before the pet was lost', { seenAt: shiftTime(-3) }],
  ['of other colours', { colours: ['black'] }],
  ['of the other gender', { gender: 'female' }],
  ['with another microchip', { microchip: '458098500999999' }],
])('a candidate %s is not strong', ([, fields]) => {
  expect(rankMatches(LOST, [{ ...FOUND, ...fields }])).toMatchObject([{ isStrong: false }])
})

test('similar photos raise the rank', () => {
  const candidates = [FOUND, { ...FOUND, id: 'lookalike' }]
  expect(rankIds(candidates, new Map([['lookalike', 0.7]]))).toEqual(['lookalike', 'found'])
})

test('very similar photos are a reason, with no figure', () => {
  const [match] = rankMatches(LOST, [FOUND], new Map([['found', 0.9]]))
  expect(match.reasons).toContainEqual({ code: 'looks' })
})

test('the same microchip always ranks first', () => {
  fc.assert(
    fc.property(anyFoundReport, (report) => {
      const candidates = [FOUND, { ...report, microchip: LOST.microchip }]
      expect(rankIds(candidates, new Map([['found', 1]]))[0]).toBe(report.id)
    }),
  )
})

test('a pair has the same score from either side', () => {
  fc.assert(
    fc.property(anyFoundReport, (report) => {
      expect(rankMatches(LOST, [report])[0]?.score).toBe(rankMatches(report, [LOST])[0]?.score)
    }),
  )
})
