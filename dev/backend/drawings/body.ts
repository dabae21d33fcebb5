import { getPointColour, type Appearance, type Pose } from './appearance'
import { darkenColour } from './palette'
import {
  applyTransform,
  closeSymmetricPath,
  drawMirrored,
  drawRepeated,
  fillAndClip,
  fillEllipse,
  fillPath,
  joinLayers,
  strokePath,
} from './svg'

// Cats and dogs share these bodies. The origin is on the ground, under the middle of the animal.

const CAT_TAILS: Record<Appearance['tail'], string> = {
  long: 'M-20 26 C80 34 128 -30 116 -110 C110 -150 112 -172 136 -190 C164 -214 134 -250 104 -230 C58 -198 60 -150 66 -104 C72 -50 44 -22 -20 -26Z',
  curled:
    'M-20 26 C90 34 146 -50 142 -140 C140 -210 90 -240 48 -220 C18 -204 36 -166 64 -174 C84 -180 92 -160 92 -136 C92 -70 60 -22 -20 -26Z',
  short: 'M-20 26 C50 30 96 -10 92 -66 C88 -108 32 -106 30 -68 C28 -40 10 -28 -20 -26Z',
}
const DOG_TAILS: Record<Appearance['tail'], string> = {
  long: 'M-20 28 C90 34 156 -70 118 -190 Q110 -208 98 -190 C70 -130 70 -40 -20 -30Z',
  curled:
    'M-20 28 C80 34 140 -30 134 -104 C128 -176 44 -190 20 -140 C6 -106 40 -86 62 -104 C76 -70 40 -30 -20 -30Z',
  short: 'M-20 28 C60 30 104 -30 92 -104 Q86 -120 74 -106 C52 -70 34 -36 -20 -30Z',
}

function drawStripes(pet: Appearance, pathData: string): string {
  return pet.pattern === 'tabby' ? strokePath(pathData, darkenColour(pet.coatColour, 0.3), 15) : ''
}

function drawTail(pet: Appearance, transform: string): string {
  const outline = (pet.species === 'cat' ? CAT_TAILS : DOG_TAILS)[pet.tail]
  return applyTransform(
    transform,
    fillAndClip(
      outline,
      darkenColour(getPointColour(pet), 0.07),
      drawStripes(
        pet,
        'M36 -50 L90 10 M50 -72 L140 -46 M50 -112 L150 -108 M56 -160 L150 -156 M76 -226 L130 -180',
      ),
      pet.pattern === 'tuxedo' && fillEllipse(90, -210, 90, 62, pet.bibColour),
    ),
  )
}

function getPawColour(pet: Appearance): string {
  return pet.pattern === 'pointed' ? pet.patchColour : pet.bibColour
}

export function drawPaw(pet: Appearance, x: number, shadeRatio = 0): string {
  const colour = darkenColour(getPawColour(pet), shadeRatio)
  return applyTransform(
    `translate(${x} 0)`,
    fillPath('M-44 -16 C-44 -60 44 -60 44 -16 Q44 2 24 2 H-24 Q-44 2 -44 -16Z', colour),
    strokePath('M-14 -17 V-1 M14 -17 V-1', darkenColour(colour, 0.28), 5),
  )
}

function drawRaisedLeg(pet: Appearance): string {
  return joinLayers(
    strokePath('M70 -236 Q170 -226 200 -306', pet.coatColour, 68),
    applyTransform(
      'translate(204 -322) rotate(16)',
      fillEllipse(0, 0, 44, 44, getPawColour(pet)),
      fillEllipse(0, 12, 18, 14, '#F28F92'),
      fillEllipse(0, -20, 8, 10, '#F28F92'),
      drawMirrored(fillEllipse(21, -10, 7, 9, '#F28F92')),
    ),
  )
}

function drawSittingBody(pet: Appearance, isWaving: boolean): string {
  const frontLeg = joinLayers(
    fillAndClip(
      'M14 -150 Q60 -170 108 -220 C108 -140 92 -90 86 -24 H18Z',
      pet.coatColour,
      drawStripes(pet, 'M66 -128 L110 -136 M60 -88 L100 -94'),
    ),
    strokePath('M102 -160 Q92 -90 87 -40', darkenColour(pet.coatColour, 0.2), 5),
    drawPaw(pet, 52),
  )
  return joinLayers(
    drawTail(pet, isWaving ? 'translate(-146 -48) scale(-1 1)' : 'translate(146 -48)'),
    drawMirrored(
      fillAndClip(
        'M60 -180 C140 -196 186 -130 182 -70 C180 -30 160 -8 120 -8 H60Z',
        darkenColour(getHaunchColour(pet), 0.09),
        drawStripes(pet, 'M136 -130 L176 -146 M144 -90 L190 -98'),
      ),
      drawPaw(pet, 146, 0.07),
    ),
    isWaving && drawRaisedLeg(pet),
    fillAndClip(
      closeSymmetricPath(
        'M0 -360 C70 -360 102 -326 112 -262 C120 -200 104 -120 88 -30 C80 -12 40 -14 0 -14',
      ),
      pet.coatColour,
      pet.pattern === 'patches' && fillEllipse(-116, -262, 62, 70, pet.secondPatchColour),
      fillEllipse(0, -50, 40, 100, darkenColour(pet.coatColour, 0.22)),
    ),
    !isWaving && frontLeg,
    applyTransform('scale(-1 1)', frontLeg),
    fillPath(
      closeSymmetricPath(
        'M0 -330 C60 -330 84 -290 74 -226 C68 -228 62 -232 58 -236 C58 -210 50 -188 38 -172 C34 -176 30 -182 28 -186 C22 -166 12 -150 0 -140',
      ),
      pet.bibColour,
    ),
  )
}

function getHaunchColour(pet: Appearance): string {
  return pet.pattern === 'patches' ? pet.patchColour : pet.coatColour
}

/** Markings of a torso seen from the side, with the spine on y = 0. */
function drawBackMarkings(pet: Appearance): string {
  return joinLayers(
    pet.pattern === 'tabby' &&
      drawRepeated(4, (index) =>
        fillPath(
          `M${index * 54 - 4} -40 q22 70 14 ${132 + (index % 2) * 22} q4 12 12 0 q26 -70 10 -154Z`,
          darkenColour(pet.coatColour, 0.3),
        ),
      ),
    pet.pattern === 'patches' && [
      fillEllipse(190, 50, 78, 80, pet.patchColour),
      fillEllipse(50, 20, 66, 76, pet.secondPatchColour),
    ],
    pet.pattern === 'pointed' &&
      fillEllipse(110, 0, 140, 80, pet.patchColour, pet.species === 'dog' ? 1 : 0.25),
  )
}

function drawOutstretchedLegs(pet: Appearance): string {
  return joinLayers(
    strokePath('M-130 -56 L-206 -32', darkenColour(pet.coatColour, 0.08), 62),
    drawPaw(pet, -216),
    strokePath('M22 -50 Q0 -32 -56 -34', darkenColour(pet.coatColour, 0.16), 70),
    strokePath('M28 -60 Q0 -30 -56 -30', pet.coatColour, 62),
    drawPaw(pet, -70),
  )
}

function drawLyingBody(pet: Appearance): string {
  return joinLayers(
    drawTail(pet, 'translate(212 -90) rotate(-14) scale(0.92)'),
    fillAndClip(
      'M-190 -110 C-190 -220 -60 -226 40 -226 C170 -240 256 -186 256 -90 C256 -30 226 -2 170 -2 H-110 C-170 -2 -190 -50 -190 -110Z',
      pet.coatColour,
      applyTransform('translate(10 -226)', drawBackMarkings(pet)),
      fillEllipse(-104, -90, 74, 90, pet.bibColour),
    ),
    strokePath('M160 -126 C110 -120 96 -70 112 -36', darkenColour(pet.coatColour, 0.2), 6),
    drawPaw(pet, 140),
    drawOutstretchedLegs(pet),
  )
}

function drawHindLeg(pet: Appearance, x: number, shadeRatio: number): string {
  return applyTransform(
    `translate(${x} 0)`,
    fillPath(
      'M-84 -200 H34 C30 -150 50 -120 46 -90 L38 -24 H-28 L-22 -86 C-60 -110 -84 -150 -84 -200Z',
      darkenColour(pet.coatColour, shadeRatio),
    ),
    drawPaw(pet, 0, shadeRatio),
  )
}

function drawStandingBody(pet: Appearance): string {
  return joinLayers(
    drawTail(pet, 'translate(186 -262) rotate(-16)'),
    drawHindLeg(pet, 110, 0.16),
    strokePath('M-124 -190 L-152 -40', darkenColour(pet.coatColour, 0.16), 66),
    drawPaw(pet, -158, 0.1),
    drawHindLeg(pet, 200, 0),
    fillAndClip(
      'M-180 -270 C-180 -380 -40 -370 10 -322 C60 -310 110 -326 160 -316 C250 -296 252 -190 200 -150 C150 -120 60 -118 -60 -116 C-150 -116 -180 -190 -180 -270Z',
      pet.coatColour,
      applyTransform('translate(0 -320)', drawBackMarkings(pet)),
      fillEllipse(-128, -240, 70, 104, pet.bibColour),
    ),
    fillPath('M-84 -150 L14 -170 L-16 -24 H-80Z', pet.coatColour),
    drawStripes(pet, 'M-42 -116 H-8 M-44 -80 H-14'),
    drawPaw(pet, -54),
  )
}

function drawPlayingBody(pet: Appearance): string {
  return joinLayers(
    drawTail(pet, 'translate(186 -300) rotate(-20)'),
    drawHindLeg(pet, 130, 0.16),
    drawHindLeg(pet, 212, 0),
    fillAndClip(
      'M-180 -100 C-180 -200 -40 -210 30 -280 C90 -350 170 -366 220 -316 C264 -270 254 -180 200 -150 C130 -110 70 -6 -30 -6 H-110 C-160 -6 -180 -50 -180 -100Z',
      pet.coatColour,
      applyTransform('translate(0 -270) rotate(-24)', drawBackMarkings(pet)),
      fillEllipse(-110, -70, 70, 70, pet.bibColour),
    ),
    drawOutstretchedLegs(pet),
  )
}

export function drawBody(pet: Appearance, pose: Pose): string {
  switch (pose) {
    case 'sit':
    case 'wave':
      return drawSittingBody(pet, pose === 'wave')
    case 'lie':
      return drawLyingBody(pet)
    case 'stand':
      return drawStandingBody(pet)
    case 'play':
      return drawPlayingBody(pet)
  }
}
