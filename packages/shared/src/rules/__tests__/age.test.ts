import fc from 'fast-check'
import { expect, test } from 'vitest'
import { AGE_BANDS, computeAgeMonths, computeBirthDayRange, estimateBirthDay } from '../age'

const dates = fc.date({ min: new Date('2020'), max: new Date('2050'), noInvalidDate: true })

test('an age reads back unchanged on the day that it is entered', () => {
  fc.assert(
    fc.property(fc.nat(300), dates, (ageMonths, now) => {
      expect(computeAgeMonths(estimateBirthDay(ageMonths, now), now)).toBe(ageMonths)
    }),
  )
})

test('an age advances with time', () => {
  const birthDay = estimateBirthDay(2, new Date('2027-01-10'))
  expect(computeAgeMonths(birthDay, new Date('2027-04-15'))).toBe(5)
})

test.each([
  [0, 'baby'],
  [3, 'baby'],
  [4, 'junior'],
  [11, 'junior'],
  [12, 'young'],
  [35, 'young'],
  [36, 'adult'],
  [83, 'adult'],
  [84, 'senior'],
  [300, 'senior'],
])('%i months lies only in the %s band', (ageMonths, expectedBand) => {
  const now = new Date('2027-01-10')
  const birthDay = estimateBirthDay(ageMonths, now)
  const bands = AGE_BANDS.filter((band) => {
    const { min, max } = computeBirthDayRange(band, now)
    return birthDay >= min && birthDay <= max
  })
  expect(bands).toEqual([expectedBand])
})
