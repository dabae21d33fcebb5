import { darkenColour, lightenColour, mixColours, PALETTE } from './palette'
import {
  drawBall,
  drawBananaLeaf,
  drawBowl,
  drawBoxBack,
  drawBoxFront,
  drawCloud,
  drawHibiscus,
  drawPawPrint,
  drawPottedPlant,
  drawRosette,
} from './props'
import type { NonEmptyList } from './random'
import {
  applyTransform,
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

// Scenes span x from -600 to 600 and y from 0 to 900. The animal stands at (0, 810).

export interface SceneColours {
  wall: string
  accent: string
}

export interface Scene {
  drawBackground: (colours: SceneColours) => string
  /** Covers the animal's legs, so a scene that has one needs an upright pose. */
  drawForeground?: () => string
}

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
        fillRect(-60, -60, 121, 121, index % 2 ? '#EFD9B8' : lightenColour(accent, 0.3)),
        drawRosette(4, index % 2 ? accent : PALETTE.sand, PALETTE.gold),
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

function drawBananaGrove({ wall }: SceneColours): string {
  return joinLayers(
    fillCircle(0, 420, 350, lightenColour(wall, 0.25)),
    drawMirrored(
      applyTransform(
        'translate(520 740) rotate(-14) scale(1.3)',
        drawBananaLeaf(mixColours(PALETTE.leaf, wall, 0.4)),
      ),
      applyTransform('translate(520 760) rotate(12) scale(1.1)', drawBananaLeaf(PALETTE.darkLeaf)),
      applyTransform('translate(540 800) rotate(-36) scale(0.8)', drawBananaLeaf(PALETTE.leaf)),
    ),
    drawLawn(),
  )
}

function drawLawn(): string {
  return joinLayers(
    fillPath('M-600 740 Q0 650 600 740 V900 H-600Z', '#93C977'),
    drawRepeated(9, (index) =>
      strokePath(
        `M${index * 134 - 540} ${800 + (index % 2) * 66} l-10 -22 m22 22 l8 -28`,
        PALETTE.leaf,
        7,
      ),
    ),
  )
}

function drawHibiscusGarden({ wall }: SceneColours): string {
  return joinLayers(
    applyTransform('translate(-370 150) scale(1.1)', drawCloud(lightenColour(wall, 0.7))),
    fillCircle(400, 140, 66, PALETTE.sand),
    fillRect(-600, 480, 1200, 30, lightenColour(wall, 0.25)),
    drawRepeated(12, (index) =>
      fillRect(index * 104 - 608, 390, 72, 400, lightenColour(wall, 0.4), 36),
    ),
    drawMirrored(fillCircle(550, 470, 160, PALETTE.leaf), fillCircle(460, 660, 160, PALETTE.leaf)),
    drawLawn(),
    [
      'translate(-450 410)',
      'translate(-400 660) rotate(40) scale(0.75)',
      'translate(430 580) rotate(-30)',
      'translate(520 370) scale(0.7)',
    ].map((transform) => applyTransform(transform, drawHibiscus('#F0524A'))),
  )
}

function drawShophouseWindow({ wall, accent }: SceneColours): string {
  const opening = 'M-330 800 V300 C-330 -20 330 -20 330 300 V800Z'
  return joinLayers(
    fillAndClip(
      opening,
      mixColours(wall, accent, 0.45),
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

function drawKampungSteps({ wall, accent }: SceneColours): string {
  return joinLayers(
    drawRepeated(8, (index) => fillRect(-600, index * 76 + 40, 1200, 6, darkenColour(wall))),
    fillRect(-310, -20, 620, 640, PALETTE.darkWood, 12),
    fillRect(-284, -20, 568, 640, lightenColour(accent, 0.3)),
    drawMirrored(fillRect(30, 110, 220, 420, lightenColour(accent, 0.42), 16)),
    drawRepeated(15, (index) => [
      fillPath(`M${index * 80 - 600} 0 h80 v40 q-10 30 -40 46 q-30 -16 -40 -46Z`, PALETTE.cream),
      fillCircle(index * 80 - 560, 40, 9, PALETTE.wood),
    ]),
    fillRect(-600, 610, 1200, 290, PALETTE.darkLeaf),
    drawRepeated(2, (step) => [
      fillRect(-440 - step * 70, 640 + step * 180, 880 + step * 140, 130, PALETTE.sand),
      drawRepeated(9, (index) =>
        applyTransform(
          `translate(${(index - 4) * (96 + step * 16)} ${706 + step * 164}) scale(0.6)`,
          drawRosette(8, index % 2 ? PALETTE.teal : PALETTE.coral, PALETTE.gold),
        ),
      ),
      fillRect(-460 - step * 70, 590 + step * 170, 920 + step * 140, 72, '#C9694F', 16),
    ]),
    applyTransform('translate(-410 620) scale(0.8)', drawPottedPlant(PALETTE.blue)),
  )
}

function drawCityBalcony({ wall, accent }: SceneColours): string {
  const skylineColour = mixColours(wall, PALETTE.indigo, 0.22)
  return joinLayers(
    fillCircle(-350, 250, 120, lightenColour(wall, 0.55)),
    applyTransform('translate(-440 330)', drawCloud(PALETTE.cream)),
    applyTransform(
      'translate(390 0)',
      drawMirrored(
        fillPath(
          'M20 700 V260 h8 v-60 h10 v-40 h10 l8 -90 l8 90 h10 v40 h10 v60 h8 V700Z M-1 340 h24 v14 h-24Z',
          skylineColour,
        ),
      ),
    ),
    drawRepeated(9, (index) =>
      fillRect(index * 136 - 600, 450 + ((index * 2) % 3) * 44, 124, 300, skylineColour, 10),
    ),
    drawRepeated(13, (index) => fillRect(index * 96 - 584, 550, 16, 170, lightenColour(wall, 0.5))),
    fillRect(-600, 530, 1200, 28, accent),
    fillRect(-600, 710, 1200, 190, '#D98F6F'),
    fillEllipse(0, 806, 400, 62, lightenColour(accent, 0.3)),
    applyTransform('translate(-450 830) scale(0.8)', drawBowl(PALETTE.teal)),
  )
}

export const SCENES: NonEmptyList<Scene> = [
  { drawBackground: drawTiledPorch },
  { drawBackground: drawBananaGrove },
  { drawBackground: drawRattanChair },
  {
    drawBackground: drawCardboardBox,
    drawForeground: () => applyTransform('translate(0 864) scale(1.25 1)', drawBoxFront()),
  },
  { drawBackground: drawHibiscusGarden },
  { drawBackground: drawShophouseWindow },
  { drawBackground: drawBatikCushion },
  { drawBackground: drawKampungSteps },
  { drawBackground: drawCityBalcony },
]
