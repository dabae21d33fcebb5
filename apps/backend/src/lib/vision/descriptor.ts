import { clampValue } from './region'

// Puts the median pair of different animals at 0.3, and two photos of one animal at 0.7.
const ZERO_SIMILARITY_COSINE = 0.38

/** Scales `values` to signed bytes. Descriptors are compared by angle, so the scale is free. */
export function encodeDescriptor(values: number[]): Int8Array {
  const maxMagnitude = Math.max(...values.map(Math.abs))
  return Int8Array.from(values, (value) => Math.round((127 * value) / maxMagnitude))
}

function computeDotProduct(first: Int8Array, second: Int8Array): number {
  let sum = 0
  for (let index = 0; index < first.length; index += 1) {
    sum += (first[index] ?? 0) * (second[index] ?? 0)
  }
  return sum
}

/** Returns a value from 0 to 1 for ranking. It is not the probability of a match. */
export function compareDescriptors(first: Int8Array, second: Int8Array): number {
  const normProduct = Math.sqrt(computeDotProduct(first, first) * computeDotProduct(second, second))
  const cosine = computeDotProduct(first, second) / normProduct
  return clampValue((cosine - ZERO_SIMILARITY_COSINE) / (1 - ZERO_SIMILARITY_COSINE))
}
