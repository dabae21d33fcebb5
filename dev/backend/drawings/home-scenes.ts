import { darkenColour, lightenColour, mixColours, PALETTE } from './palette'
import {
  drawBall,
  drawBananaLeaf,
  drawBoxBack,
  drawBoxFront,
  drawPawPrint,
  drawPottedPlant,
  drawRosette,
} from './props'
import type { NonEmptyList } from './random'
import type { Scene, SceneColours } from './scene'
import {
  applyTransform,
  drawMirrored,
  drawRepeated,
  fillAndClip,
  fillEllipse,
  fillRect,
  joinLayers,
  strokePath,
} from './svg'

function drawTiledPorch({ wall, accent }: SceneColours): string {
  return joinLayers(
    drawRepeated(16, (index) =>
      applyTransform(
        `translate(${(index % 8) * 150 - 525} ${110 + Math.floor(index / 8) * 150}) rotate(45) scale(1.4)`,
        drawRosette(4, lightenColour(wall, 0.4), wall),
      ),
    ),
    fillRect(-600, 620, 1200, 30, darkenColour(wall)),
    drawRepeated(21, (index) =>
      applyTransform(
        `translate(${(index % 7) * 180 - 540} ${692 + Math.floor(index / 7) * 84}) scale(1.5 0.7)`,
        fillRect(-60, -60, 121, 121, lightenColour(accent, index % 2 ? 0.55 : 0.25)),
        drawRosette(4, lightenColour(accent, index % 2 ? 0.25 : 0.6), PALETTE.sand),
      ),
    ),
    applyTransform('translate(-430 700) scale(1.1)', drawPottedPlant(PALETTE.coral)),
    applyTransform('translate(420 770)', drawBall()),
  )
}

function drawRattanChair({ accent }: SceneColours): string {
  const backrest = 'M-350 780 C-520 380 -340 90 0 90 C340 90 520 380 350 780Z'
  return joinLayers(
    drawMirrored(
      applyTransform('translate(470 900) rotate(8) scale(1.1)', drawBananaLeaf(PALETTE.darkLeaf)),
    ),
    fillAndClip(
      backrest,
      '#EBCB96',
      drawMirrored(
        drawRepeated(24, (index) => strokePath(`M${index * 60 - 1020} 80 l700 700`, '#D2A465', 8)),
      ),
    ),
    strokePath(backrest, '#B9803F', 34),
    fillRect(-310, 230, 620, 560, lightenColour(accent, 0.35), 190),
    drawMirrored(strokePath('M350 900 L400 620 Q410 570 460 590', PALETTE.darkWood, 34)),
    fillRect(-390, 830, 780, 44, '#B9803F', 20),
    fillRect(-400, 730, 800, 116, accent, 58),
  )
}

function drawShophouseWindow({ wall, accent }: SceneColours): string {
  const opening = 'M-330 800 V300 C-330 -20 330 -20 330 300 V800Z'
  return joinLayers(
    fillAndClip(
      opening,
      lightenColour(accent, 0.35),
      strokePath(
        'M-330 280 H330 M0 280 V40 M0 280 L-230 90 M0 280 L230 90',
        lightenColour(wall),
        12,
      ),
    ),
    strokePath(opening, PALETTE.cream, 34),
    drawMirrored(
      fillRect(356, 270, 190, 510, accent, 12),
      drawRepeated(11, (index) =>
        fillRect(380, 300 + index * 42, 142, 20, darkenColour(accent, 0.25), 8),
      ),
    ),
    fillRect(-540, 830, 1080, 44, darkenColour(wall, 0.2), 10),
    fillRect(-570, 770, 1140, 76, '#EBD3B0', 16),
  )
}

function drawRoom({ wall, accent }: SceneColours): string {
  return joinLayers(
    drawRepeated(10, (index) => fillRect(index * 128 - 600, 0, 56, 700, lightenColour(wall, 0.16))),
    fillRect(-600, 690, 1200, 210, '#B98058'),
    fillRect(-600, 664, 1200, 30, PALETTE.cream),
    strokePath('M-600 760 H600 M-600 836 H600 M-480 760 V836 M500 698 V760', PALETTE.darkWood, 4),
    applyTransform(
      'translate(-420 220) rotate(-4)',
      fillRect(-84, -100, 168, 200, PALETTE.darkWood, 12),
      fillRect(-70, -86, 140, 172, PALETTE.cream, 4),
      drawPawPrint(accent),
    ),
  )
}

function drawCardboardBox(colours: SceneColours): string {
  return joinLayers(
    drawRoom(colours),
    fillEllipse(0, 862, 440, 24, PALETTE.ink, 0.15),
    applyTransform('translate(0 864) scale(1.25 1)', drawBoxBack()),
  )
}

function drawBatikCushion(colours: SceneColours): string {
  return joinLayers(
    drawRoom(colours),
    applyTransform('translate(470 720) scale(1.25)', drawPottedPlant(PALETTE.yellow)),
    fillAndClip(
      'M-430 780 C-430 660 430 660 430 780 C450 920 -450 920 -430 780Z',
      mixColours(colours.accent, PALETTE.indigo, 0.55),
      drawRepeated(15, (index) =>
        applyTransform(
          `translate(${index * 60 - 420} ${index % 2 ? 760 : 842}) scale(0.85 0.6)`,
          drawRosette(7, index % 2 ? PALETTE.pink : PALETTE.yellow, PALETTE.cream),
        ),
      ),
    ),
  )
}

export const HOME_SCENES: NonEmptyList<Scene> = [
  { drawBackground: drawTiledPorch },
  { drawBackground: drawRattanChair },
  { drawBackground: drawShophouseWindow },
  { drawBackground: drawBatikCushion },
  {
    drawBackground: drawCardboardBox,
    drawForeground: () => applyTransform('translate(0 864) scale(1.25 1)', drawBoxFront()),
  },
]
