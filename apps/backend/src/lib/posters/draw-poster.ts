import QRCode from 'qrcode'
import sharp from 'sharp'
import type { PosterContent } from './poster-content'
import { toPrintableText, wrapText } from './poster-text'
import { SURFACE_WIDTH, type Box, type Surface, type TextStyle } from './surfaces'

const COLORS = {
  paper: '#FFFFFF',
  text: '#1F2933',
  secondary: '#525966',
  lost: '#C83800',
  found: '#0070BE',
}

// Wider than the edge that home printers cannot reach.
const MARGIN = 28
const CONTENT_WIDTH = SURFACE_WIDTH - 2 * MARGIN
const GAP = 14
const BANNER_HEIGHT = 100
const MAX_HEADLINE_SIZE = 72
const FOOTER_HEIGHT = 44
const QR_SIZE = 170
const QR_PIXELS_PER_MODULE = 16
const PHOTO_PIXELS_PER_UNIT = 2.5
const MIN_UNCROPPED_SHARE = 0.8
const BACKDROP_BLUR_SIGMA = 30
const LINE_HEIGHT = 1.36
// The distance from the middle of a line to its baseline, as a fraction of the font size.
const BASELINE_OFFSET = 0.37

interface TextLine {
  text: string
  style: TextStyle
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

/** Draws one centred line, at a smaller size if it would not fit. */
function drawCentredText(surface: Surface, { text, style }: TextLine, box: Box): void {
  const naturalWidth = surface.measureText(text, style)
  const scale = Math.min(1, (box.width - 2 * GAP) / naturalWidth)
  const size = style.size * scale
  const x = box.x + (box.width - naturalWidth * scale) / 2
  surface.drawText(text, x, box.y + box.height / 2 + size * BASELINE_OFFSET, { ...style, size })
}

function wrapDetails(surface: Surface, content: PosterContent, width: number): TextLine[] {
  const paragraphs: [text: string, maxLineCount: number, style: TextStyle][] = [
    [content.name, 2, { font: 'PosterBold', size: 30, color: COLORS.text }],
    [content.facts, 2, { font: 'PosterBold', size: 16, color: COLORS[content.kind] }],
    [content.place, 3, { font: 'PosterBold', size: 17, color: COLORS.text }],
    [content.time, 2, { font: 'PosterRegular', size: 15, color: COLORS.text }],
    [content.description, 5, { font: 'PosterRegular', size: 13, color: COLORS.secondary }],
  ]
  return paragraphs.flatMap(([paragraph, maxLineCount, style]) => {
    const fitsLine = (line: string): boolean => surface.measureText(line, style) <= width
    const lines = wrapText(toPrintableText(paragraph), maxLineCount, fitsLine)
    return lines.map((text) => ({ text, style }))
  })
}

/** From the top: headline, photo, details beside the QR code, call to action, address. */
export async function drawPoster(surface: Surface, content: PosterContent): Promise<void> {
  const buildRow = (y: number, height: number): Box => ({
    x: MARGIN,
    y,
    width: CONTENT_WIDTH,
    height,
  })
  const drawBanner = (text: string, size: number, box: Box): void => {
    surface.fillBox(box, COLORS[content.kind])
    drawCentredText(
      surface,
      { text, style: { font: 'PosterBold', size, color: COLORS.paper } },
      box,
    )
  }

  // The photo takes whatever height the details leave.
  const lines = wrapDetails(surface, content, CONTENT_WIDTH - QR_SIZE - GAP)
  const textHeight = lines.reduce((sum, { style }) => sum + style.size * LINE_HEIGHT, 0)
  const detailsHeight = Math.max(QR_SIZE, textHeight) + 2 * GAP
  const footerBox = buildRow(surface.height - MARGIN - GAP - FOOTER_HEIGHT, FOOTER_HEIGHT)
  const detailsMiddle = footerBox.y - detailsHeight / 2
  const photoTop = MARGIN + BANNER_HEIGHT
  const photoBox = buildRow(photoTop, footerBox.y - detailsHeight - photoTop)

  surface.fillBox({ x: 0, y: 0, width: SURFACE_WIDTH, height: surface.height }, COLORS.paper)
  drawBanner(content.headline.toUpperCase(), MAX_HEADLINE_SIZE, buildRow(MARGIN, BANNER_HEIGHT))
  await surface.drawImage(await framePhoto(content.photo, photoBox), photoBox)

  let lineTop = detailsMiddle - textHeight / 2
  for (const { text, style } of lines) {
    surface.drawText(text, MARGIN, lineTop + style.size, style)
    lineTop += style.size * LINE_HEIGHT
  }

  const qrCode = await renderQrCode(content.url)
  const qrCorner = { x: SURFACE_WIDTH - MARGIN - QR_SIZE, y: detailsMiddle - QR_SIZE / 2 }
  await surface.drawImage(qrCode, { ...qrCorner, width: QR_SIZE, height: QR_SIZE })

  drawBanner(content.callToAction, 22, footerBox)
  drawCentredText(
    surface,
    {
      text: `Pulang · ${content.url}`,
      style: { font: 'PosterRegular', size: 10, color: COLORS.secondary },
    },
    buildRow(footerBox.y + FOOTER_HEIGHT, MARGIN - 4),
  )
}
