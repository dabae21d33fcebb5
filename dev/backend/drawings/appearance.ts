import type { Colour, Species } from '@pulang/shared/rules/pets'
import { isDarkColour, lightenColour, PALETTE } from './palette'
import { pickTrait, type NonEmptyList } from './random'

export type Pattern = 'solid' | 'tabby' | 'tuxedo' | 'patches' | 'pointed'
export type Pose = 'sit' | 'wave' | 'lie' | 'stand' | 'play'
export type Expression = 'curious' | 'happy' | 'joyful' | 'wink' | 'asleep' | 'sad'

/** The traits that identify one animal in every pose. */
export interface Appearance {
  species: Species
  pattern: Pattern
  coatColour: string
  /** Muzzle, chest and paws. */
  bibColour: string
  patchColour: string
  secondPatchColour: string
  eyeColour: string
  collarColour?: string
  hasBandana: boolean
  ears: 'upright' | 'floppy' | 'folded' | 'uneven'
  tail: 'long' | 'curled' | 'short'
  isFluffy: boolean
  isYoung: boolean
}

export const FUR_COLOURS: Record<Colour, string> = {
  black: '#47424F',
  white: '#FFFAF2',
  grey: '#9CA1AF',
  brown: '#B0764A',
  orange: '#F5A04A',
  cream: '#F2D5A6',
  other: '#B9A08C',
}

const FEATHER_COLOURS: Record<Colour, string> = {
  ...FUR_COLOURS,
  cream: '#FFE17D',
  other: '#7CC65F',
}

function listPatterns(species: Species, colours: Colour[]): NonEmptyList<Pattern> {
  if (colours.length >= 3) return ['patches']
  if (colours.length < 2) {
    const canShowStripes =
      species === 'cat' && !colours.includes('black') && !colours.includes('white')
    return canShowStripes ? ['tabby', 'tabby', 'tabby', 'solid'] : ['solid']
  }
  if (colours[0] === 'white') return ['patches']
  if (colours[0] === 'cream' && colours[1] !== 'white') return ['pointed']
  if (colours[1] === 'black') return species === 'cat' ? ['tabby', 'patches'] : ['pointed']
  if (species === 'cat' && colours[0] !== 'black') return ['tabby', 'tuxedo']
  return ['tuxedo']
}

export function createAppearance(
  species: Species,
  colours: Colour[],
  seed: number,
  isYoung: boolean,
): Appearance {
  const pattern = pickTrait(seed, 'pattern', listPatterns(species, colours))
  const swatches = species === 'bird' ? FEATHER_COLOURS : FUR_COLOURS
  const hasWhiteBase = pattern === 'patches' && colours.includes('white')
  const orderedColours: Colour[] = hasWhiteBase
    ? ['white', ...colours.filter((colour) => colour !== 'white')]
    : colours
  const [coatColour = swatches.other, secondColour, thirdColour] = orderedColours.map(
    (colour) => swatches[colour],
  )
  const paleCoatColour = lightenColour(coatColour, isDarkColour(coatColour) ? 0.16 : 0.55)
  const hasContrastingBib = (pattern === 'tuxedo' || pattern === 'tabby') && colours[1] !== 'black'
  const collarColour = pickTrait(seed, 'collar', [
    PALETTE.red,
    PALETTE.teal,
    PALETTE.blue,
    PALETTE.coral,
    PALETTE.lilac,
  ])
  return {
    species,
    pattern,
    coatColour,
    bibColour: hasContrastingBib && secondColour ? secondColour : paleCoatColour,
    patchColour: secondColour ?? coatColour,
    secondPatchColour: thirdColour ?? secondColour ?? coatColour,
    eyeColour: pickEyeColour(species, pattern, seed),
    collarColour: pickTrait(seed, 'hasCollar', [true, !isYoung, false]) ? collarColour : undefined,
    hasBandana: pickTrait(seed, 'bandana', [true, species === 'dog', false, false]),
    ears: pickTrait(seed, 'ears', ['upright', 'floppy', 'folded', 'uneven']),
    tail: pickTrait(seed, 'tail', ['long', 'long', 'curled', 'curled', 'short']),
    isFluffy: pickTrait(seed, 'fluffy', [true, false, false]),
    isYoung,
  }
}

function pickEyeColour(species: Species, pattern: Pattern, seed: number): string {
  if (species !== 'cat') return '#8A5634'
  if (pattern === 'pointed') return '#7CC4F0'
  return pickTrait(seed, 'eyes', ['#A5CF62', '#F7C548', '#E9A23B', '#72C9A5'])
}

/** The colour of the ears and the tail. */
export function getPointColour(pet: Appearance): string {
  return pet.pattern === 'pointed' || pet.pattern === 'patches' ? pet.patchColour : pet.coatColour
}
