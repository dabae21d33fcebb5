import {
  CUTENESS_FACTORS,
  MAX_FACTOR_POINTS,
  MAX_TIP_COUNT,
  type CutenessFactor,
} from '@pulang/shared/rules/assistant'
import type { PhotoMeasurements } from './measure-photo'
import { clampValue } from './region'

type TipCode = 'blurred' | 'dark' | 'overexposed' | 'distant' | 'offCentre' | 'cluttered'

// A factor that loses fewer points than this is not worth a tip.
const MIN_TIP_LOSS = 5

interface PhotoScore {
  score: number
  factorPoints: Record<CutenessFactor, number>
  /** The most costly fault first. */
  tipCodes: TipCode[]
}

interface RatingRange {
  worst: number
  best: number
}

/** Returns 0 at `worst`, 1 at `best`, and a linear value between them. */
function rateLinearly(value: number, { worst, best }: RatingRange): number {
  return clampValue((value - worst) / (best - worst))
}

/** Like `rateLinearly`, with diminishing returns towards `best`. */
function rateConcavely(value: number, range: RatingRange): number {
  return 1 - (1 - rateLinearly(value, range)) ** 2
}

function rateFactors(
  measurements: PhotoMeasurements,
): Record<CutenessFactor, { rating: number; tipCode: TipCode }> {
  const brightness = rateLinearly(measurements.highlightLevel, { worst: 60, best: 170 })
  const headroom = rateLinearly(measurements.clippedFraction, { worst: 0.6, best: 0.15 })
  return {
    sharpness: {
      rating: rateConcavely(measurements.detailRatio, { worst: 0.2, best: 1.35 }),
      tipCode: 'blurred',
    },
    light: {
      rating: Math.min(brightness, headroom),
      tipCode: brightness < headroom ? 'dark' : 'overexposed',
    },
    size: {
      rating: rateConcavely(Math.sqrt(measurements.areaFraction), { worst: 0.2, best: 0.85 }),
      tipCode: 'distant',
    },
    framing: {
      rating: rateLinearly(measurements.centreOffset, { worst: 0.35, best: 0.06 }),
      tipCode: 'offCentre',
    },
    background: {
      rating: rateLinearly(measurements.clutterFraction, { worst: 0.3, best: 0.03 }),
      tipCode: 'cluttered',
    },
  }
}

export function scorePhoto(measurements: PhotoMeasurements): PhotoScore {
  const ratings = rateFactors(measurements)
  const factors = CUTENESS_FACTORS.map((factor) => {
    const { rating, tipCode } = ratings[factor]
    const points = Math.round(rating * MAX_FACTOR_POINTS[factor])
    return { factor, points, lostPoints: MAX_FACTOR_POINTS[factor] - points, tipCode }
  })
  return {
    score: factors.reduce((sum, { points }) => sum + points, 0),
    factorPoints: Object.fromEntries(
      factors.map(({ factor, points }) => [factor, points]),
    ) as PhotoScore['factorPoints'],
    tipCodes: factors
      .filter(({ lostPoints }) => lostPoints >= MIN_TIP_LOSS)
      .sort((first, second) => second.lostPoints - first.lostPoints)
      .slice(0, MAX_TIP_COUNT)
      .map(({ tipCode }) => tipCode),
  }
}
