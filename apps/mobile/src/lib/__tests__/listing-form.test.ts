import { EMPTY_LISTING_FIELDS } from '@pulang/shared/contracts/listings'
import { MAX_AGE_MONTHS } from '@pulang/shared/rules/age'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import fc from 'fast-check'
import { listingFormSchema, toListingFormValues } from '../listing-form'
import { applyCity, applyState } from '../listing-location'

const KUALA_LUMPUR = {
  city: 'Kuala Lumpur',
  state: 'Kuala Lumpur',
  lat: 3.14,
  lng: 101.69,
} as const
const PETALING_JAYA = { city: 'Petaling Jaya', state: 'Selangor', lat: 3.11, lng: 101.61 } as const
const SEKINCHAN = { city: 'Sekinchan', state: 'Selangor', lat: 3.5, lng: 101.1 } as const
const TOWNS = [KUALA_LUMPUR, PETALING_JAYA, SEKINCHAN]

test('any age and fee pass through the form unchanged', () => {
  const fieldsArbitrary = fc.record({
    ageMonths: fc.option(fc.nat({ max: MAX_AGE_MONTHS })),
    feeSen: fc.nat({ max: LISTING_LIMITS.maxFeeSen }),
  })
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      expect(listingFormSchema.parse(toListingFormValues(fields))).toEqual({
        ...EMPTY_LISTING_FIELDS,
        ...fields,
      })
    }),
  )
})

test.each([
  ['age', { years: '1.5', months: '' }],
  ['age', { years: '25', months: '1' }],
  ['fee', 'free'],
  ['fee', '5000.01'],
  ['name', 'a'.repeat(31)],
])('an invalid %s is reported on its field: %j', (name, value) => {
  const { error } = listingFormSchema.safeParse({ ...toListingFormValues({}), [name]: value })
  expect(error.issues).toMatchObject([{ path: [name] }])
})

test('correcting the state near a border keeps the point', () => {
  expect(applyState(KUALA_LUMPUR, 'Selangor', TOWNS)).toEqual({
    ...KUALA_LUMPUR,
    state: 'Selangor',
  })
})

test('choosing a distant state clears the town and the point', () => {
  expect(applyState(KUALA_LUMPUR, 'Sabah', TOWNS)).toEqual({
    state: 'Sabah',
    city: '',
    lat: null,
    lng: null,
  })
})

test('typing a neighbourhood keeps the point', () => {
  expect(applyCity(PETALING_JAYA, 'SS2', TOWNS)).toEqual({ ...PETALING_JAYA, city: 'SS2' })
})

test('typing a distant town moves the point', () => {
  expect(applyCity(PETALING_JAYA, 'Sekinchan', TOWNS)).toEqual(SEKINCHAN)
})
