import fc from 'fast-check'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { renderCatPhoto } from '../../../../test/builders/assistant'
import { readFixture } from '../../../../test/builders/photos'
import { computePercentile, renderBitmap, type Bitmap } from '../bitmap'
import { correctTone } from '../correct-tone'
import { planCrop } from '../plan-crop'
import { computeOverlap, createRegion, FULL_FRAME, scaleRegion } from '../region'

function computeLevelRange(photo: Bitmap) {
  return computePercentile(photo, 0.99) - computePercentile(photo, 0.01)
}

test('a well-exposed photo needs no tone correction', async () => {
  const photo = await renderBitmap(sharp(await readFixture('coffee.jpg')))
  expect(await correctTone(photo)).toBeUndefined()
})

test('a hazy photo gains contrast', async () => {
  const photo = await renderBitmap(sharp(await renderCatPhoto((image) => image.linear(0.5, 80))))
  expect(computeLevelRange(await correctTone(photo))).toBeGreaterThan(
    1.4 * computeLevelRange(photo),
  )
})

test.each([0, 255])('a photo of uniform level %i keeps that level', async (level) => {
  const photo = { data: new Uint8Array(3).fill(level), width: 1, height: 1 }
  expect((await correctTone(photo)) ?? photo).toEqual(photo)
})

test('a closely framed animal is not cropped', () => {
  expect(planCrop(scaleRegion(FULL_FRAME, 0.7), { width: 2048, height: 1536 })).toBeNull()
})

test('a crop contains the animal and lies inside the photo', () => {
  const position = fc.integer({ min: 0, max: 95 }).map((percent) => percent / 100)
  const extent = fc.integer({ min: 1, max: 100 }).map((percent) => percent / 100)
  const edge = fc.integer({ min: 1, max: 2048 })
  const anySubject = fc
    .tuple(position, position, extent, extent)
    .map(([left, top, width, height]) => createRegion(left, top, left + width, top + height))
  fc.assert(
    fc.property(anySubject, fc.record({ width: edge, height: edge }), (subject, size) => {
      const crop = planCrop(subject, size) ?? FULL_FRAME
      expect(computeOverlap(crop, subject)).toBeCloseTo(1)
      expect(computeOverlap(crop, FULL_FRAME)).toBeCloseTo(1)
    }),
  )
})
