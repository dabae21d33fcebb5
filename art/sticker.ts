import { createRequire } from 'node:module'
import {
  createCanvas,
  GlobalFonts,
  loadImage,
  type Canvas,
  type SKRSContext2D,
} from '@napi-rs/canvas'
import sharp from 'sharp'
import { PALETTE } from '../dev/backend/drawings/palette'
import { getCyclicItem } from '../dev/backend/drawings/random'

const SIZE = 512
const MARGIN = 16
const OUTLINE_WIDTH = 8
const OUTLINE_SAMPLE_COUNT = 32
const FONT_FAMILY = 'Sticker lettering'
const FONT_MODULE = '@expo-google-fonts/noto-sans-sc/900Black/NotoSansSC_900Black.ttf'
const MAX_LINE_LENGTH = 12
const MAX_LINE_WIDTH = 416
const CAPTION_BASELINE = 450
const CAPTION_COLOURS = [PALETTE.red, PALETTE.darkTeal, PALETTE.indigo] as const

if (
  !GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_MODULE), FONT_FAMILY)
) {
  throw new Error(`Failed to register the font ${FONT_MODULE}`)
}

/** Splits a caption longer than MAX_LINE_LENGTH at the space nearest its middle. */
function splitCaption(caption: string): string[] {
  const middleIndex = caption.length / 2
  const [breakIndex] = [...caption.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((left, right) => Math.abs(left - middleIndex) - Math.abs(right - middleIndex))
  if (caption.length <= MAX_LINE_LENGTH || breakIndex === undefined) return [caption]
  return [caption.slice(0, breakIndex), caption.slice(breakIndex + 1)]
}

function drawCaption(context: SKRSContext2D, caption: string, colour: string): void {
  const lines = splitCaption(caption)
  const maxFontSize = lines.length > 1 ? 66 : 86
  context.font = `${maxFontSize}px "${FONT_FAMILY}"`
  const lineWidth = Math.max(...lines.map((line) => context.measureText(line).width))
  const fontSize = Math.floor(maxFontSize * Math.min(1, MAX_LINE_WIDTH / lineWidth))
  const getLineY = (index: number): number => (index + 1 - lines.length) * fontSize

  context.font = `${fontSize}px "${FONT_FAMILY}"`
  context.textAlign = 'center'
  context.lineJoin = 'round'
  context.strokeStyle = colour
  context.translate(SIZE / 2, CAPTION_BASELINE)
  context.rotate(-0.04)
  // A band behind each line closes the gaps between its words.
  context.fillStyle = colour
  lines.forEach((line, index) => {
    const { width } = context.measureText(line)
    context.beginPath()
    context.roundRect(-width / 2, getLineY(index) - fontSize * 0.8, width, fontSize, fontSize / 3)
    context.fill()
  })
  // One wide stroke leaves holes around small contours, such as the dot of an i.
  for (const strokeWidth of [10, 20, 30]) {
    context.lineWidth = strokeWidth
    lines.forEach((line, index) => context.strokeText(line, 0, getLineY(index)))
  }
  context.fillStyle = PALETTE.white
  lines.forEach((line, index) => context.fillText(line, 0, getLineY(index)))
}

/** Scales `artwork` to fill the area inside the margin and surrounds it with a white outline. */
async function addOutline(artwork: Canvas): Promise<Buffer> {
  const inset = MARGIN + OUTLINE_WIDTH
  const contentSize = SIZE - 2 * inset
  const fittedPng = await sharp(await artwork.encode('png'))
    .trim()
    .resize(contentSize, contentSize, { fit: 'contain', background: 'transparent' })
    .toBuffer()
  const image = await loadImage(fittedPng)
  const canvas = createCanvas(SIZE, SIZE)
  const context = canvas.getContext('2d')
  for (let index = 0; index < OUTLINE_SAMPLE_COUNT; index++) {
    const angle = (2 * Math.PI * index) / OUTLINE_SAMPLE_COUNT
    context.drawImage(
      image,
      inset + OUTLINE_WIDTH * Math.cos(angle),
      inset + OUTLINE_WIDTH * Math.sin(angle),
    )
  }
  context.globalCompositeOperation = 'source-in'
  context.fillStyle = PALETTE.white
  context.fillRect(0, 0, SIZE, SIZE)
  context.globalCompositeOperation = 'source-over'
  context.drawImage(image, inset, inset)
  return canvas.encode('png')
}

/** Returns a 512×512 PNG. `stickerIndex` selects the caption's colour. */
export async function composeSticker(
  svg: Buffer,
  caption: string,
  stickerIndex: number,
): Promise<Buffer> {
  const artwork = createCanvas(SIZE, SIZE)
  const context = artwork.getContext('2d')
  context.drawImage(await loadImage(await sharp(svg).png().toBuffer()), 0, 0)
  drawCaption(context, caption, getCyclicItem(CAPTION_COLOURS, stickerIndex))
  return addOutline(artwork)
}
