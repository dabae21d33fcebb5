import { MAX_PHOTO_EDGE } from '@pulang/shared/rules/photos'
import pLimit from 'p-limit'
import sharp, { type Sharp } from 'sharp'
import type { RgbaImage } from '../../workers/heic.worker'
import { ApiError } from '../api-error'
import { createWorkerPool } from '../worker-pool'

const MAX_INPUT_PIXELS = 52_000_000 // Admits "50 MP" phone sensors, which have up to 50.4 million.
// Admits an iPhone's 24 MP default. Decoding 50 MP of HEIC would take about 1.6 GB.
const MAX_HEIC_PIXELS = 25_000_000

// sharp cannot decode HEVC. The WebAssembly decoder needs about 390 MB for 12 megapixels, so it
// runs on a single thread that exits when idle.
const heicPool = createWorkerPool<Uint8Array, RgbaImage>('heic', { idleTimeout: 2000 })

// HEIC and progressive files cannot be streamed: each takes up to 800 MB while it is decoded.
const decodeSerially = pLimit(1)

async function readAcceptedHeader(
  content: Buffer,
): Promise<{ isHeic: boolean; isProgressive: boolean }> {
  const header = await sharp(content, { limitInputPixels: false }).metadata()
  const isHeic = header.format === 'heif' && header.compression === 'hevc'
  if (!isHeic && header.format !== 'jpeg' && header.format !== 'png') {
    throw new ApiError('PHOTO_UNREADABLE')
  }
  const pixelCount = header.width * header.height
  if (pixelCount > MAX_INPUT_PIXELS) throw new ApiError('PHOTO_TOO_MANY_PIXELS')
  if (isHeic && pixelCount > MAX_HEIC_PIXELS) {
    throw new ApiError('PHOTO_TOO_MANY_PIXELS', {
      message: 'The HEIC photo exceeds 25 megapixels.',
    })
  }
  return { isHeic, isProgressive: header.isProgressive }
}

async function openImage(content: Buffer, isHeic: boolean): Promise<Sharp> {
  // Some phone cameras write JPEGs that raise decoder warnings but display correctly.
  if (!isHeic) return sharp(content, { autoOrient: true, failOn: 'truncated' })

  const { data, width, height } = await heicPool.run(content)
  return sharp(data, { raw: { width, height, channels: 4 } })
}

/** Runs the pipeline of `image` once, for several encoders to share. `image` keeps the resize step. */
export async function shrinkToPixels(image: Sharp, maxEdge: number): Promise<Sharp> {
  const { data, info } = await image
    .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
}

/** Returns upright, opaque sRGB pixels with no metadata. The format is judged by content. */
export async function decodePhoto(content: Buffer): Promise<Sharp> {
  try {
    const { isHeic, isProgressive } = await readAcceptedHeader(content)
    const decodePixels = async (): Promise<Sharp> => {
      const image = await openImage(content, isHeic)
      const opaqueImage = image.flatten({ background: 'white' }).toColourspace('srgb')
      return shrinkToPixels(opaqueImage, MAX_PHOTO_EDGE)
    }
    return await (isHeic || isProgressive ? decodeSerially(decodePixels) : decodePixels())
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('PHOTO_UNREADABLE')
  }
}
