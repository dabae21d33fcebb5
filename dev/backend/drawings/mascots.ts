import { FUR_COLOURS, type Appearance } from './appearance'
import { PALETTE } from './palette'

const CAT: Appearance = {
  species: 'cat',
  pattern: 'tabby',
  coatColour: FUR_COLOURS.orange,
  bibColour: '#FFE9CC',
  patchColour: FUR_COLOURS.orange,
  secondPatchColour: '#5E5768',
  eyeColour: '#A5CF62',
  hasBandana: false,
  ears: 'upright',
  tail: 'long',
  isFluffy: false,
  isYoung: false,
}

const DOG: Appearance = { ...CAT, species: 'dog', pattern: 'tuxedo', eyeColour: '#8A5634' }

/** The recurring characters. Their mid-tone coats read on both the light and the dark page. */
export const MASCOTS = {
  cat: { ...CAT, collarColour: PALETTE.teal },
  kitten: {
    ...CAT,
    coatColour: FUR_COLOURS.grey,
    bibColour: '#EFE9E4',
    eyeColour: '#F7C548',
    isYoung: true,
    isFluffy: true,
  },
  calico: {
    ...CAT,
    pattern: 'patches',
    coatColour: '#FBEBD5',
    bibColour: FUR_COLOURS.white,
    tail: 'curled',
    isYoung: true,
  },
  tuxedo: {
    ...CAT,
    pattern: 'tuxedo',
    coatColour: '#5A5466',
    bibColour: '#F5ECE2',
    eyeColour: '#F7C548',
    isFluffy: true,
  },
  dog: {
    ...DOG,
    coatColour: '#CE8B4E',
    ears: 'uneven',
    tail: 'curled',
    collarColour: PALETTE.coral,
    hasBandana: true,
  },
  puppy: {
    ...DOG,
    pattern: 'solid',
    coatColour: '#E8B673',
    ears: 'floppy',
    collarColour: PALETTE.blue,
    isYoung: true,
  },
  rabbit: { ...DOG, species: 'rabbit', coatColour: '#C4AB98' },
} satisfies Record<string, Appearance>
