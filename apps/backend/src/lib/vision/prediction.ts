import type { Region } from '@pulang/shared/contracts/assistant'
import { computeArea, computeOverlap } from './region'

/** One box that a detector proposes. */
export type Prediction = {
  /** An index into the 80 COCO classes. */
  classIndex: number
  confidence: number
  region: Region
}

// Bird, cat, dog, horse, sheep, cow, elephant, bear, zebra and giraffe. COCO has no rabbit or
// hamster; the detectors report those as one of these.
const ANIMAL_CLASS_INDEXES = [14, 15, 16, 17, 18, 19, 20, 21, 22, 23]
const CAT_AND_DOG_CLASS_INDEXES = [15, 16]
// Most false detections are of the other classes, chiefly birds.
const OTHER_CLASS_WEIGHT = 0.75

// A further animal needs this fraction of the first one's confidence.
const MIN_RELATIVE_CONFIDENCE = 0.6
const MAX_DISTINCT_OVERLAP = 0.5

function findBestConfidence(predictions: Prediction[], classIndex: number): number {
  const ofClass = predictions.filter((prediction) => prediction.classIndex === classIndex)
  return Math.max(0, ...ofClass.map(({ confidence }) => confidence))
}

/** Returns the detectors' mean confidence in the animal class on which they agree most. */
export function computeAnimalConfidence(predictionsByDetector: Prediction[][]): number {
  const classConfidences = ANIMAL_CLASS_INDEXES.map((classIndex) => {
    const weight = CAT_AND_DOG_CLASS_INDEXES.includes(classIndex) ? 1 : OTHER_CLASS_WEIGHT
    const confidenceSum = predictionsByDetector.reduce(
      (sum, predictions) => sum + findBestConfidence(predictions, classIndex),
      0,
    )
    return (weight * confidenceSum) / predictionsByDetector.length
  })
  return Math.max(...classConfidences)
}

/** Applies non-maximum suppression. Returns one box per animal, the most certain first. */
export function selectAnimalRegions(predictions: Prediction[]): Region[] {
  const candidates = predictions
    .filter(({ classIndex }) => ANIMAL_CLASS_INDEXES.includes(classIndex))
    .filter(({ region }) => computeArea(region) > 0)
    .sort((first, second) => second.confidence - first.confidence)
  const minConfidence = MIN_RELATIVE_CONFIDENCE * (candidates[0]?.confidence ?? 0)
  const regions: Region[] = []
  for (const { region, confidence } of candidates) {
    const isDistinct = regions.every(
      (other) => computeOverlap(other, region) <= MAX_DISTINCT_OVERLAP,
    )
    if (confidence >= minConfidence && isDistinct) regions.push(region)
  }
  return regions
}
