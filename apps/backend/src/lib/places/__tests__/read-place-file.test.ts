import { describe, expect, test } from 'vitest'
import { readPlaceFile } from '../read-place-file'

const VET_TAGS = { amenity: 'veterinary', name: 'Klinik Contoh' }

function readElements(...elements: object[]) {
  return readPlaceFile(Buffer.from(JSON.stringify({ elements })))
}

function readLines(...lines: string[]) {
  return readPlaceFile(Buffer.from(lines.join('\n')))
}

describe('Overpass JSON', () => {
  test("a node's tags become the place's fields", async () => {
    const tags = {
      ...VET_TAGS,
      'addr:housenumber': '12',
      'addr:street': 'Jalan Contoh',
      'addr:postcode': '10200',
      'addr:city': 'George Town',
      'addr:state': 'Penang',
      'contact:phone': '+60 4 000 0001',
      opening_hours: '24/7',
      emergency: 'yes',
    }
    expect(await readElements({ type: 'node', id: 7, lat: 5.41, lon: 100.33, tags })).toMatchObject(
      [
        {
          sourceRef: 'osm:node/7',
          fields: {
            type: 'vet',
            address: '12, Jalan Contoh, 10200 George Town',
            state: 'Pulau Pinang',
            phone: '+60 4 000 0001',
            hours: '24/7',
            services: ['emergency'],
          },
        },
      ],
    )
  })

  const corners = [
    { lat: 3.1, lon: 101.6 },
    { lat: 3.2, lon: 101.7 },
  ]
  test.each([
    ['center', { lat: 3.15, lon: 101.65 }],
    ['geometry', corners],
    ['nodes', [0, 1, 0]],
  ])('a way is located by its %s', async (key, value) => {
    const nodes = corners.map((corner, id) => ({ type: 'node', id, ...corner }))
    const entries = await readElements(
      { type: 'way', id: 1, tags: VET_TAGS, [key]: value },
      ...nodes,
    )
    expect(entries).toMatchObject([{ fields: { lat: 3.15, lng: 101.65 } }])
  })

  test.each([
    ['outside Malaysia', { lat: 1.3521, lon: 103.8198 }],
    ['no coordinates', { lat: null }],
    ['no name', { tags: { ...VET_TAGS, name: null } }],
    ['not tagged as a vet', { tags: { amenity: 'cafe' } }],
  ])('an element is skipped with the reason "%s"', async (reason, overrides) => {
    const node = { type: 'node', id: 1, lat: 3.1, lon: 101.6, tags: VET_TAGS, ...overrides }
    expect(await readElements(node)).toMatchObject([
      { skipReason: expect.stringContaining(reason) },
    ])
  })

  test('the result of a query that timed out is refused', async () => {
    const response = JSON.stringify({ elements: [], remark: 'runtime error: Query timed out' })
    await expect(readLines(response)).rejects.toThrow('did not finish')
  })

  test('a truncated file is refused', async () => {
    await expect(readLines('{"elements": [{')).rejects.toThrow('not valid Overpass JSON')
  })
})

describe('CSV', () => {
  test.each([
    ['Jenis;Nama;Latitud;Longitud', 'Klinik Haiwan;Mesra;3,15;101,7'],
    ['TYPE,NAME,LATITUDE,LONGITUDE', 'VET,Mesra,3.15° N,101.7° E'],
    ['type,name,lat,lon', 'vet,Mesra,3°9′0″N,101°42′0″E'],
    ['type,name,lat,lng', 'vet,Mesra,３．１５,1.017E+02'],
    ['type,name,GPS', 'vet,Mesra,"3.15, 101.7"'],
  ])('"%s" with "%s" reads like a clean file', async (header, row) => {
    expect(await readLines(header, row)).toMatchObject([
      { sourceRef: 'csv:mesra@3.150,101.700', fields: { type: 'vet', lat: 3.15, lng: 101.7 } },
    ])
  })

  test('a phone number regains the zero that a spreadsheet dropped', async () => {
    const entries = await readLines('type,name,lat,lng,phone', 'vet,Mesra,3.15,101.7,300000001')
    expect(entries).toMatchObject([{ fields: { phone: '0300000001' } }])
  })

  test.each([
    ['vet,Mesra,,', 'no coordinates'],
    ['vet,Mesra,101.7,3.15', 'seem to be swapped'],
    ['zoo,Mesra,3.15,101.7', 'type "zoo"'],
    ['vet,Mesra, Bangsar,3.15,101.7', 'more cells than columns'],
  ])('"%s" is skipped with the reason "%s"', async (row, reason) => {
    expect(await readLines('type,name,lat,lng', '', row)).toEqual([
      { label: 'row 3 (Mesra)', skipReason: expect.stringContaining(reason) },
    ])
  })

  test('a repeated sourceRef names the first row', async () => {
    const entries = await readLines(
      'id,type,name,lat,lng',
      '1,vet,A,3.1,101.7',
      '1,vet,B,3.2,101.7',
    )
    expect(entries[1]).toMatchObject({ skipReason: 'same sourceRef as row 2 (A)' })
  })

  test('missing columns are named', async () => {
    await expect(readLines('type,name', 'vet,Mesra')).rejects.toThrow('no column for lat, lng')
  })
})

test('a reference and a phone number that were saved as decimals are restored', async () => {
  const entries = await readLines(
    'ref,type,name,lat,lng,phone',
    '101.0,vet,Klinik,3.1,101.6,378751234.0',
  )
  expect(entries).toMatchObject([{ sourceRef: '101', fields: { phone: '0378751234' } }])
})
