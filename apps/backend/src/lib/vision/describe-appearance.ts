import type { Region } from '@pulang/shared/contracts/assistant'
import { renderSquare, type Bitmap } from './bitmap'
import { encodeDescriptor } from './descriptor'
import { scaleRegion } from './region'

export async function describeAppearance(photo: Bitmap, animal: Region): Promise<Int8Array> {
  const { data } = await renderSquare(photo, scaleRegion(animal, 0.7), 48)
  const histogram = new Array<number>(64).fill(0)
  for (let offset = 0; offset < data.length; offset += 3) {
    const [red = 0, green = 0, blue = 0] = data.subarray(offset, offset + 3)
    const binIndex = (red >> 6) * 16 + (green >> 6) * 4 + (blue >> 6)
    histogram[binIndex] = (histogram[binIndex] ?? 0) + 1
  }
  return encodeDescriptor(histogram.map(Math.sqrt))
}
