import type { Region } from '@pulang/shared/contracts/assistant'
import { openRegion, renderBitmap, type Bitmap } from './bitmap'
import { runCenterNet } from './centernet'
import { runNanoDet } from './nanodet'
import { computeAnimalConfidence, selectAnimalRegions, type Prediction } from './prediction'
import { scaleRegion } from './region'

// A confidence between these two is averaged with that of a second pass on the best box.
const MIN_PLAUSIBLE_CONFIDENCE = 0.1
const MIN_CERTAIN_CONFIDENCE = 0.3
const MIN_MEAN_CONFIDENCE = 0.2

// The second pass shows the box at a size that suits the detectors, on a neutral canvas.
const CLOSE_UP_SCALE = 1.4
const CLOSE_UP_EDGE = 320
const CLOSE_UP_MARGIN = 96

async function runDetectors(photo: Bitmap): Promise<Prediction[][]> {
  return [await runNanoDet(photo), await runCenterNet(photo)]
}

/** Mirrored, so that the errors of the two passes are less correlated. */
async function renderCloseUp(photo: Bitmap, region: Region): Promise<Bitmap> {
  const margin = CLOSE_UP_MARGIN
  const closeUp = await renderBitmap(
    openRegion(photo, scaleRegion(region, CLOSE_UP_SCALE))
      .resize(CLOSE_UP_EDGE, CLOSE_UP_EDGE, { fit: 'contain', background: 'grey' })
      .extend({ top: margin, bottom: margin, left: margin, right: margin, background: 'grey' }),
  )
  return renderBitmap(openRegion(closeUp).flop())
}

/** Returns the animals in `photo`, the most certain first. */
export async function detectAnimals(photo: Bitmap): Promise<Region[]> {
  const predictions = await runDetectors(photo)
  const confidence = computeAnimalConfidence(predictions)
  const regions = selectAnimalRegions(predictions.flat())
  if (!regions[0] || confidence < MIN_PLAUSIBLE_CONFIDENCE) return []
  if (confidence >= MIN_CERTAIN_CONFIDENCE) return regions

  const closeUp = await renderCloseUp(photo, regions[0])
  const closeUpConfidence = computeAnimalConfidence(await runDetectors(closeUp))
  return (confidence + closeUpConfidence) / 2 > MIN_MEAN_CONFIDENCE ? regions : []
}
