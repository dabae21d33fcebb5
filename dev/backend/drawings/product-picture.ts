import sharp from 'sharp'
import { drawCatHead } from './cat-head'
import { drawDogHead } from './dog-head'
import { MASCOTS } from './mascots'
import { darkenColour, lightenColour, PALETTE } from './palette'
import { drawPet } from './pet'
import { drawBowl, drawHeart, drawHibiscus, drawPawPrint, drawRosette, drawSparkle } from './props'
import {
  applyTransform,
  createSvg,
  drawMirrored,
  drawRepeated,
  fillAndClip,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  joinLayers,
  strokePath,
} from './svg'

export type ProductPictureKind =
  'tote' | 'tshirt' | 'mug' | 'collar' | 'bowl' | 'calendar' | 'pin' | 'food'

const SIZE = 1000

// Products are centred on the origin and rest on y = 350.

function drawTote(): string {
  return joinLayers(
    strokePath('M-100 -150 C-110 -420 150 -420 140 -150', PALETTE.red, 28),
    fillAndClip(
      'M-250 -160 H250 L272 316 Q274 350 240 350 H-240 Q-274 350 -272 316Z',
      PALETTE.cream,
      fillRect(-280, -160, 560, 44, PALETTE.sand),
      fillRect(-280, 300, 560, 50, PALETTE.sand),
    ),
    strokePath('M-130 -130 C-140 -420 140 -420 130 -130', PALETTE.coral, 30),
    applyTransform('translate(0 110) scale(0.85)', drawCatHead(MASCOTS.cat, 'joyful')),
    drawMirrored(applyTransform('translate(160 226) scale(0.5)', drawHibiscus(PALETTE.coral))),
  )
}

function drawTshirt(): string {
  return joinLayers(
    fillPath(
      'M-96 -320 H96 L220 -276 Q250 -264 270 -236 L380 -80 L270 -6 L220 -70 V326 Q220 350 196 350 H-196 Q-220 350 -220 326 V-70 L-270 -6 L-380 -80 L-270 -236 Q-250 -264 -220 -276Z',
      PALETTE.coral,
    ),
    fillPath('M-96 -320 C-80 -210 80 -210 96 -320Z', PALETTE.red),
    drawMirrored(strokePath('M220 -70 V-170 M356 -94 L262 -32 M0 322 H200', PALETTE.red, 6)),
    fillCircle(0, 0, 168, PALETTE.cream),
    applyTransform('translate(0 16) scale(0.62)', drawDogHead(MASCOTS.dog, 'happy')),
  )
}

function drawMug(): string {
  return joinLayers(
    drawRepeated(3, (index) =>
      strokePath(`M${index * 110 - 160} -220 c-44 -50 44 -80 0 -136`, PALETTE.white, 20, 0.8),
    ),
    strokePath('M180 -50 C390 -80 390 250 180 230', PALETTE.teal, 58),
    fillAndClip(
      'M-290 -140 H200 V250 Q200 350 100 350 H-190 Q-290 350 -290 250Z',
      PALETTE.white,
      fillRect(146, -150, 60, 510, PALETTE.cream),
    ),
    fillEllipse(-45, -140, 245, 48, PALETTE.teal),
    fillEllipse(-45, -136, 216, 32, PALETTE.wood),
    applyTransform('translate(-50 150) scale(0.9)', drawCatHead(MASCOTS.tuxedo, 'wink')),
  )
}

function drawCollar(): string {
  return joinLayers(
    strokePath('M-310 -70 C-310 -250 310 -250 310 -70', darkenColour(PALETTE.indigo, 0.3), 92),
    strokePath('M-310 -70 C-310 110 310 110 310 -70', PALETTE.indigo, 96),
    drawMirrored(
      ['84 60', '178 40', '262 0'].map((position, index) =>
        applyTransform(
          `translate(${position}) scale(0.66)`,
          drawRosette(7, index % 2 ? PALETTE.pink : PALETTE.yellow, PALETTE.cream),
        ),
      ),
    ),
    strokePath('M-50 -262 H50 V-148 H-50Z M0 -205 H70', PALETTE.gold, 18),
    strokePath('M0 70 V150', darkenColour(PALETTE.gold), 22),
    fillCircle(0, 240, 108, darkenColour(PALETTE.gold)),
    fillCircle(0, 240, 92, PALETTE.gold),
    applyTransform('translate(0 240) scale(1.15)', drawPawPrint(PALETTE.cream)),
  )
}

function drawCalendar(): string {
  return joinLayers(
    fillRect(-270, -340, 556, 690, PALETTE.sand, 20),
    fillRect(-284, -350, 556, 686, PALETTE.white, 20),
    fillRect(-254, -304, 496, 350, PALETTE.mint, 12),
    applyTransform('translate(84 36) scale(0.48)', drawPet(MASCOTS.dog, 'sit', 'happy', -5)),
    applyTransform(
      'translate(-104 36) scale(-0.42 0.42)',
      drawPet(MASCOTS.cat, 'sit', 'joyful', -6),
    ),
    drawRepeated(10, (index) => strokePath(`M${index * 52 - 240} -370 v40`, PALETTE.ink, 10)),
    fillRect(-240, 74, 170, 24, PALETTE.coral, 12),
    drawRepeated(28, (index) =>
      fillRect(
        (index % 7) * 70 - 240,
        124 + Math.floor(index / 7) * 48,
        48,
        30,
        index % 7 > 4 ? PALETTE.pink : PALETTE.cream,
        8,
      ),
    ),
    applyTransform('translate(-6 236) scale(0.5)', drawHeart(PALETTE.red)),
  )
}

function drawPin(): string {
  return joinLayers(
    fillRect(-270, -350, 540, 700, PALETTE.cream, 36),
    fillRect(-60, -310, 120, 28, PALETTE.pink, 14),
    fillCircle(6, 14, 226, darkenColour(PALETTE.gold, 0.25)),
    fillCircle(0, 0, 226, PALETTE.gold),
    fillCircle(0, 0, 206, PALETTE.teal),
    applyTransform('translate(0 28) scale(0.78)', drawCatHead(MASCOTS.calico, 'happy')),
    applyTransform('translate(164 -156)', drawSparkle(PALETTE.white)),
    drawRepeated(3, (index) =>
      applyTransform(`translate(${index * 60 - 60} 292) scale(0.36)`, drawHeart(PALETTE.coral)),
    ),
  )
}

function drawFoodBag(): string {
  return joinLayers(
    fillAndClip(
      'M-260 -320 H180 C180 -160 230 60 214 316 Q212 350 180 350 H-260 Q-292 350 -294 316 C-310 60 -260 -160 -260 -320Z',
      PALETTE.teal,
      fillPath('M-320 210 Q-180 150 -40 210 T240 210 V360 H-320Z', PALETTE.yellow),
    ),
    fillRect(-274, -350, 468, 62, PALETTE.darkTeal, 14),
    fillCircle(-40, -50, 184, PALETTE.cream),
    applyTransform('translate(-40 -46) scale(0.72)', drawDogHead(MASCOTS.puppy, 'joyful')),
    applyTransform('translate(200 360) scale(1.5)', drawBowl(PALETTE.coral)),
  )
}

function drawFoodBowl(): string {
  return joinLayers(
    applyTransform('translate(0 -110) scale(1.15)', drawCatHead(MASCOTS.kitten, 'happy')),
    applyTransform('translate(0 350) scale(3.2)', drawBowl(PALETTE.coral)),
  )
}

const PRODUCTS: Record<ProductPictureKind, { background: string; draw: () => string }> = {
  tote: { background: '#9FD6C6', draw: drawTote },
  tshirt: { background: PALETTE.sand, draw: drawTshirt },
  mug: { background: '#F7B9A3', draw: drawMug },
  collar: { background: PALETTE.sky, draw: drawCollar },
  bowl: { background: PALETTE.mint, draw: drawFoodBowl },
  calendar: { background: '#C9BAE6', draw: drawCalendar },
  pin: { background: PALETTE.pink, draw: drawPin },
  food: { background: PALETTE.sand, draw: drawFoodBag },
}

/** Renders a 1000×1000 JPEG. */
export async function renderProductPicture(kind: ProductPictureKind): Promise<Buffer> {
  const { background, draw } = PRODUCTS[kind]
  const svg = createSvg(
    SIZE,
    SIZE,
    fillRect(0, 0, SIZE, SIZE, background),
    applyTransform(
      `translate(${SIZE / 2} ${SIZE / 2})`,
      fillCircle(0, 0, 430, lightenColour(background)),
      fillEllipse(0, 354, 360, 28, PALETTE.ink, 0.12),
      draw(),
    ),
  )
  return sharp(svg).jpeg({ quality: 88 }).toBuffer()
}
