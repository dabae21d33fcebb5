import { readFile } from 'node:fs/promises'
import { photosApi } from '@pulang/shared/contracts/photos'
import { MAX_PHOTO_BYTES } from '@pulang/shared/rules/photos'
import { expect } from 'vitest'
import { createSolidImage, readFixture, uploadPhoto } from '../builders/photos'
import type { Cluster } from './cluster'
import { test } from './fault-test'

const MEMORY_LIMIT_BYTES = 1.5e9
const JPEG_FRAME_MARKER = Buffer.from([0xff, 0xc0])

/** Reads the first server's peak resident set size, which only Linux reports. */
async function readPeakMemoryBytes({ servers }: Cluster) {
  const status = await readFile(`/proc/${servers[0].pid}/status`, 'utf8')
  return Number(/VmHWM:\s+(\d+) kB/.exec(status)[1]) * 1024
}

async function createJpegDeclaringSize(width: number, height: number) {
  const content = await createSolidImage().jpeg().toBuffer()
  const frameOffset = content.indexOf(JPEG_FRAME_MARKER)
  content.writeUInt16BE(height, frameOffset + 5)
  content.writeUInt16BE(width, frameOffset + 7)
  return content
}

async function createHeicDeclaringSize(width: number, height: number) {
  const content = await readFixture('solid.heic')
  const sizeBoxOffset = content.lastIndexOf('ispe')
  content.writeUInt32BE(width, sizeBoxOffset + 8)
  content.writeUInt32BE(height, sizeBoxOffset + 12)
  return content
}

test('fifty 10 MB uploads at once are served or refused within 1.5 GB', async ({
  cluster,
  annotate,
}) => {
  const image = await createSolidImage(4032, 3024).jpeg().toBuffer()
  const content = Buffer.concat([image], MAX_PHOTO_BYTES - 1)
  const file = new File([content], 'photo.jpg')
  const users = await Promise.all(Array.from({ length: 5 }, () => cluster.createUser()))

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_unused, index) =>
      users[index % users.length].sendRequest(photosApi.uploadPhoto, { file }),
    ),
  )

  const peakBytes = await readPeakMemoryBytes(cluster)
  await annotate(
    `${responses.filter(({ ok }) => ok).length} served; peak ${Math.round(peakBytes / 1e6)} MB`,
  )
  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([201, 503]))
  expect(peakBytes).toBeLessThan(MEMORY_LIMIT_BYTES)
  await expect(uploadPhoto(users[0], content)).resolves.toHaveProperty('url')
})

test.for([
  { name: '500-megapixel JPEG', createContent: () => createJpegDeclaringSize(25_000, 20_000) },
  { name: '48-megapixel HEIC', createContent: () => createHeicDeclaringSize(8064, 6048) },
])('a tiny $name is refused from its header', async ({ createContent }, { cluster }) => {
  const upload = uploadPhoto(await cluster.createUser(), await createContent())

  await expect(upload).rejects.toMatchObject({ code: 'PHOTO_TOO_MANY_PIXELS' })
  expect(await readPeakMemoryBytes(cluster)).toBeLessThan(MEMORY_LIMIT_BYTES)
})
