import fc from 'fast-check'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { darkenImage, renderCatPhoto, zoomImageOut } from '../../../../test/builders/assistant'
import { renderBitmap } from '../bitmap'
import { measurePhoto } from '../measure-photo'
import { FULL_FRAME, scaleRegion } from '../region'
import { scorePhoto } from '../score-photo'

const DISTANT_REGION = scaleRegion(FULL_FRAME, 1 / 3)

async function scoreCatPhoto(editImage?, region = FULL_FRAME) {
  const photo = await renderBitmap(sharp(await renderCatPhoto(editImage)))
  return scorePhoto(await measurePhoto(photo, [region]))
}

test.each([
  ['blurred', (image) => image.blur(3), FULL_FRAME],
  ['dark', darkenImage, FULL_FRAME],
  ['overexposed', (image) => image.linear(3, 60), FULL_FRAME],
  ['distant', zoomImageOut, DISTANT_REGION],
])('a %s copy scores lower and gets that tip first', async (tipCode, editImage, region) => {
  const copy = await scoreCatPhoto(editImage, region)
  expect(copy.score).toBeLessThan((await scoreCatPhoto()).score)
  expect(copy.tipCodes[0]).toBe(tipCode)
})

test('a black coat in a well-lit scene loses no points for light', async () => {
  const blackCat = sharp(await renderCatPhoto((image) => image.linear(0.2)))
  const photo = await renderBitmap(zoomImageOut(blackCat))
  const { factorPoints } = scorePhoto(await measurePhoto(photo, [DISTANT_REGION]))
  expect(factorPoints.light).toBe(25)
})

test('a one-pixel photo has a score', async () => {
  const photo = { data: new Uint8Array(3), width: 1, height: 1 }
  expect(scorePhoto(await measurePhoto(photo, [DISTANT_REGION])).score).toSatisfy(Number.isInteger)
})

test('any measurements give an integer from 0 to 100 and at most three tips', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true })
  const anyMeasurements = fc.record({
    detailRatio: fc.double({ min: 0, max: 10, noNaN: true }),
    highlightLevel: fc.integer({ min: 0, max: 255 }),
    clippedFraction: fraction,
    areaFraction: fraction,
    centreOffset: fraction,
    clutterFraction: fraction,
  })
  fc.assert(
    fc.property(anyMeasurements, (measurements) => {
      const { score, tipCodes } = scorePhoto(measurements)
      return Number.isInteger(score) && score >= 0 && score <= 100 && tipCodes.length <= 3
    }),
  )
})
