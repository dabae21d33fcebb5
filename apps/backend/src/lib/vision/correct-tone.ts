import { computePercentile, renderGreyscale, renderSquare, type Bitmap } from './bitmap'
import { clampValue, FULL_FRAME } from './region'

const SAMPLE_EDGE = 160
// A photo whose levels already lie within these bounds is left as it is.
const TARGET_BLACK_LEVEL = 28
const TARGET_WHITE_LEVEL = 215
const TARGET_UPPER_QUARTILE = 105
// Stronger corrections amplify sensor noise and change the colour of a coat.
const MAX_BLACK_OFFSET = 48
const MAX_GAIN = 2.5
const MIN_GAMMA = 0.75
// The smallest change of level, out of 255, that is worth reporting to the user.
const MIN_VISIBLE_CHANGE = 10

/** Returns the output level for each of the 256 input levels. */
async function buildToneCurve(photo: Bitmap): Promise<Uint8Array> {
  const channels = await renderSquare(photo, FULL_FRAME, SAMPLE_EDGE)
  const blackLevel = computePercentile(channels, 0.005)
  const whiteLevel = computePercentile(channels, 0.995)
  const offset = clampValue(blackLevel - TARGET_BLACK_LEVEL, 0, MAX_BLACK_OFFSET)
  const outputWhiteLevel = Math.max(TARGET_WHITE_LEVEL, whiteLevel)
  const gain = Math.min(MAX_GAIN, outputWhiteLevel / (whiteLevel - offset))
  const stretchLevel = (level: number): number => clampValue(((level - offset) * gain) / 255)

  // The upper quartile is used instead of the median, which a black coat would dominate.
  const luminance = await renderGreyscale(photo, FULL_FRAME, SAMPLE_EDGE)
  const target = TARGET_UPPER_QUARTILE / 255
  const upperQuartile = Math.min(target, stretchLevel(computePercentile(luminance, 0.75)))
  const gamma = Math.max(MIN_GAMMA, Math.log(target) / Math.log(upperQuartile))

  return Uint8Array.from({ length: 256 }, (_unused, level) =>
    Math.round(255 * stretchLevel(level) ** gamma),
  )
}

/** Stretches the contrast and lifts dark midtones. Returns undefined if neither is needed. */
export async function correctTone(photo: Bitmap): Promise<Bitmap | undefined> {
  const curve = await buildToneCurve(photo)
  const isVisible = curve.some((output, input) => Math.abs(output - input) >= MIN_VISIBLE_CHANGE)
  if (!isVisible) return undefined
  return { ...photo, data: photo.data.map((level) => curve[level] ?? level) }
}
