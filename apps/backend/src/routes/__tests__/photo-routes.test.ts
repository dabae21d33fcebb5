import { randomUUID } from 'node:crypto'
import { photosApi } from '@pulang/shared/contracts/photos'
import { buildPhotoPath, MAX_PHOTO_BYTES } from '@pulang/shared/rules/photos'
import sharp from 'sharp'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import { publishListing } from '../../../test/builders/listings'
import { createSolidImage, readFixture, uploadPhoto } from '../../../test/builders/photos'

async function fetchMetadata(url: string) {
  return sharp(await (await fetch(url)).arrayBuffer()).metadata()
}

test('a large photo is reduced to 2048 px', async ({ user }) => {
  const photo = await uploadPhoto(user, await createSolidImage(4000, 3000).jpeg().toBuffer())
  expect(await fetchMetadata(photo.url)).toMatchObject({ width: 2048, height: 1536 })
})

test('a photo is rotated upright', async ({ user }) => {
  const content = await createSolidImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  expect(await uploadPhoto(user, content)).toMatchObject({ width: 40, height: 60 })
})

test('GPS tags are removed from every size', async ({ server, user }) => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '3/1 8/1 28/1' } }
  const { key } = await uploadPhoto(user, await createSolidImage().withExif(exif).jpeg().toBuffer())
  for (const size of ['card', 'large', 'full'] as const) {
    expect(await fetchMetadata(server.url + buildPhotoPath(key, size))).not.toHaveProperty('exif')
  }
})

test.for([
  ['greyscale PNG', () => createSolidImage().toColourspace('b-w').png().toBuffer()],
  [
    '16-bit PNG with alpha',
    () => createSolidImage().ensureAlpha(0.5).toColourspace('rgb16').png().toBuffer(),
  ],
  ['CMYK JPEG', () => createSolidImage().toColourspace('cmyk').jpeg().toBuffer()],
  ['HEIC', () => readFixture('solid.heic')],
] as const)('a %s is accepted', async ([, createContent], { user }) => {
  expect(await uploadPhoto(user, await createContent())).toMatchObject({ width: 64, height: 48 })
})

test.for([
  ['text', async () => Buffer.from('not a photo')],
  ['an empty file', async () => Buffer.alloc(0)],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a truncated JPEG', async () => (await readFixture('cat.jpg')).subarray(0, 20_000)],
] as const)('%s is rejected whatever its file name', async ([, createContent], { user }) => {
  await expect(uploadPhoto(user, await createContent())).rejects.toMatchObject({ status: 415 })
})

test('a file of exactly 10 MB is accepted', async ({ user }) => {
  const content = Buffer.concat([await createSolidImage().jpeg().toBuffer()], MAX_PHOTO_BYTES)
  expect(await uploadPhoto(user, content)).toMatchObject({ width: 64 })
})

test('a file over 10 MB is rejected', async ({ user }) => {
  const upload = uploadPhoto(user, Buffer.alloc(MAX_PHOTO_BYTES + 1))
  await expect(upload).rejects.toMatchObject({ code: 'PAYLOAD_TOO_LARGE' })
})

test('a small file that declares too many pixels is rejected', async ({ user }) => {
  const content = await createSolidImage().jpeg().toBuffer()
  const frameOffset = content.indexOf(Buffer.from([0xff, 0xc0]))
  content.writeUInt16BE(25_000, frameOffset + 5)
  content.writeUInt16BE(20_000, frameOffset + 7)
  await expect(uploadPhoto(user, content)).rejects.toMatchObject({ code: 'PHOTO_TOO_MANY_PIXELS' })
})

test('concurrent uploads with one id return one photo', async ({ user }) => {
  const body = { id: randomUUID() }
  const [first, second] = await Promise.all([1, 2].map(() => uploadPhoto(user, undefined, body)))
  expect(second).toEqual(first)
})

test("another account's photo id conflicts", async ({ user, stranger }) => {
  const { id } = await uploadPhoto(user)
  await expect(uploadPhoto(stranger, undefined, { id })).rejects.toMatchObject({ status: 409 })
})

test("another account's photo is not readable by id", async ({ user, stranger }) => {
  const { id } = await uploadPhoto(user)
  const read = stranger.call(photosApi.getPhoto, { params: { id } })
  await expect(read).rejects.toMatchObject({ status: 404 })
})

test('a photo may enter shared caches only once it is published', async ({ user }) => {
  const photo = await uploadPhoto(user)
  expect((await fetch(photo.url)).headers.get('Cache-Control')).toMatch(/^private/)
  await publishListing(user, { photoIds: [photo.id] })
  expect((await fetch(photo.url)).headers.get('Cache-Control')).toMatch(/^public/)
})
