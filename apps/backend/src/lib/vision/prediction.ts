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

const MIN_MEAN_CONFIDENCE = 0.2
// A further animal needs this fraction of the first one's confidence.
const MIN_RELATIVE_CONFIDENCE = 0.6

function computeMeanConfidence(predictionsByDetector: Prediction[][], classIndex: number): number {
  const bestConfidences = predictionsByDetector.map((predictions) => {
    const ofClass = predictions.filter((prediction) => prediction.classIndex === classIndex)
    return Math.max(0, ...ofClass.map(({ confidence }) => confidence))
  })
  return bestConfidences.reduce((sum, value) => sum + value) / bestConfidences.length
}

/** Returns one box per animal, the most certain first, or none unless the detectors agree. */
export function selectAnimals(predictionsByDetector: Prediction[][]): Region[] {
  const hasAnimal = ANIMAL_CLASS_INDEXES.some(
    (classIndex) => computeMeanConfidence(predictionsByDetector, classIndex) > MIN_MEAN_CONFIDENCE,
  )
  if (!hasAnimal) return []

  const candidates = predictionsByDetector
    .flat()
    .filter(({ classIndex }) => ANIMAL_CLASS_INDEXES.includes(classIndex))
    .filter(({ region }) => computeArea(region) > 0)
    .sort((first, second) => second.confidence - first.confidence)
  const minConfidence = MIN_RELATIVE_CONFIDENCE * (candidates[0]?.confidence ?? 0)
  const animals: Region[] = []
  for (const { region, confidence } of candidates) {
    const isDuplicate = animals.some((animal) => computeOverlap(animal, region) > 0.5)
    if (confidence >= minConfidence && !isDuplicate) animals.push(region)
  }
  return animals
}
