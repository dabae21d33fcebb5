import type { ImportOptions } from '@pulang/shared/contracts/imports'
import { listingFieldsSchema } from '@pulang/shared/contracts/listings'
import { IMPORT_COLUMNS } from '@pulang/shared/rules/imports'
import fc from 'fast-check'
import Papa from 'papaparse'
import { describe, expect, test } from 'vitest'
import { detectColumns } from '../columns'
import { parseSpreadsheet } from '../parse-spreadsheet'

const NOW = new Date('2027-01-08T04:00:00Z')

type Cells = Record<string, string>

function parseRecords(records: Cells[], options: ImportOptions = {}) {
  const columns = [...new Set(records.flatMap(Object.keys))]
  return parseSpreadsheet(Buffer.from(Papa.unparse(records, { columns })), options, NOW)
}

async function parseCell(header: string, text: string, options?: ImportOptions) {
  const { rows } = await parseRecords([{ code: 'C1', name: 'Oyen', [header]: text }], options)
  return rows[0]
}

describe('headers', () => {
  test.each([
    ["Pet's Name", 'name'],
    ['NAMA KUCING', 'name'],
    ['Jantina / Gender', 'gender'],
    ['Spayed/Neutered?', 'spayed'],
    ['Adoption fee (RM)', 'fee'],
    ['Jenis Haiwan', 'species'],
    ['age_months', 'age'],
    ['No.', null],
    ['Owner name', null],
  ])('"%s" holds %s', (header, expected) => {
    expect(detectColumns([header])).toEqual([expected])
  })

  test('notes are not the description when a description exists', () => {
    expect(detectColumns(['Notes', 'Description'])).toEqual([null, 'description'])
  })

  test('the columns option overrides the headers', async () => {
    const { rows } = await parseRecords([{ name: 'Aina', Panggilan: 'Tam' }], {
      columns: [null, 'name'],
    })
    expect(rows[0].values).toEqual({ name: 'Tam' })
  })

  test('unrecognised headers are returned for remapping', async () => {
    await expect(parseRecords([{ A: '1', B: '2' }])).rejects.toMatchObject({
      code: 'TABLE_COLUMNS_MISSING',
      fields: { 0: 'A', 1: 'B' },
    })
  })
})

describe('values', () => {
  test.each([
    ['species', 'KUCING', { species: 'cat' }],
    ['species', 'anjing', { species: 'dog' }],
    ['species', '猫', { species: 'cat' }],
    ['gender', 'Jantan', { gender: 'male' }],
    ['gender', 'betina', { gender: 'female' }],
    ['vaccinated', 'Ya', { vaccinated: true }],
    ['vaccinated', '✓', { vaccinated: true }],
    ['vaccinated', '1.0', { vaccinated: true }],
    ['vaccinated', '03/04/2026', { vaccinated: true }],
    ['spayed', 'tidak', { spayed: false }],
    ['spayed', 'Not sure', { spayed: null }],
    ['age', '3 bulan', { ageMonths: 3 }],
    ['age', '2 yrs', { ageMonths: 24 }],
    ['age', '1 year, 6 months old', { ageMonths: 18 }],
    ['age', '1,5 tahun', { ageMonths: 18 }],
    ['age', 'setahun setengah', { ageMonths: 18 }],
    ['age', '两岁半', { ageMonths: 30 }],
    ['age', '~8 weeks', { ageMonths: 2 }],
    ['Umur (tahun)', '2', { ageMonths: 24 }],
    ['fee', 'RM50', { feeSen: 5000 }],
    ['fee', '12,50', { feeSen: 1250 }],
    ['fee', '1 250,00', { feeSen: 125_000 }],
    ['fee', 'Percuma', { feeSen: 0 }],
    ['quantity', '3 ekor', { groupSize: 3 }],
    ['colours', 'Hitam & putih', { colours: ['black', 'white'] }],
    ['state', 'Penang', { state: 'Pulau Pinang' }],
    ['state', 'KL', { state: 'Kuala Lumpur' }],
    ['state', 'W.P. Labuan', { state: 'Labuan' }],
    ['state', 'Selangor Darul Ehsan', { state: 'Selangor' }],
    ['city', 'IPOH', { state: 'Perak', city: 'Ipoh' }],
    ['location', 'PJ, Selangor', { state: 'Selangor', city: 'Petaling Jaya' }],
  ])('%s "%s" is understood', async (header, text, values) => {
    expect(await parseCell(header, text)).toMatchObject({ values, problems: [] })
  })

  test.each([
    ['age', '3', 'ambiguous_age_unit'],
    ['age', '2-3 months', 'ambiguous'],
    ['age', '-3 months', 'unrecognised'],
    ['age', '40 years', 'out_of_range'],
    ['dob', '03/04/2026', 'ambiguous_date'],
    ['dob', '31/02/2026', 'unrecognised'],
    ['dob', '2030-01-01', 'out_of_range'],
    ['gender', 'B', 'ambiguous'],
    ['vaccinated', 'x', 'ambiguous'],
    ['species', 'dragon', 'unrecognised'],
    ['fee', '1.250', 'unrecognised'],
    ['fee', '$50', 'unrecognised'],
    ['quantity', '21', 'out_of_range'],
    ['state', 'Singapore', 'unrecognised'],
  ])('%s "%s" is left out as %s', async (header, text, code) => {
    const { values, problems } = await parseCell(header, text)
    expect(values).toEqual({ name: 'Oyen' })
    expect(problems).toMatchObject([{ code, value: text }])
  })

  test('a town that exists in several states leaves the state open', async () => {
    const { problems } = await parseCell('city', 'Kepala Batas')
    expect(problems).toMatchObject([{ code: 'ambiguous', column: 'state' }])
  })

  test('any cell gives values that a listing accepts', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
      fc.double().map(String),
    )
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...IMPORT_COLUMNS), text, async (column, cell) => {
        const { values } = await parseCell(column, cell, { ageUnit: 'years' })
        expect(listingFieldsSchema.partial().parse(values)).toEqual(values)
      }),
    )
  })
})

describe('dates of birth', () => {
  const toEpochDay = (isoDate: string) => Date.parse(isoDate) / 86_400_000

  test.each([
    '2026-03-25',
    '2026/3/25',
    '25/03/2026',
    '3/25/26',
    '25.3.2026',
    '25-Mar-26',
    'March 25th, 2026',
    '25 Mac 2026',
    '2026年3月25日',
    '2026-03-25 00:00:00',
    '20260325',
    '46106',
  ])('"%s" is 25 March 2026', async (text) => {
    expect((await parseCell('dob', text)).birthDay).toBe(toEpochDay('2026-03-25'))
  })

  test.each([
    ['25/12/2025', '2026-04-03'],
    ['12/25/2025', '2026-03-04'],
  ])('"%s" in another row makes 03/04/2026 mean %s', async (otherDate, expected) => {
    const { rows } = await parseRecords([
      { name: 'Oyen', dob: '03/04/2026' },
      { name: 'Tam', dob: otherDate },
    ])
    expect(rows[0].birthDay).toBe(toEpochDay(expected))
  })

  test('dateOrder settles an ambiguous date', async () => {
    const { birthDay } = await parseCell('dob', '03/04/2026', { dateOrder: 'mdy' })
    expect(birthDay).toBe(toEpochDay('2026-03-04'))
  })
})

test('questions list what the file leaves open', async () => {
  const { questions } = await parseRecords([{ name: 'Oyen', age: '3', state: 'Perak' }])
  expect(questions).toEqual(['ageUnit', 'defaultSpecies'])
})

describe('Animal Shelter Manager', () => {
  const ANIMAL = { ANIMALCODE: 'U1', ANIMALNAME: 'Oyen' }

  test("an animal's rows merge, and blanks never overwrite", async () => {
    const { rows } = await parseRecords([
      {
        ...ANIMAL,
        ANIMALSPECIES: 'Cat',
        ANIMALBREED1: 'Siamese',
        ANIMALBREED2: 'Persian',
        ANIMALSEX: 'F',
        ANIMALAGE: '2',
      },
      { ...ANIMAL, ANIMALNEUTERED: '0', ANIMALNEUTEREDDATE: '01/02/2026', ANIMALLOCATION: 'Pen 4' },
      { ...ANIMAL, VACCINATIONGIVENDATE: '03/04/2026', ANIMALCOMMENTS: 'Shy' },
    ])
    expect(rows.map(({ values }) => values)).toEqual([
      {
        name: 'Oyen',
        species: 'cat',
        breed: 'Siamese / Persian',
        gender: 'female',
        ageMonths: 24,
        spayed: true,
        vaccinated: true,
        description: 'Shy',
      },
    ])
  })

  test.each([
    ['ANIMALNOTFORADOPTION', '1.0', 'not_adoptable'],
    ['ANIMALNONSHELTER', 'Y', 'not_adoptable'],
    ['ANIMALDECEASEDDATE', '01/02/2026', 'not_adoptable'],
    ['MOVEMENTTYPE', '1', 'not_adoptable'],
    ['MOVEMENTTYPE', '8', 'not_adoptable'],
    ['MOVEMENTTYPE', '2', undefined],
    ['ANIMALNOTFORADOPTION', '0', undefined],
  ])('%s "%s" gives the rejection %s', async (header, text, expected) => {
    const { rows } = await parseRecords([{ ...ANIMAL, [header]: text }])
    expect(rows[0].rejection?.code).toBe(expected)
  })

  test.each([
    'ORIGINALOWNERNAME',
    'PERSONEMAIL',
    'ANIMALHIDDENDETAILS',
    'ANIMALPICKUPADDRESS',
    'LOGCOMMENTS',
  ])('%s is not read even when mapped', async (header) => {
    const result = await parseRecords([{ ...ANIMAL, [header]: 'confidential' }], {
      columns: ['code', 'name', 'description'],
    })
    expect(JSON.stringify(result)).not.toContain('confidential')
  })
})
