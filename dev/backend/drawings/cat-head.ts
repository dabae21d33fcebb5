import { getPointColour, type Appearance, type Expression } from './appearance'
import { drawBlush, drawEyes, drawHeadMarkings, drawSmallSnout, drawWhiskers } from './face'
import { PALETTE } from './palette'
import {
  applyTransform,
  closeSymmetricPath,
  fillAndClip,
  fillPath,
  joinLayers,
  strokePath,
} from './svg'

const SMOOTH_OUTLINE = closeSymmetricPath(
  'M0 -128 C84 -128 142 -92 156 -24 C160 -4 170 14 168 38 C162 102 84 130 0 130',
)
const FLUFFY_OUTLINE = closeSymmetricPath(
  'M0 -128 C84 -128 144 -92 158 -24 C164 0 178 14 194 24 C190 34 182 38 174 40 C178 52 184 60 190 68 C180 78 166 80 156 80 C156 90 158 98 158 106 C110 122 70 134 0 134',
)

const EAR_TRANSFORMS: Record<Appearance['ears'], string> = {
  upright: 'scale(1.08)',
  floppy: 'rotate(9)',
  folded: 'scale(1 0.78)',
  uneven: 'rotate(-3)',
}

function drawEar(pet: Appearance, colour: string, expression: Expression): string {
  return applyTransform(
    `translate(96 -76) ${expression === 'sad' ? 'rotate(24)' : EAR_TRANSFORMS[pet.ears]}`,
    fillPath('M48 50 C70 -4 72 -70 58 -114 Q52 -130 34 -122 C-6 -102 -40 -68 -60 -24Z', colour),
    fillPath('M38 14 C50 -20 50 -60 42 -92 C14 -76 -10 -52 -24 -24Z', PALETTE.pink),
    strokePath('M4 -22 L20 -48 M16 -10 L34 -30', PALETTE.cream, 6),
  )
}

export function drawCatHead(pet: Appearance, expression: Expression): string {
  const rightEarColour = pet.pattern === 'patches' ? pet.secondPatchColour : getPointColour(pet)
  const hasPaleMuzzle = pet.pattern === 'tabby' || pet.pattern === 'solid'
  return joinLayers(
    drawEar(pet, rightEarColour, expression),
    applyTransform('scale(-1 1)', drawEar(pet, getPointColour(pet), expression)),
    fillAndClip(
      pet.isFluffy ? FLUFFY_OUTLINE : SMOOTH_OUTLINE,
      pet.coatColour,
      drawHeadMarkings(pet),
      hasPaleMuzzle &&
        fillPath(closeSymmetricPath('M0 24 C24 24 34 42 56 52 C96 72 84 138 0 138'), pet.bibColour),
    ),
    drawBlush(108, 58),
    applyTransform('translate(0 6)', drawEyes(pet, expression, 72, 1)),
    applyTransform('translate(0 46)', drawSmallSnout(expression)),
    drawWhiskers(pet),
  )
}
