import { getPointColour, type Appearance, type Expression, type Pose } from './appearance'
import { drawPaw } from './body'
import { drawBlush, drawEyes, drawHeadMarkings, drawSmallSnout, drawWhiskers } from './face'
import { darkenColour, lightenColour, PALETTE } from './palette'
import {
  applyTransform,
  closeSymmetricPath,
  drawMirrored,
  drawRepeated,
  fillAndClip,
  fillCircle,
  fillEllipse,
  fillPath,
  joinLayers,
  strokePath,
} from './svg'

export function isUprightPose(pose: Pose): boolean {
  return pose === 'sit' || pose === 'wave'
}

function drawRabbitEar(pet: Appearance, isLop: boolean): string {
  const outline = closeSymmetricPath('M0 -230 C40 -230 58 -150 48 -84 C42 -40 30 20 0 20')
  if (isLop)
    return applyTransform(
      'translate(104 -96) rotate(158)',
      fillPath(outline, darkenColour(getPointColour(pet), 0.16)),
    )
  return applyTransform(
    'translate(54 -100) rotate(12)',
    fillPath(outline, getPointColour(pet)),
    fillEllipse(0, -112, 24, 86, PALETTE.pink),
  )
}

function drawRabbitHead(pet: Appearance, expression: Expression): string {
  return joinLayers(
    drawRabbitEar(pet, pet.ears === 'floppy' || pet.ears === 'uneven'),
    applyTransform('scale(-1 1)', drawRabbitEar(pet, pet.ears === 'floppy')),
    fillAndClip(
      closeSymmetricPath(
        'M0 -136 C76 -136 120 -90 134 -24 C140 0 158 22 156 54 C150 112 80 132 0 132',
      ),
      pet.coatColour,
      drawHeadMarkings(pet),
      pet.pattern === 'solid' && fillEllipse(0, 80, 64, 54, pet.bibColour),
    ),
    drawBlush(104, 58),
    drawEyes(pet, expression, 70, 0.82),
    fillPath('M-14 72 L0 62 L14 72 V94 Q0 100 -14 94Z', PALETTE.white),
    strokePath('M-14 76 V94 Q0 100 14 94 V76 M0 66 V96', PALETTE.ink, 3, 0.5),
    applyTransform('translate(0 42)', drawSmallSnout('curious')),
    drawWhiskers(pet),
  )
}

export function drawRabbit(
  pet: Appearance,
  pose: Pose,
  expression: Expression,
  headTilt: number,
): string {
  const shadeColour = darkenColour(pet.coatColour, 0.1)
  const head = joinLayers(
    fillEllipse(0, 104, 104, 48, PALETTE.ink, 0.08),
    drawRabbitHead(pet, expression),
  )
  if (isUprightPose(pose)) {
    return joinLayers(
      fillCircle(172, -76, 48, lightenColour(pet.bibColour)),
      fillAndClip(
        closeSymmetricPath('M0 -310 C90 -310 112 -230 140 -170 C186 -70 150 -6 0 -6'),
        pet.coatColour,
        fillEllipse(0, -120, 86, 120, pet.bibColour),
      ),
      drawMirrored(applyTransform('scale(1.4 1.1)', drawPaw(pet, 72, 0.08))),
      applyTransform(
        'translate(0 -140) rotate(24)',
        strokePath('M0 -50 L-22 -92 M0 -50 L4 -102 M0 -50 L28 -88', PALETTE.leaf, 18),
        fillPath(
          'M-34 -36 C-34 -70 34 -70 34 -36 Q26 40 6 86 Q0 96 -6 86 Q-26 40 -34 -36Z',
          '#F5822E',
        ),
        strokePath('M-20 14 H-2 M4 44 H14', PALETTE.red, 5),
      ),
      drawMirrored(strokePath('M98 -196 Q86 -152 48 -156', shadeColour, 48)),
      applyTransform(`translate(0 -350) rotate(${headTilt}) scale(0.9)`, head),
    )
  }
  return joinLayers(
    fillCircle(244, -104, 50, lightenColour(pet.bibColour)),
    fillAndClip(
      'M-180 -130 C-170 -240 -40 -290 70 -286 C180 -280 240 -200 236 -110 C232 -40 200 -4 140 -4 H-100 C-160 -4 -184 -70 -180 -130Z',
      pet.coatColour,
      fillEllipse(150, -230, 110, 100, getPointColour(pet)),
      fillEllipse(-100, -100, 70, 84, pet.bibColour),
    ),
    strokePath('M140 -150 C70 -146 54 -80 76 -40', darkenColour(pet.coatColour, 0.2), 6),
    applyTransform('scale(1.6 1)', drawPaw(pet, 60, 0.07)),
    drawPaw(pet, -140, 0.07),
    drawPaw(pet, -46, 0.07),
    applyTransform(`translate(-84 -246) rotate(${headTilt}) scale(0.92)`, head),
  )
}

export function drawHamster(
  pet: Appearance,
  pose: Pose,
  expression: Expression,
  headTilt: number,
): string {
  const armColour = darkenColour(pet.coatColour, 0.1)
  const snack = isUprightPose(pose)
    ? [
        fillPath('M0 -62 C50 -10 50 52 0 52 C-50 52 -50 -10 0 -62Z', '#5B5058'),
        strokePath('M0 -36 V38 M-14 -16 Q-26 10 -18 32 M14 -16 Q26 10 18 32', PALETTE.cream, 5),
      ]
    : [
        fillCircle(0, 0, 58, PALETTE.darkLeaf),
        fillCircle(0, 0, 49, '#DDF0B8'),
        drawRepeated(6, (index) =>
          applyTransform(`rotate(${index * 60})`, fillEllipse(0, 22, 5, 10, PALETTE.leaf)),
        ),
      ]
  return joinLayers(
    applyTransform(
      `rotate(${headTilt / 2} 0 -120)`,
      drawMirrored(
        fillCircle(124, -482, 56, darkenColour(getPointColour(pet))),
        fillCircle(124, -480, 34, PALETTE.pink),
      ),
      fillAndClip(
        closeSymmetricPath(
          'M0 -500 C100 -500 160 -450 176 -380 C214 -340 216 -290 204 -254 C254 -120 210 -6 0 -6',
        ),
        pet.coatColour,
        pet.pattern === 'patches' && fillEllipse(200, -130, 100, 100, pet.secondPatchColour),
        pet.pattern !== 'tuxedo' && applyTransform('translate(0 -366)', drawHeadMarkings(pet)),
        fillEllipse(0, -120, 140, 170, pet.bibColour),
        drawMirrored(fillEllipse(76, -282, 106, 62, pet.bibColour)),
      ),
      strokePath('M-130 -232 Q0 -196 130 -232', darkenColour(pet.bibColour), 6),
      applyTransform(
        'translate(0 -366)',
        drawEyes(pet, expression, 78, 0.85),
        drawBlush(120, 66),
        drawWhiskers(pet),
        applyTransform('translate(0 42)', drawSmallSnout(expression)),
      ),
      applyTransform('translate(0 -160)', snack),
      drawMirrored(
        strokePath('M156 -180 Q120 -136 72 -150', armColour, 50),
        fillEllipse(52, -154, 23, 20, PALETTE.pink),
      ),
    ),
    drawMirrored(
      fillEllipse(108, -14, 48, 20, PALETTE.pink),
      strokePath('M112 -12 L118 2 M132 -16 L140 -4', PALETTE.tongue, 4),
    ),
  )
}

export function drawBird(
  pet: Appearance,
  pose: Pose,
  expression: Expression,
  headTilt: number,
): string {
  const faceColour = pet.patchColour === pet.coatColour ? '#FFE793' : pet.patchColour
  const wingColour = darkenColour(
    pet.pattern === 'patches' ? pet.secondPatchColour : pet.coatColour,
    0.16,
  )
  const drawWing = (angle: number): string =>
    applyTransform(
      `translate(122 -330) rotate(${angle})`,
      fillAndClip(
        'M0 -10 C80 10 92 140 44 236 C-20 190 -56 50 0 -10Z',
        wingColour,
        drawRepeated(4, (row) =>
          strokePath(
            `M-34 ${44 + row * 38} q18 24 36 0 q18 24 36 0 q18 24 36 0`,
            lightenColour(wingColour, 0.45),
            6,
          ),
        ),
      ),
    )
  return joinLayers(
    applyTransform(
      `rotate(${headTilt / 2} 0 -80)`,
      fillPath('M60 -190 Q220 -160 290 -70 Q160 -60 60 -110Z', wingColour),
      fillPath('M60 -180 Q220 -200 316 -140 Q190 -96 60 -130Z', pet.coatColour),
      pet.ears !== 'floppy' &&
        fillPath(
          'M-30 -540 Q-50 -590 -22 -616 Q-18 -584 0 -570 Q0 -620 44 -636 Q24 -596 28 -570 Q46 -592 74 -588 Q48 -566 40 -536Z',
          faceColour,
        ),
      fillAndClip(
        closeSymmetricPath(
          'M0 -560 C90 -560 140 -496 140 -410 C140 -360 166 -310 166 -240 C166 -130 96 -70 0 -70',
        ),
        pet.coatColour,
        fillEllipse(0, -180, 100, 120, lightenColour(pet.coatColour, 0.25)),
        fillEllipse(0, -450, 160, 132, faceColour),
      ),
      strokePath(
        'M-48 -246 q16 20 32 0 q16 20 32 0 q16 20 32 0 M-32 -212 q16 20 32 0 q16 20 32 0',
        wingColour,
        6,
      ),
      drawWing(pose === 'wave' || pose === 'play' ? -112 : 4),
      applyTransform('scale(-1 1)', drawWing(pose === 'play' ? -112 : 4)),
      drawMirrored(fillEllipse(94, -388, 27, 23, PALETTE.coral, 0.8)),
      applyTransform(
        'translate(0 -442)',
        drawEyes({ ...pet, pattern: 'solid', coatColour: faceColour }, expression, 66, 0.72),
      ),
      fillEllipse(0, -384, 20, 22, '#C9702E'),
      fillPath(
        closeSymmetricPath('M0 -436 C24 -436 34 -420 30 -404 C26 -388 10 -376 0 -364'),
        '#F59B3D',
      ),
    ),
    strokePath('M-220 -30 H220 M-160 -34 L-226 -96', PALETTE.darkWood, 50),
    strokePath('M-130 -24 H-80 M110 -34 H190', PALETTE.wood, 6),
    drawMirrored(strokePath('M48 -76 L30 -42 M50 -76 V-38 M52 -76 L70 -42', PALETTE.pink, 15)),
  )
}
