import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import sharp, { type Sharp } from 'sharp'
import { rgbaToThumbHash } from 'thumbhash'
import { decodePhoto, shrinkToPixels } from './decode-photo'

const LARGE_EDGE = 1080
const CARD_EDGE = 560
const PLACEHOLDER_EDGE = 32

export const LINK_PREVIEW = { fileName: 'preview.jpg', width: 1200, height: 630 } as const

interface EncodedPhoto {
  width: number
  height: number
  placeholder: string
  /** File contents by file name. */
  files: Record<string, Buffer>
}

async function computePlaceholder(image: Sharp): Promise<string> {
  const thumbnail = await shrinkToPixels(image, PLACEHOLDER_EDGE)
  const { data, info } = await thumbnail.ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64')
}

export async function encodePhoto(content: Buffer): Promise<EncodedPhoto> {
  const full = await decodePhoto(content)
  const { width, height } = await full.metadata()
  // Each size is encoded before it is shrunk, because a clone would copy its pixels.
  const fullFile = await full.jpeg({ quality: 84, optimiseCoding: false }).toBuffer()
  const large = await shrinkToPixels(full, LARGE_EDGE)
  const largeFile = await large.webp({ quality: 74, effort: 1 }).toBuffer()
  const card = await shrinkToPixels(large, CARD_EDGE)
  const cardFile = await card.webp({ quality: 62, effort: 3 }).toBuffer()
  return {
    width,
    height,
    placeholder: await computePlaceholder(card),
    files: {
      [PHOTO_FILE_NAMES.full]: fullFile,
      [PHOTO_FILE_NAMES.large]: largeFile,
      [PHOTO_FILE_NAMES.card]: cardFile,
    },
  }
}

export function encodeLinkPreview(content: Buffer): Promise<Buffer> {
  return sharp(content)
    .resize(LINK_PREVIEW.width, LINK_PREVIEW.height, { position: sharp.strategy.attention })
    .jpeg({ quality: 72 })
    .toBuffer()
}
