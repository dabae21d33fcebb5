import { expect, test } from 'vitest'
import { matchPhotos } from '../match-photos'

const CANDIDATES = [
  { id: 'oyen', code: 'C1', name: 'Oyen', photoFileNames: [] },
  { id: 'comel', code: 'C12', name: 'Si Comel', photoFileNames: ['photos\\IMG_0042.JPG'] },
  { id: 'first tam', code: 'C1-3', name: 'Tam', photoFileNames: [] },
  { id: 'second tam', code: null, name: 'Tam', photoFileNames: [] },
]

test.each([
  ['C1.jpg', 'oyen'],
  ['c-001 (2).JPEG', 'oyen'],
  ['C1_2.png', 'oyen'],
  ['C1 sleeping.heic', 'oyen'],
  ['C12.jpg', 'comel'],
  ['C1-3.jpg', 'first tam'],
  ['si_comel2.jpg', 'comel'],
  ['IMG_0042.jpg', 'comel'],
  ['C123.jpg', undefined],
  ['Oyen and Tam.jpg', undefined],
  ['IMG_0001.jpg', undefined],
])('"%s" matches %s', (fileName, expectedId) => {
  expect(matchPhotos([fileName], CANDIDATES)[0].listing?.id).toBe(expectedId)
})

test('a name that two pets share matches neither', () => {
  expect(matchPhotos(['Tam.jpg'], CANDIDATES)).toMatchObject([{ listing: null, isAmbiguous: true }])
})
