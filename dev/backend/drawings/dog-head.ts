import { getPointColour, type Appearance, type Expression } from './appearance'
import { drawBlush, drawEyes, drawHeadMarkings, isMouthOpen } from './face'
import { darkenColour, lightenColour, PALETTE } from './palette'
import {
  applyTransform,
  closeSymmetricPath,
  drawMirrored,
  fillAndClip,
  fillEllipse,
  fillPath,
  joinLayers,
  strokePath,
} from './svg'

const SMOOTH_OUTLINE = closeSymmetricPath(
  'M0 -138 C78 -138 128 -102 138 -34 C142 -4 154 18 150 48 C144 102 80 132 0 132',
)
const FLUFFY_OUTLINE = closeSymmetricPath(
  'M0 -158 C12 -154 18 -146 20 -138 C28 -144 38 -146 46 -146 C48 -140 50 -136 50 -132 C104 -120 132 -84 140 -34 C146 -4 160 18 176 32 C172 42 164 46 156 48 C160 60 164 68 170 76 C160 86 148 88 138 88 C138 98 138 106 136 114 C90 126 60 134 0 134',
)
const MUZZLE_OUTLINE = closeSymmetricPath(
  'M0 -12 C30 -12 38 10 62 26 C98 50 96 98 66 122 C48 138 24 142 0 142',
)

function drawUprightEar(colour: string): string {
  return joinLayers(
    fillPath(
      'M134 -30 C166 -90 172 -160 152 -210 Q144 -226 126 -216 C84 -192 54 -156 40 -116Z',
      colour,
    ),
    fillPath('M122 -70 C140 -108 144 -150 136 -184 C108 -164 88 -138 78 -108Z', PALETTE.pink),
  )
}

function drawHangingEar(colour: string, isLong: boolean): string {
  const outline = isLong
    ? 'M70 -130 C130 -150 186 -106 206 -30 C222 30 210 84 174 86 C134 88 122 30 118 -20 C114 -70 96 -104 70 -130Z'
    : 'M58 -130 C80 -172 140 -180 176 -150 C206 -124 212 -76 198 -44 Q190 -28 172 -38 C130 -60 110 -116 58 -130Z'
  return joinLayers(
    !isLong && fillPath('M60 -130 L150 -150 L160 -90 L136 -50 Q120 -110 60 -130Z', colour),
    fillPath(outline, darkenColour(colour, 0.24)),
  )
}

function drawMouth(expression: Expression): string {
  const lip = expression === 'sad' ? 'M0 54 V84 Q20 82 36 100' : 'M0 54 V68 C10 92 50 90 64 62'
  return joinLayers(
    isMouthOpen(expression) && [
      fillPath('M-56 74 Q-22 96 0 70 Q22 96 56 74 C48 142 -48 142 -56 74Z', PALETTE.mouth),
      fillPath('M-27 106 Q0 90 27 106 V130 C27 166 -27 166 -27 130Z', PALETTE.tongue),
      strokePath('M0 106 V132', PALETTE.mouth, 4, 0.35),
    ],
    drawMirrored(strokePath(lip, PALETTE.ink, 6.5)),
    fillPath(closeSymmetricPath('M0 14 C20 14 34 18 34 31 C34 46 14 60 0 60'), PALETTE.ink),
    fillEllipse(-9, 25, 12, 5, PALETTE.white, 0.5),
  )
}

export function drawDogHead(pet: Appearance, expression: Expression): string {
  const leftColour = getPointColour(pet)
  const rightColour = pet.pattern === 'patches' ? pet.secondPatchColour : leftColour
  const isLeftUpright = pet.ears === 'upright' || pet.ears === 'uneven'
  const isRightUpright = pet.ears === 'upright'
  const muzzleColour =
    pet.pattern === 'pointed' ? lightenColour(pet.patchColour, 0.14) : pet.bibColour
  return joinLayers(
    isLeftUpright && applyTransform('scale(-1 1)', drawUprightEar(leftColour)),
    isRightUpright && drawUprightEar(rightColour),
    fillAndClip(
      pet.isFluffy ? FLUFFY_OUTLINE : SMOOTH_OUTLINE,
      pet.coatColour,
      drawHeadMarkings(pet),
    ),
    applyTransform('translate(0 6)', fillPath(MUZZLE_OUTLINE, darkenColour(muzzleColour))),
    fillPath(MUZZLE_OUTLINE, muzzleColour),
    drawBlush(110, 34),
    !isLeftUpright &&
      applyTransform('scale(-1 1)', drawHangingEar(leftColour, pet.ears === 'floppy')),
    !isRightUpright && drawHangingEar(rightColour, pet.ears === 'floppy'),
    applyTransform('translate(0 -20)', drawEyes(pet, expression, 64, 0.8)),
    drawMouth(expression),
  )
}
