import type { Region } from '@pulang/shared/contracts/assistant'
import { clampValue, computeArea, computeCentre } from './region'

// Detected boxes often miss ears and tails, so the crop is this much wider and taller.
const MARGIN_FACTOR = 1.45
const MIN_CROP_EDGE_PIXELS = 400
const MIN_ASPECT_RATIO = 3 / 4
const MAX_ASPECT_RATIO = 4 / 3
// A crop that keeps more than this fraction of the photo is not worth the lost composition.
const MAX_KEPT_AREA = 0.7

/** Returns a crop that contains `subject`, or null if the photo is already framed closely. */
export function planCrop(subject: Region, photo: { width: number; height: number }): Region | null {
  const minWidth = Math.max(subject.width * photo.width * MARGIN_FACTOR, MIN_CROP_EDGE_PIXELS)
  const minHeight = Math.max(subject.height * photo.height * MARGIN_FACTOR, MIN_CROP_EDGE_PIXELS)
  const pixelWidth = Math.max(minWidth, Math.min(minHeight, photo.height) * MIN_ASPECT_RATIO)
  const pixelHeight = Math.max(minHeight, Math.min(minWidth, photo.width) / MAX_ASPECT_RATIO)
  const width = Math.min(1, pixelWidth / photo.width)
  const height = Math.min(1, pixelHeight / photo.height)
  const centre = computeCentre(subject)
  const crop = {
    left: clampValue(centre.x - width / 2, 0, 1 - width),
    top: clampValue(centre.y - height / 2, 0, 1 - height),
    width,
    height,
  }
  return computeArea(crop) <= MAX_KEPT_AREA ? crop : null
}
