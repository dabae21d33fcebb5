import type { Region } from '@pulang/shared/contracts/assistant'
import { renderSquare, type Bitmap } from './bitmap'
import { encodeDescriptor } from './descriptor'
import { clampValue } from './region'

const SAMPLE_EDGE = 48
// The edges of a box are mostly background, so pixels have Gaussian weights around its centre.
const WEIGHT_SIGMA = 0.25

const LIGHTNESS_BIN_COUNT = 8
const CHROMA_BIN_COUNT = 7
// Coats lie between grey and orange; these spread that narrow range over the chroma bins.
const CHROMA_GAIN = 2.1
const GREY_WARMTH = 0.25
const GREY_TINT = 0.5
// Keeps the sensor noise of near-black pixels from reading as a strong colour.
const DARK_DAMPING = 60

interface BinShare {
  index: number
  share: number
}

/** Splits a value from 0 to 1 between its two nearest bins, so that bin edges do not matter. */
function splitBetweenBins(value: number, binCount: number): BinShare[] {
  const position = clampValue(value) * (binCount - 1)
  const index = Math.min(Math.floor(position), binCount - 2)
  return [
    { index, share: index + 1 - position },
    { index: index + 1, share: position - index },
  ]
}

function findColourBins([red = 0, green = 0, blue = 0]: Uint8Array): BinShare[] {
  const channelSum = red + green + blue
  const chromaScale = CHROMA_GAIN / (channelSum + DARK_DAMPING)
  const warmth = GREY_WARMTH + (red - blue) * chromaScale
  const tint = GREY_TINT + (red + blue - 2 * green) * chromaScale
  return splitBetweenBins(channelSum / (3 * 255), LIGHTNESS_BIN_COUNT).flatMap((lightnessBin) =>
    splitBetweenBins(warmth, CHROMA_BIN_COUNT).flatMap((warmthBin) =>
      splitBetweenBins(tint, CHROMA_BIN_COUNT).map((tintBin) => ({
        index:
          (lightnessBin.index * CHROMA_BIN_COUNT + warmthBin.index) * CHROMA_BIN_COUNT +
          tintBin.index,
        share: lightnessBin.share * warmthBin.share * tintBin.share,
      })),
    ),
  )
}

function computePixelWeight(pixelIndex: number): number {
  const x = ((pixelIndex % SAMPLE_EDGE) + 0.5) / SAMPLE_EDGE - 0.5
  const y = (Math.floor(pixelIndex / SAMPLE_EDGE) + 0.5) / SAMPLE_EDGE - 0.5
  return Math.exp(-(x ** 2 + y ** 2) / (2 * WEIGHT_SIGMA ** 2))
}

/** Returns a colour histogram of the animal's coat. */
export async function describeAppearance(photo: Bitmap, animal: Region): Promise<Int8Array> {
  const { data } = await renderSquare(photo, animal, SAMPLE_EDGE)
  const histogram = new Array<number>(LIGHTNESS_BIN_COUNT * CHROMA_BIN_COUNT ** 2).fill(0)
  for (let pixelIndex = 0; pixelIndex < SAMPLE_EDGE ** 2; pixelIndex += 1) {
    const weight = computePixelWeight(pixelIndex)
    for (const { index, share } of findColourBins(data.subarray(pixelIndex * 3))) {
      histogram[index] = (histogram[index] ?? 0) + weight * share
    }
  }
  // With square roots, the cosine of two descriptors is their Bhattacharyya coefficient.
  return encodeDescriptor(histogram.map(Math.sqrt))
}
