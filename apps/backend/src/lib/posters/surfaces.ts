import { createRequire } from 'node:module'
import { buffer } from 'node:stream/consumers'
import { createCanvas, GlobalFonts, loadImage } from '@napi-rs/canvas'
import PDFDocument from 'pdfkit'

export interface Box {
  x: number
  y: number
  width: number
  height: number
}

export interface TextStyle {
  font: 'PosterRegular' | 'PosterBold'
  size: number
  color: string
}

/** What the poster is drawn on. Both formats are 595 units wide: the width of A4 in points. */
export interface Surface {
  height: number
  fillBox(box: Box, color: string): void
  drawImage(image: Buffer, box: Box): Promise<void> | void
  drawText(text: string, x: number, baseline: number, style: TextStyle): void
  measureText(text: string, style: TextStyle): number
  encodeFile(): Promise<Buffer>
}

export const SURFACE_WIDTH = 595
const CARD_PIXELS = { width: 1080, height: 1440 }
const CARD_JPEG_QUALITY = 85

const { resolve } = createRequire(import.meta.url)
const FONT_PATHS: Record<TextStyle['font'], string> = {
  PosterRegular: resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  PosterBold: resolve('@expo-google-fonts/noto-sans-sc/800ExtraBold/NotoSansSC_800ExtraBold.ttf'),
}

export function createPdfSurface(title: string): Surface {
  const document = new PDFDocument({ size: 'A4', margin: 0, info: { Title: title } })
  const applyStyle = ({ font, size }: TextStyle): PDFKit.PDFDocument =>
    document.font(FONT_PATHS[font]).fontSize(size)

  return {
    height: document.page.height,
    fillBox({ x, y, width, height }, color) {
      document.rect(x, y, width, height).fill(color)
    },
    drawImage(image, { x, y, width, height }) {
      document.image(image, x, y, { width, height })
    },
    drawText(text, x, baseline, style) {
      applyStyle(style).fillColor(style.color)
      document.text(text, x, baseline, { baseline: 'alphabetic', lineBreak: false })
    },
    measureText: (text, style) => applyStyle(style).widthOfString(text),
    encodeFile() {
      document.end()
      return buffer(document)
    },
  }
}

export function createCardSurface(): Surface {
  // The registry belongs to the process, so it outlives this worker thread.
  for (const [font, path] of Object.entries(FONT_PATHS)) {
    if (!GlobalFonts.has(font)) GlobalFonts.registerFromPath(path, font)
  }
  const canvas = createCanvas(CARD_PIXELS.width, CARD_PIXELS.height)
  const context = canvas.getContext('2d')
  const scale = CARD_PIXELS.width / SURFACE_WIDTH
  context.scale(scale, scale)

  function applyStyle({ font, size, color }: TextStyle): typeof context {
    context.font = `${size}px ${font}`
    context.fillStyle = color
    return context
  }

  return {
    height: CARD_PIXELS.height / scale,
    fillBox({ x, y, width, height }, color) {
      context.fillStyle = color
      context.fillRect(x, y, width, height)
    },
    async drawImage(image, { x, y, width, height }) {
      context.drawImage(await loadImage(image), x, y, width, height)
    },
    drawText: (text, x, baseline, style) => applyStyle(style).fillText(text, x, baseline),
    measureText: (text, style) => applyStyle(style).measureText(text).width,
    encodeFile: () => canvas.encode('jpeg', CARD_JPEG_QUALITY),
  }
}
