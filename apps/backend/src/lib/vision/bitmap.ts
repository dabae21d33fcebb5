import type { Region } from '@pulang/shared/contracts/assistant'
import sharp, { type Sharp } from 'sharp'
import { FULL_FRAME, toPixelRegion } from './region'

/** Decoded pixels in row order: three bytes each for RGB, or one for greyscale. */
export interface Bitmap {
  data: Uint8Array
  width: number
  height: number
}

export async function renderBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

/** Starts a pipeline on a region of an RGB bitmap. */
export function openRegion({ data, width, height }: Bitmap, region: Region = FULL_FRAME): Sharp {
  const image = sharp(data, { raw: { width, height, channels: 3 } })
  return image.extract(toPixelRegion(region, { width, height }))
}

/** Stretches `region` to a square of `edge` pixels. */
export function renderSquare(photo: Bitmap, region: Region, edge: number): Promise<Bitmap> {
  return renderBitmap(openRegion(photo, region).resize(edge, edge, { fit: 'fill' }))
}

export function renderGreyscale(photo: Bitmap, region: Region, maxEdge: number): Promise<Bitmap> {
  const resized = openRegion(photo, region).resize(maxEdge, maxEdge, {
    fit: 'inside',
    withoutEnlargement: true,
  })
  return renderBitmap(resized.greyscale())
}

/** Returns the byte value below which `fraction` of the bitmap's values lie. */
export function computePercentile({ data }: Bitmap, fraction: number): number {
  return data.toSorted()[Math.floor(fraction * (data.length - 1))] ?? 0
}
