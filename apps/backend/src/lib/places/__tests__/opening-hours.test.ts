import type { StateName } from '@pulang/shared/geo/states'
import { getMinuteOfWeek, getOpenStatus } from '@pulang/shared/rules/weekly-schedule'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatMalaysiaDate } from '../../malaysia-date'
import { compileHours } from '../opening-hours'

/** `localTime` is Malaysian. */
function getStatusAt(hours: string, localTime: string, state: StateName = 'Selangor') {
  const now = new Date(`${localTime}+08:00`)
  const { schedule } = compileHours(hours, state, formatMalaysiaDate(now))
  return getOpenStatus(schedule, getMinuteOfWeek(now))
}

// 2027-01-11 is a Monday, and 2027-08-31, National Day, is a Tuesday.
test.each([
  ['24/7', '2027-01-11T03:00', 'open'],
  ['Mo-Fr 09:00-13:00,14:00-18:00', '2027-01-11T13:30', 'closed'],
  ['Mo-Fr 09:00-13:00,14:00-18:00', '2027-01-11T14:00', 'open'],
  ['Su 18:00-02:00', '2027-01-11T01:59', 'open'],
  ['Su 18:00-02:00', '2027-01-11T02:00', 'closed'],
  ['Su 18:00-2:00', '2027-01-11T01:00', 'open'],
  ['Mon-Fri 9am-6pm', '2027-01-11T17:00', 'open'],
  ['Isnin-Jumaat 9:00-18:00', '2027-01-11T17:00', 'open'],
  ['Mo "by appointment"', '2027-01-11T10:00', 'unknown'],
  ['Mo[1] 09:00-18:00', '2027-01-11T10:00', 'closed'],
  ['Mo-Fr 09:00-18:00; PH off', '2027-08-30T10:00', 'open'],
  ['Mo-Fr 09:00-18:00; PH off', '2027-08-31T10:00', 'closed'],
  ['Mo-Sa 09:00-18:00; Su,PH 09:00-12:00', '2027-08-31T11:00', 'open'],
  ['Mo-Sa 09:00-18:00; Su,PH 09:00-12:00', '2027-08-31T13:00', 'closed'],
  ['PH 20:00-02:00', '2027-09-01T01:00', 'open'],
  ['Mo-Fr 09:00-18:00; public holidays closed', '2027-08-31T10:00', 'closed'],
])('"%s" at %s is %s', (hours, localTime, expected) => {
  expect(getStatusAt(hours, localTime)).toBe(expected)
})

test.each([
  ['Sarawak', 'closed'],
  ['Selangor', 'open'],
] as const)('"PH off" on Gawai in %s is %s', (state, expected) => {
  expect(getStatusAt('09:00-18:00; PH off', '2027-06-01T10:00', state)).toBe(expected)
})

test.each([
  ['Thaipusam', '2027-01-22', 'Selangor', 'closed'],
  ['Thaipusam', '2027-01-22', 'Sabah', 'open'],
  ['the eve of Aidilfitri', '2027-03-09', 'Selangor', 'open'],
  ['the second day of Aidilfitri', '2027-03-11', 'Selangor', 'closed'],
  ['Wesak', '2027-05-20', 'Sarawak', 'closed'],
  ["the Sultan's birthday", '2027-09-29', 'Kelantan', 'closed'],
  ["the former date of the Sultan's birthday", '2027-11-11', 'Kelantan', 'open'],
  ['the Monday after a Sunday holiday', '2027-08-16', 'Selangor', 'unknown'],
  ['an Aidiladha that is not gazetted yet', '2035-02-20', 'Selangor', 'unknown'],
  ['a Deepavali that is not gazetted yet', '2035-10-30', 'Selangor', 'unknown'],
] as const)('"PH off" on %s (%s) in %s is %s', (_name, date, state, expected) => {
  expect(getStatusAt('09:00-18:00; PH off', `${date}T10:00`, state)).toBe(expected)
})

test.each([
  ['10:00', 'open'],
  ['13:00', 'unknown'],
  ['19:00', 'closed'],
])('on a possible holiday with shorter hours, %s is %s', (time, expected) => {
  expect(getStatusAt('09:00-18:00; PH 09:00-12:00', `2027-08-16T${time}`)).toBe(expected)
})

test.each(['10AM', 'Mo-Sa 07-:00-11:00', 'call us', 'Mo-Fr 9-5', 'Mo-Fr 9:00-5:30'])(
  '"%s" has no schedule',
  (hours) => {
    expect(compileHours(hours, 'Selangor', '2027-01-11').schedule).toBeNull()
  },
)

test.each([
  ['Mo-Fr 09:00-18:00', false],
  ['Mo-Fr 09:00-18:00; PH off', true],
  ['Mo-Fr 09:00-18:00; Dec 25 off', true],
])('"%s" has isDateDependent %s', (hours, expected) => {
  expect(compileHours(hours, 'Selangor', '2027-01-11').isDateDependent).toBe(expected)
})

test('weekly hours compile to the same schedule on every day of the week', () => {
  const time = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:30`)
  const weekdays = fc.constantFrom('Mo-Fr', 'Sa,Su', 'Th-Tu', 'Su')
  fc.assert(
    fc.property(weekdays, time, time, fc.integer({ min: 12, max: 17 }), (days, start, end, day) => {
      const hours = `${days} ${start}-${end}`
      expect(compileHours(hours, 'Perak', `2027-01-${day}`)).toEqual(
        compileHours(hours, 'Perak', '2027-01-11'),
      )
    }),
  )
})
