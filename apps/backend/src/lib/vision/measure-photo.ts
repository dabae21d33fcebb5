import type { Region } from '@pulang/shared/contracts/assistant'
import { computePercentile, renderGreyscale, type Bitmap } from './bitmap'
import {
  computeArea,
  computeCentre,
  containsPoint,
  encloseRegions,
  FULL_FRAME,
  scaleRegion,
} from './region'

// The animal is reduced to this size, so a camera with more pixels gains no advantage.
const SUBJECT_EDGE = 320
const FRAME_EDGE = 128
// The corners of a bounding box are mostly background.
const SUBJECT_CORE_SCALE = 0.8
// The mean squared Laplacian that rounding to 8 bits produces in a smooth image.
const QUANTISATION_ENERGY = 20 / 12
const CLIPPED_LEVEL = 250
const EDGE_CONTRAST = 0.12

export interface PhotoMeasurements {
  /** Fine detail relative to coarse detail on the animal; independent of coat colour and exposure. */
  detailRatio: number
  /** The brightness, from 0 to 255, of the highlights on or around the animal. */
  highlightLevel: number
  /** The fraction of the animal that is pure white. */
  clippedFraction: number
  /** The fraction of the frame that the animal's box covers. */
  areaFraction: number
  /** The distance from the frame's centre to the animal's, in fractions of the frame. */
  centreOffset: number
  /** The fraction of the frame that consists of strong edges outside the animal's box. */
  clutterFraction: number
}

interface Derivatives {
  x: number
  y: number
  squaredGradient: number
  laplacian: number
}

function* iterateDerivatives({ data, width, height }: Bitmap): Generator<Derivatives> {
  const getLevel = (x: number, y: number): number => data[y * width + x] ?? 0
  for (let y = 1; y < height - 1; y += 1) {
    for (let x = 1; x < width - 1; x += 1) {
      const left = getLevel(x - 1, y)
      const right = getLevel(x + 1, y)
      const above = getLevel(x, y - 1)
      const below = getLevel(x, y + 1)
      const squaredGradient = (right - left) ** 2 + (below - above) ** 2
      yield { x, y, squaredGradient, laplacian: left + right + above + below - 4 * getLevel(x, y) }
    }
  }
}

function measureDetailRatio(subject: Bitmap): number {
  let fineEnergy = 0
  let coarseEnergy = 1
  for (const { squaredGradient, laplacian } of iterateDerivatives(subject)) {
    fineEnergy += laplacian ** 2 - QUANTISATION_ENERGY
    coarseEnergy += squaredGradient
  }
  return Math.sqrt(Math.max(0, fineEnergy) / coarseEnergy)
}

// The threshold follows the highlights, so darkening a photo does not hide its clutter.
function measureClutter(frame: Bitmap, subjectRegion: Region, highlightLevel: number): number {
  const minSquaredGradient = (EDGE_CONTRAST * highlightLevel) ** 2
  let edgeCount = 0
  for (const { x, y, squaredGradient } of iterateDerivatives(frame)) {
    const isBackground = !containsPoint(subjectRegion, x / frame.width, y / frame.height)
    if (isBackground && squaredGradient > minSquaredGradient) edgeCount += 1
  }
  return edgeCount / frame.data.length
}

/** Detail and light are measured on the largest of `animals`, and composition on all of them. */
export async function measurePhoto(photo: Bitmap, animals: Region[]): Promise<PhotoMeasurements> {
  const largestAnimal = animals.reduce((largest, animal) =>
    computeArea(animal) > computeArea(largest) ? animal : largest,
  )
  const subjectRegion = encloseRegions(animals)
  const subjectCore = scaleRegion(largestAnimal, SUBJECT_CORE_SCALE)
  const subject = await renderGreyscale(photo, subjectCore, SUBJECT_EDGE)
  const frame = await renderGreyscale(photo, FULL_FRAME, FRAME_EDGE)
  // Mean brightness would measure the coat. Highlights measure the light, also on a black cat.
  const highlightLevel = Math.max(computePercentile(subject, 0.99), computePercentile(frame, 0.9))
  const centre = computeCentre(subjectRegion)
  const clippedCount = subject.data.filter((level) => level >= CLIPPED_LEVEL).length
  return {
    detailRatio: measureDetailRatio(subject),
    highlightLevel,
    clippedFraction: clippedCount / subject.data.length,
    areaFraction: animals.reduce((sum, animal) => sum + computeArea(animal), 0),
    centreOffset: Math.hypot(centre.x - 0.5, centre.y - 0.5),
    clutterFraction: measureClutter(frame, subjectRegion, highlightLevel),
  }
}
