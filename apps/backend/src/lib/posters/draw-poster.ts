import { loadImage, type SKRSContext2D } from '@napi-rs/canvas'
import QRCode from 'qrcode'
import sharp from 'sharp'
import type { PosterContent } from './poster-content'
import { FONT_FAMILIES, type FontWeight } from './poster-fonts'
import { isolateNumbers, isRightToLeft, toPrintableText, wrapText } from './poster-text'

/** Both formats are drawn 595 units wide: the width of A4 in points. */
export const PAGE_WIDTH = 595

const COLORS = {
  paper: '#FFFFFF',
  text: '#1F2933',
  secondary: '#525966',
  lost: '#C83800',
  found: '#0070BE',
}

// Wider than the edge that home printers cannot reach.
const MARGIN = 28
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
const GAP = 14
const BANNER_HEIGHT = 100
const MAX_HEADLINE_SIZE = 72
const FOOTER_HEIGHT = 44
const QR_SIZE = 170
const DETAILS_WIDTH = CONTENT_WIDTH - QR_SIZE - GAP
const QR_PIXELS_PER_MODULE = 16
const PHOTO_PIXELS_PER_UNIT = 2.5
const MIN_UNCROPPED_SHARE = 0.8
const BACKDROP_BLUR_SIGMA = 30
const LINE_HEIGHT = 1.36
// The distance from the middle of a line to its baseline, as a fraction of the font size.
const BASELINE_OFFSET = 0.37

interface Box {
  x: number
  y: number
  width: number
  height: number
}

interface TextStyle {
  weight: FontWeight
  size: number
  color: string
}

interface TextLine {
  text: string
  style: TextStyle
  direction: 'ltr' | 'rtl'
}

/** Where a crop could cut the animal, the whole photo is shown over a blurred copy. */
async function framePhoto(photo: Uint8Array, box: Box): Promise<Buffer> {
  const width = Math.round(box.width * PHOTO_PIXELS_PER_UNIT)
  const height = Math.round(box.height * PHOTO_PIXELS_PER_UNIT)
  const source = await sharp(photo).metadata()
  const shapeRatio = source.width / source.height / (width / height)
  const fit = Math.min(shapeRatio, 1 / shapeRatio) >= MIN_UNCROPPED_SHARE ? 'cover' : 'inside'
  const input = await sharp(photo).resize(width, height, { fit }).toBuffer()
  return sharp(photo)
    .resize(width, height)
    .blur(BACKDROP_BLUR_SIGMA)
    .composite([{ input }])
    .jpeg()
    .toBuffer()
}

// A module fills whole JPEG blocks, so its edges stay exact. The page adds to the quiet zone.
async function renderQrCode(url: string): Promise<Buffer> {
  const image = await QRCode.toBuffer(url, { margin: 1, scale: QR_PIXELS_PER_MODULE })
  return sharp(image).jpeg({ quality: 100 }).toBuffer()
}

function fillBox(context: SKRSContext2D, { x, y, width, height }: Box, color: string): void {
  context.fillStyle = color
  context.fillRect(x, y, width, height)
}

async function drawImage(context: SKRSContext2D, image: Buffer, box: Box): Promise<void> {
  context.drawImage(await loadImage(image), box.x, box.y, box.width, box.height)
}

function applyStyle(context: SKRSContext2D, { weight, size, color }: TextStyle): void {
  context.font = `${size}px ${FONT_FAMILIES[weight]}`
  context.fillStyle = color
}

/** Draws one centred line, at a smaller size if it would not fit. */
function drawCentredText(context: SKRSContext2D, text: string, style: TextStyle, box: Box): void {
  applyStyle(context, style)
  const naturalWidth = context.measureText(text).width
  const scale = Math.min(1, (box.width - 2 * GAP) / naturalWidth)
  const size = style.size * scale
  const x = box.x + (box.width - naturalWidth * scale) / 2
  applyStyle(context, { ...style, size })
  context.fillText(text, x, box.y + box.height / 2 + size * BASELINE_OFFSET)
}

function wrapDetails(context: SKRSContext2D, content: PosterContent): TextLine[] {
  const paragraphs: [text: string, maxLineCount: number, style: TextStyle][] = [
    [content.name, 2, { weight: 'bold', size: 30, color: COLORS.text }],
    [content.facts, 2, { weight: 'bold', size: 16, color: COLORS[content.kind] }],
    [content.place, 3, { weight: 'bold', size: 17, color: COLORS.text }],
    [content.time, 2, { weight: 'regular', size: 15, color: COLORS.text }],
    [content.description, 5, { weight: 'regular', size: 13, color: COLORS.secondary }],
  ]
  return paragraphs.flatMap(([paragraph, maxLineCount, style]) => {
    applyStyle(context, style)
    const fitsLine = (line: string): boolean => context.measureText(line).width <= DETAILS_WIDTH
    const lines = wrapText(toPrintableText(paragraph), maxLineCount, fitsLine)
    const direction = isRightToLeft(paragraph) ? 'rtl' : 'ltr'
    return lines.map((text) => ({ text, style, direction }))
  })
}

function drawDetails(context: SKRSContext2D, lines: TextLine[], top: number): void {
  let lineTop = top
  for (const { text, style, direction } of lines) {
    applyStyle(context, style)
    context.direction = direction
    const lineStart = direction === 'rtl' ? MARGIN + DETAILS_WIDTH : MARGIN
    context.fillText(isolateNumbers(text), lineStart, lineTop + style.size)
    lineTop += style.size * LINE_HEIGHT
  }
  context.direction = 'ltr'
}

/** From the top: headline, photo, details beside the QR code, call to action, address. */
export async function drawPoster(
  context: SKRSContext2D,
  pageHeight: number,
  content: PosterContent,
): Promise<void> {
  const buildRow = (y: number, height: number): Box => ({
    x: MARGIN,
    y,
    width: CONTENT_WIDTH,
    height,
  })
  const drawBanner = (text: string, size: number, box: Box): void => {
    fillBox(context, box, COLORS[content.kind])
    drawCentredText(context, text, { weight: 'bold', size, color: COLORS.paper }, box)
  }

  // The photo takes whatever height the details leave.
  const lines = wrapDetails(context, content)
  const textHeight = lines.reduce((sum, { style }) => sum + style.size * LINE_HEIGHT, 0)
  const detailsHeight = Math.max(QR_SIZE, textHeight) + 2 * GAP
  const footerBox = buildRow(pageHeight - MARGIN - GAP - FOOTER_HEIGHT, FOOTER_HEIGHT)
  const detailsMiddle = footerBox.y - detailsHeight / 2
  const photoTop = MARGIN + BANNER_HEIGHT
  const photoBox = buildRow(photoTop, footerBox.y - detailsHeight - photoTop)

  fillBox(context, { x: 0, y: 0, width: PAGE_WIDTH, height: pageHeight }, COLORS.paper)
  drawBanner(content.headline.toUpperCase(), MAX_HEADLINE_SIZE, buildRow(MARGIN, BANNER_HEIGHT))
  await drawImage(context, await framePhoto(content.photo, photoBox), photoBox)

  drawDetails(context, lines, detailsMiddle - textHeight / 2)

  const qrCode = await renderQrCode(content.url)
  const qrCorner = { x: PAGE_WIDTH - MARGIN - QR_SIZE, y: detailsMiddle - QR_SIZE / 2 }
  await drawImage(context, qrCode, { ...qrCorner, width: QR_SIZE, height: QR_SIZE })

  drawBanner(content.callToAction, 22, footerBox)
  drawCentredText(
    context,
    `Pulang · ${content.url}`,
    { weight: 'regular', size: 10, color: COLORS.secondary },
    buildRow(footerBox.y + FOOTER_HEIGHT, MARGIN - 4),
  )
}
