import { expect, test } from 'vitest'
import {
  countMinutesToNextChange,
  getMinuteOfWeek,
  getOpenStatus,
  listDayPeriods,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  type WeeklySchedule,
} from '../weekly-schedule'

const SUNDAY = 6
const SUNDAY_NIGHT: WeeklySchedule = {
  open: [[MINUTES_PER_WEEK - 120, MINUTES_PER_WEEK + 120]],
  uncertain: [],
}
const ALWAYS_OPEN: WeeklySchedule = { open: [[0, MINUTES_PER_WEEK]], uncertain: [] }

test('the week starts at Monday midnight in Malaysia', () => {
  expect(getMinuteOfWeek(new Date('2027-01-10T16:00:00Z'))).toBe(0)
})

test.each([
  [119, 'open'],
  [120, 'closed'],
])('a Sunday night period at minute %i of Monday is %s', (minuteOfWeek, expected) => {
  expect(getOpenStatus(SUNDAY_NIGHT, minuteOfWeek)).toBe(expected)
})

test('the status is unknown without a schedule', () => {
  expect(getOpenStatus(null, 0)).toBe('unknown')
})

test('the closing time may lie in the next week', () => {
  expect(countMinutesToNextChange(SUNDAY_NIGHT, MINUTES_PER_WEEK - 60)).toBe(180)
})

test('a closed place changes at its next opening', () => {
  expect(countMinutesToNextChange(SUNDAY_NIGHT, MINUTES_PER_WEEK - 150)).toBe(30)
})

test('a place that is always open has no next change', () => {
  expect(countMinutesToNextChange(ALWAYS_OPEN, 500)).toBeUndefined()
})

test('an overnight period is listed whole under the day that it starts', () => {
  expect(listDayPeriods(SUNDAY_NIGHT.open, SUNDAY)).toEqual([[22 * 60, 26 * 60]])
})

test('a period of several days is split at midnight', () => {
  expect(listDayPeriods(ALWAYS_OPEN.open, SUNDAY)).toEqual([[0, MINUTES_PER_DAY]])
})
