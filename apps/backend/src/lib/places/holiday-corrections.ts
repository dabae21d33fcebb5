import { STATE_NAMES, type StateName } from '@pulang/shared/geo/states'

// What the date-holidays package lacks or has out of date.

export const STATE_RULE_CHANGES: Partial<
  Record<StateName, { removed: string[]; added: string[] }>
> = {
  Kelantan: { removed: ['11-11', '11-12'], added: ['09-29', '09-30', '9 Dhu al-Hijjah'] },
  Melaka: { removed: ['04-15', '1 Ramadan'], added: ['02-20', '3 Shawwal'] },
  Perlis: { removed: ['07-17'], added: ['05-17'] },
  Sabah: { removed: ['1st Saturday in October'], added: ['03-30'] },
}

export interface LunarFestival {
  name: string
  states: readonly StateName[]
  /** The first and last dates on which it can fall, as MM-DD. */
  dateRange: [string, string]
  /** The days of the Chinese lunar month on which it has fallen since 2005. */
  lunarDays: number[]
}

/** The package cannot compute these. It lists their dates for some years only. */
export const LUNAR_FESTIVALS: LunarFestival[] = [
  {
    name: 'Thaipusam',
    states: [
      'Johor',
      'Kuala Lumpur',
      'Negeri Sembilan',
      'Perak',
      'Pulau Pinang',
      'Putrajaya',
      'Selangor',
    ],
    dateRange: ['01-14', '02-14'],
    lunarDays: [13, 14, 15, 16, 17],
  },
  { name: 'Vesak Day', states: STATE_NAMES, dateRange: ['05-01', '05-31'], lunarDays: [15] },
  {
    name: 'Deepavali',
    states: STATE_NAMES.filter((state) => state !== 'Sarawak'),
    dateRange: ['10-17', '11-17'],
    lunarDays: [29, 30],
  },
]

/** The dates (MM-DD) of Islamic holidays and of LUNAR_FESTIVALS. Add each year once it is gazetted. */
export const GAZETTED_DATES: Record<number, Record<string, string[]>> = {
  2027: {
    Thaipusam: ['01-22'],
    'Vesak Day': ['05-20'],
    Deepavali: ['10-28'],
    '27 Rajab': ['01-06', '12-26'],
    '1 Ramadan': ['02-08'],
    '17 Ramadan': ['02-24'],
    '1 Shawwal': ['03-10'],
    '2 Shawwal': ['03-11'],
    '3 Shawwal': ['03-12'],
    '9 Dhu al-Hijjah': ['05-16'],
    '10 Dhu al-Hijjah': ['05-17'],
    '11 Dhu al-Hijjah': ['05-18'],
    '1 Muharram': ['06-06'],
    '6 Safar': ['07-11'],
    '12 Rabi al-awwal': ['08-15'],
  },
}
