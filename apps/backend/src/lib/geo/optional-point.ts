import { pointSchema } from '@pulang/shared/contracts/fields'
import type { Point } from '@pulang/shared/geo/distance'
import { parseInput } from '../api-error'

/** Returns undefined if both coordinates are absent, and refuses one without the other. */
export function parseOptionalPoint({ lat, lng }: Partial<Point>): Point | undefined {
  return lat === undefined && lng === undefined ? undefined : parseInput(pointSchema, { lat, lng })
}
