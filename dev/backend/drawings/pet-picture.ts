import type { Colour, Species } from '@pulang/shared/rules/pets'
import sharp from 'sharp'
import { createAppearance, type Expression, type Pose } from './appearance'
import { HOME_SCENES } from './home-scenes'
import { OUTDOOR_SCENES } from './outdoor-scenes'
import { PALETTE } from './palette'
import { drawPet } from './pet'
import { getCyclicItem, hashTrait, pickTrait, type NonEmptyList } from './random'
import type { Scene } from './scene'
import { isUprightPose } from './small-pets'
import { applyTransform, createSvg, fillEllipse, fillRect, joinLayers } from './svg'

export interface PetPictureOptions {
  species: Species
  /** Coat colours, the dominant one first. */
  colours: Colour[]
  /** Identifies the animal: its markings, eyes, ears and collar. */
  seed: number
  /** Selects another pose and scene for the same animal. */
  variant?: number
  isYoung?: boolean
  /** The size of a litter; at most three animals are drawn. */
  groupSize?: number
}

const WIDTH = 1200
const HEIGHT = 900
const GROUND_Y = 810

const SCENES: NonEmptyList<Scene> = [...HOME_SCENES, ...OUTDOOR_SCENES]
const POSES: NonEmptyList<Pose> = ['sit', 'lie', 'wave', 'stand', 'play']
const UPRIGHT_POSES: NonEmptyList<Pose> = ['sit', 'wave']
const EXPRESSIONS: NonEmptyList<Expression> = [
  'curious',
  'happy',
  'joyful',
  'curious',
  'wink',
  'happy',
  'curious',
]
const WALL_COLOURS = [
  '#9FD6C6',
  '#F7B9A3',
  '#A5D0EA',
  '#F7D587',
  '#C9BAE6',
  '#F3B5BE',
  '#A9DDE0',
] as const
const ACCENT_COLOURS = [PALETTE.teal, PALETTE.blue, PALETTE.darkTeal, '#D9605A', '#8672BF'] as const

/** The largest scale at which each pose fits both the centred square and the 3:2 crop. */
const POSE_SCALES: Record<Pose, number> = {
  sit: 1.12,
  wave: 1.12,
  stand: 1.12,
  lie: 1.27,
  play: 1.25,
}

function drawSinglePet(
  { species, colours, seed, variant = 0, isYoung = false }: PetPictureOptions,
  poses: NonEmptyList<Pose>,
): string {
  const pose = getCyclicItem(poses, hashTrait(seed, 'pose') + variant)
  const expression = getCyclicItem(EXPRESSIONS, hashTrait(seed, 'expression') + variant)
  const headTilt = pickTrait(seed, `tilt-${variant}`, [-9, -5, 0, 5, 8])
  const isCatOrDog = species === 'cat' || species === 'dog'
  const scale = isCatOrDog ? POSE_SCALES[pose] * (isYoung ? 1.07 : 1) : 1.14
  return applyTransform(
    `scale(${scale * pickTrait(seed, 'direction', [1, -1])} ${scale})`,
    fillEllipse(0, -4, isUprightPose(pose) ? 220 : 280, 24, PALETTE.ink, 0.16),
    drawPet(
      createAppearance(species, colours, seed, isYoung),
      pose,
      pose === 'lie' && expression === 'joyful' ? 'asleep' : expression,
      headTilt,
    ),
  )
}

function drawLitter({
  species,
  colours,
  seed,
  variant = 0,
  isYoung = false,
  groupSize,
}: PetPictureOptions): string {
  const offsets = groupSize === 2 ? [-186, 186] : [-268, 268, 0]
  const scale = groupSize === 2 ? 1 : 0.84
  const pets = offsets.map((offsetX, index) => {
    const siblingColours = index === 1 ? colours.toReversed() : colours
    const pet = createAppearance(
      species,
      siblingColours,
      hashTrait(seed, `sibling-${index}`),
      isYoung,
    )
    const expression = getCyclicItem(EXPRESSIONS, hashTrait(seed, 'expression') + variant + index)
    // Tails point inwards, which keeps the group inside the square crop.
    return applyTransform(
      `translate(${offsetX} ${offsetX === 0 ? 14 : -14}) scale(${offsetX > 0 ? -scale : scale} ${scale})`,
      fillEllipse(0, -4, 190, 22, PALETTE.ink, 0.16),
      drawPet(pet, 'sit', expression, offsetX === 0 ? 0 : -6),
    )
  })
  return joinLayers(pets)
}

/** Renders a 1200×900 JPEG. Equal options give equal bytes. */
export async function renderPetPicture(options: PetPictureOptions): Promise<Buffer> {
  const { seed, variant = 0, groupSize = 1 } = options
  const scene = getCyclicItem(SCENES, hashTrait(seed, 'scene') + variant)
  const wall = pickTrait(seed, `wall-${variant}`, WALL_COLOURS)
  const accent = pickTrait(seed, `accent-${variant}`, ACCENT_COLOURS)
  const subject =
    groupSize > 1
      ? drawLitter(options)
      : drawSinglePet(options, scene.drawForeground ? UPRIGHT_POSES : POSES)
  const svg = createSvg(
    WIDTH,
    HEIGHT,
    fillRect(0, 0, WIDTH, HEIGHT, wall),
    applyTransform(
      `translate(${WIDTH / 2} 0)`,
      scene.drawBackground({ wall, accent }),
      applyTransform(`translate(0 ${GROUND_Y})`, subject),
      scene.drawForeground?.() ?? '',
    ),
  )
  return sharp(svg).jpeg({ quality: 88 }).toBuffer()
}
