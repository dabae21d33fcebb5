import type { Appearance, Expression } from './appearance'
import { darkenColour, isDarkColour, PALETTE } from './palette'
import {
  applyTransform,
  drawMirrored,
  fillAndClip,
  fillCircle,
  fillEllipse,
  fillPath,
  joinLayers,
  strokePath,
} from './svg'

function drawOpenEye(pet: Appearance, furColour: string): string {
  const isCat = pet.species === 'cat'
  const pupilRadius = isCat && !pet.isYoung ? 20 : 23
  return joinLayers(
    !isCat && isDarkColour(furColour) && fillEllipse(0, 1, 36, 39, PALETTE.cream, 0.85),
    fillEllipse(0, 0, 32, 35, PALETTE.ink),
    fillEllipse(0, 2, 28, 30, pet.eyeColour),
    fillEllipse(0, -2, pupilRadius, 26, PALETTE.ink),
    fillCircle(-10, -13, 10, PALETTE.white),
    fillCircle(11, 11, 4.5, PALETTE.white),
  )
}

/** Draws both eyes on y = 0, each `offsetX` from the centre line. */
export function drawEyes(
  pet: Appearance,
  expression: Expression,
  offsetX: number,
  scale: number,
): string {
  const eyes = [-1, 1].map((side) => {
    const furColour = side < 0 && pet.pattern === 'patches' ? pet.patchColour : pet.coatColour
    const lineColour = isDarkColour(furColour) ? PALETTE.cream : PALETTE.ink
    const browColour = isDarkColour(furColour) ? '#8D8494' : darkenColour(furColour, 0.4)
    const isSmiling = expression === 'joyful' || (expression === 'wink' && side > 0)
    return applyTransform(
      `translate(${side * offsetX} 0) scale(${scale * (pet.isYoung ? 1.1 : 1)})`,
      isSmiling && strokePath('M-26 10 Q0 -26 26 10', lineColour, 11),
      expression === 'asleep' && strokePath('M-27 2 Q0 28 27 2', lineColour, 10),
      !isSmiling && expression !== 'asleep' && drawOpenEye(pet, furColour),
      applyTransform(
        `scale(${side} 1)`,
        expression === 'sad' && strokePath('M-18 -60 Q4 -44 34 -42', lineColour, 9),
        expression !== 'sad' &&
          pet.species === 'dog' &&
          strokePath('M-14 -60 Q2 -68 18 -58', browColour, 12),
      ),
    )
  })
  return joinLayers(eyes)
}

export function isMouthOpen(expression: Expression): boolean {
  return expression === 'happy' || expression === 'joyful' || expression === 'wink'
}

/** The nose and mouth of a cat, rabbit or hamster, with the nose at the origin. */
export function drawSmallSnout(expression: Expression): string {
  const lip = expression === 'sad' ? 'M0 10 V24 Q12 24 22 38' : 'M0 10 V18 C4 38 30 38 38 22'
  return joinLayers(
    isMouthOpen(expression) &&
      fillAndClip(
        'M-25 32 Q-8 34 0 20 Q8 34 25 32 C24 76 -24 76 -25 32Z',
        PALETTE.mouth,
        fillEllipse(0, 62, 20, 17, PALETTE.tongue),
      ),
    drawMirrored(strokePath(lip, PALETTE.ink, 5.5)),
    fillPath(
      'M-14 -9 Q0 -13 14 -9 Q21 -5 15 2 L5 11 Q0 15 -5 11 L-15 2 Q-21 -5 -14 -9Z',
      PALETTE.tongue,
    ),
  )
}

export function drawBlush(offsetX: number, y: number): string {
  return drawMirrored(fillEllipse(offsetX, y, 23, 14, PALETTE.coral, 0.35))
}

export function drawWhiskers(pet: Appearance): string {
  const colour = isDarkColour(pet.coatColour) ? '#BDB5BC' : darkenColour(pet.coatColour, 0.45)
  return drawMirrored(strokePath('M128 56 Q168 42 208 44 M130 74 Q168 72 202 86', colour, 4))
}

/** Coat markings for a head about 320 wide; the caller clips them to its outline. */
export function drawHeadMarkings(pet: Appearance): string {
  const stripeColour = darkenColour(pet.coatColour, 0.3)
  switch (pet.pattern) {
    case 'tabby':
      return joinLayers(
        fillPath('M-15 -140 L-6 -58 Q0 -46 6 -58 L15 -140Z', stripeColour),
        drawMirrored(
          fillPath(
            'M32 -140 L32 -78 Q37 -66 43 -78 L62 -140Z M180 -34 L130 -14 Q120 -6 132 -3 L180 -4Z M190 10 L134 18 Q124 24 136 29 L190 38Z',
            stripeColour,
          ),
        ),
      )
    case 'tuxedo':
      return fillPath(
        'M0 -96 C20 -90 14 -10 44 30 C70 62 130 44 200 70 V160 H-200 V70 C-130 44 -70 62 -44 30 C-14 -10 -20 -90 0 -96Z',
        pet.bibColour,
      )
    case 'patches':
      return joinLayers(
        fillPath('M-6 -150 C-4 -80 -18 -10 -40 30 C-70 72 -150 64 -210 30 V-150Z', pet.patchColour),
        fillPath('M40 -150 C40 -80 100 -40 210 -24 V-150Z', pet.secondPatchColour),
      )
    case 'pointed':
      return joinLayers(
        fillEllipse(0, 40, 122, 104, pet.patchColour, 0.28),
        fillEllipse(0, 52, 88, 78, pet.patchColour, 0.5),
      )
    case 'solid':
      return strokePath(
        'M-22 -98 L-18 -82 M2 -104 V-82 M26 -98 L22 -82',
        darkenColour(pet.coatColour, 0.16),
        7,
      )
  }
}
