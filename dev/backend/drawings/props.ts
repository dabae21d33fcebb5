import { darkenColour, lightenColour, PALETTE } from './palette'
import {
  applyTransform,
  drawMirrored,
  drawRepeated,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRect,
  joinLayers,
  strokePath,
} from './svg'

export function drawHeart(colour: string): string {
  return fillPath(
    'M0 44 C-20 30 -50 10 -50 -16 C-50 -48 -12 -54 0 -24 C12 -54 50 -48 50 -16 C50 10 20 30 0 44Z',
    colour,
  )
}

export function drawSparkle(colour: string): string {
  return fillPath('M0 -50 Q8 -8 50 0 Q8 8 0 50 Q-8 8 -50 0 Q-8 -8 0 -50Z', colour)
}

export function drawPawPrint(colour: string): string {
  return joinLayers(
    fillPath(
      'M0 -4 C18 -4 22 10 31 20 C42 36 28 50 14 45 Q0 40 -14 45 C-28 50 -42 36 -31 20 C-22 10 -18 -4 0 -4Z',
      colour,
    ),
    drawMirrored(
      fillEllipse(16, -29, 12, 17, colour),
      applyTransform('translate(40 -6) rotate(24)', fillEllipse(0, 0, 11, 15, colour)),
    ),
  )
}

export function drawCloud(colour: string): string {
  return fillPath(
    'M-80 30 C-124 30 -122 -26 -78 -24 C-74 -78 6 -86 22 -36 C48 -54 80 -38 80 -16 C116 -16 116 30 82 30Z',
    colour,
  )
}

export function drawRosette(petalCount: number, petalColour: string, centreColour: string): string {
  return joinLayers(
    drawRepeated(petalCount, (index) =>
      applyTransform(
        `rotate(${(index * 360) / petalCount})`,
        fillPath('M0 -8 Q24 -30 0 -52 Q-24 -30 0 -8Z', petalColour),
      ),
    ),
    fillCircle(0, 0, 8, centreColour),
  )
}

export function drawBananaLeaf(colour: string): string {
  return joinLayers(
    fillPath(
      'M0 -60 C70 -90 96 -170 98 -240 L40 -226 L98 -268 Q98 -330 86 -380 L36 -352 L80 -404 Q56 -490 0 -540 Q-60 -490 -84 -390 L-90 -346 L-36 -296 L-94 -320 Q-100 -250 -90 -196 L-36 -160 L-84 -172 Q-60 -86 0 -60Z',
      colour,
    ),
    strokePath('M0 60 V-480', lightenColour(colour), 9),
  )
}

export function drawHibiscus(colour: string): string {
  return joinLayers(
    drawMirrored(fillPath('M20 20 Q110 10 128 92 Q40 110 20 20Z', PALETTE.darkLeaf)),
    drawRepeated(5, (index) =>
      applyTransform(
        `rotate(${index * 72})`,
        fillPath(
          'M0 0 C-64 -30 -58 -92 -14 -88 C30 -108 72 -50 0 0Z',
          index % 2 ? lightenColour(colour, 0.12) : colour,
        ),
      ),
    ),
    applyTransform('scale(0.7)', drawRosette(5, darkenColour(colour, 0.35), PALETTE.mouth)),
    strokePath('M0 0 Q14 -30 44 -46', PALETTE.sand, 7),
    fillCircle(46, -50, 9, PALETTE.gold),
    fillCircle(30, -52, 5, PALETTE.gold),
    fillCircle(46, -33, 5, PALETTE.gold),
  )
}

export function drawPottedPlant(potColour: string): string {
  return joinLayers(
    [-38, 36, -14, 12].map((angle, index) =>
      applyTransform(
        `translate(0 -90) rotate(${angle})`,
        fillPath(
          'M0 0 C-50 -90 -40 -180 0 -240 C40 -180 50 -90 0 0Z',
          index % 3 ? PALETTE.leaf : PALETTE.darkLeaf,
        ),
        strokePath('M0 0 V-180', PALETTE.mint, 4, 0.6),
      ),
    ),
    fillPath('M-62 -100 H62 L48 -14 Q46 0 30 0 H-30 Q-46 0 -48 -14Z', potColour),
    fillRect(-72, -120, 144, 32, darkenColour(potColour), 12),
  )
}

/** The inside of an open cardboard box, 600 wide; an animal goes between it and the front. */
export function drawBoxBack(): string {
  return joinLayers(
    fillPath('M-300 -190 L-250 -260 H250 L300 -190Z', PALETTE.darkWood),
    drawMirrored(fillPath('M300 -190 L250 -260 L340 -316 L408 -240Z', '#E3B27C')),
  )
}

export function drawBoxFront(): string {
  return joinLayers(
    fillRect(-300, -194, 600, 194, '#D6A066', 12),
    fillRect(-300, -150, 600, 36, PALETTE.wood),
    fillPath('M-300 -196 H300 L326 -130 H-326Z', '#EBC08C'),
    applyTransform('translate(0 -58) scale(0.75)', drawHeart(PALETTE.red)),
    strokePath(
      'M210 -34 V-80 M196 -66 L210 -82 L224 -66 M254 -34 V-80 M240 -66 L254 -82 L268 -66 M-260 -66 H-170 M-260 -42 H-204',
      PALETTE.darkWood,
      7,
    ),
  )
}

export function drawBowl(colour: string): string {
  return joinLayers(
    drawRepeated(7, (index) =>
      fillCircle(
        index * 22 - 66,
        -84 + Math.abs(index - 3) * 4,
        17,
        index % 2 ? PALETTE.wood : PALETTE.darkWood,
      ),
    ),
    drawRepeated(3, (index) =>
      fillCircle(index * 26 - 26, -100, 14, index % 2 ? PALETTE.darkWood : PALETTE.wood),
    ),
    fillPath('M-90 -70 H90 L112 -14 Q116 0 98 0 H-98 Q-116 0 -112 -14Z', colour),
    fillRect(-98, -80, 196, 18, darkenColour(colour), 9),
    applyTransform('translate(0 -31) scale(0.42)', drawPawPrint(PALETTE.cream)),
  )
}

/** A woven rattan sepak takraw ball. */
export function drawBall(): string {
  return joinLayers(
    fillCircle(0, 0, 50, '#EDBE72'),
    strokePath(
      'M-44 -18 Q0 -36 44 -18 M-44 20 Q0 36 44 20 M-22 -42 Q-36 6 -6 47 M22 -42 Q36 6 6 47 M-38 -28 L36 30',
      '#B9803F',
      7,
    ),
  )
}
