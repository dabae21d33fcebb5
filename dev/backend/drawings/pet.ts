import type { Appearance, Expression, Pose } from './appearance'
import { drawBody } from './body'
import { drawCatHead } from './cat-head'
import { drawDogHead } from './dog-head'
import { PALETTE } from './palette'
import { drawBird, drawHamster, drawRabbit } from './small-pets'
import {
  applyTransform,
  drawMirrored,
  fillCircle,
  fillEllipse,
  fillPath,
  joinLayers,
  strokePath,
} from './svg'

const NECK_POSITIONS: Record<Pose, { x: number; y: number }> = {
  sit: { x: 0, y: -320 },
  wave: { x: -6, y: -320 },
  lie: { x: -92, y: -160 },
  stand: { x: -96, y: -306 },
  play: { x: -104, y: -112 },
}

function drawCollar({ collarColour, hasBandana }: Appearance): string {
  if (!collarColour) return fillEllipse(0, 14, 96, 38, PALETTE.ink, 0.09)
  if (hasBandana) {
    return joinLayers(
      fillPath(
        'M-106 -6 H106 Q118 12 102 28 Q60 84 8 114 Q0 118 -8 114 Q-60 84 -102 28 Q-118 12 -106 -6Z',
        collarColour,
      ),
      drawMirrored(fillCircle(64, 42, 6, PALETTE.cream), fillCircle(28, 62, 6, PALETTE.cream)),
      fillCircle(0, 90, 6, PALETTE.cream),
    )
  }
  return joinLayers(
    strokePath('M-88 12 Q0 72 88 12', collarColour, 26),
    fillCircle(0, 68, 20, PALETTE.gold),
    fillCircle(-6, 62, 6, PALETTE.sand),
  )
}

/** Draws an animal at most 660 high and 640 wide, standing on the origin. `headTilt` is in degrees. */
export function drawPet(pet: Appearance, pose: Pose, expression: Expression, headTilt = 0): string {
  if (pet.species === 'rabbit') return drawRabbit(pet, pose, expression, headTilt)
  if (pet.species === 'bird') return drawBird(pet, pose, expression, headTilt)
  if (pet.species === 'other') return drawHamster(pet, pose, expression, headTilt)

  const neck = NECK_POSITIONS[pose]
  const bodyScale = pet.isYoung ? 0.8 : 1
  const drawHead = pet.species === 'cat' ? drawCatHead : drawDogHead
  return joinLayers(
    applyTransform(
      `scale(${bodyScale})`,
      drawBody(pet, pose),
      applyTransform(`translate(${neck.x} ${neck.y})`, drawCollar(pet)),
    ),
    applyTransform(
      `translate(${neck.x * bodyScale} ${neck.y * bodyScale}) rotate(${headTilt}) translate(0 -102)`,
      drawHead(pet, expression),
    ),
  )
}
