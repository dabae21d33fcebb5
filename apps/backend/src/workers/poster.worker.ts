import { createCanvas, PDFDocument, type SKRSContext2D } from '@napi-rs/canvas'
import { drawPoster, PAGE_WIDTH } from '../lib/posters/draw-poster'
import type { PosterContent } from '../lib/posters/poster-content'

const A4_HEIGHT = 842
const CARD_PIXELS = { width: 1080, height: 1440 }
const JPEG_QUALITY = 85

async function renderPdf(content: PosterContent): Promise<Buffer> {
  const document = new PDFDocument({ title: content.headline, encodingQuality: JPEG_QUALITY })
  // The declared type of a page lacks `drawImage`, but the class is that of a canvas's context.
  const context = document.beginPage(PAGE_WIDTH, A4_HEIGHT) as SKRSContext2D
  await drawPoster(context, A4_HEIGHT, content)
  document.endPage()
  return document.close()
}

async function renderCard(content: PosterContent): Promise<Buffer> {
  const canvas = createCanvas(CARD_PIXELS.width, CARD_PIXELS.height)
  const context = canvas.getContext('2d')
  const scale = CARD_PIXELS.width / PAGE_WIDTH
  context.scale(scale, scale)
  await drawPoster(context, CARD_PIXELS.height / scale, content)
  return canvas.encode('jpeg', JPEG_QUALITY)
}

export default function renderPoster(content: PosterContent): Promise<Uint8Array> {
  return content.format === 'pdf' ? renderPdf(content) : renderCard(content)
}
