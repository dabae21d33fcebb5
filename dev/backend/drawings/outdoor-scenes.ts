import { darkenColour, lightenColour, mixColours, PALETTE } from './palette'
import {
  drawBananaLeaf,
  drawBowl,
  drawCloud,
  drawHibiscus,
  drawPottedPlant,
  drawRosette,
} from './props'
import type { NonEmptyList } from './random'
import type { Scene, SceneColours } from './scene'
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

function drawBananaGrove({ wall }: SceneColours): string {
  return joinLayers(
    fillCircle(0, 420, 350, lightenColour(wall, 0.25)),
    drawMirrored(
      applyTransform('translate(520 740) rotate(-14) scale(1.3)', drawBananaLeaf('#86C787')),
      applyTransform('translate(520 760) rotate(12) scale(1.1)', drawBananaLeaf(PALETTE.darkLeaf)),
      applyTransform('translate(540 800) rotate(-36) scale(0.8)', drawBananaLeaf(PALETTE.leaf)),
    ),
    drawLawn(),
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

export const OUTDOOR_SCENES: NonEmptyList<Scene> = [
  { drawBackground: drawBananaGrove },
  { drawBackground: drawHibiscusGarden },
  { drawBackground: drawKampungSteps },
  { drawBackground: drawCityBalcony },
]
