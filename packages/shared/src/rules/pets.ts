export const SPECIES = ['cat', 'dog', 'rabbit', 'bird', 'other'] as const
export type Species = (typeof SPECIES)[number]

export const GENDERS = ['male', 'female', 'unknown'] as const
export type Gender = (typeof GENDERS)[number]

export const COLOURS = ['black', 'white', 'grey', 'brown', 'orange', 'cream', 'other'] as const
export type Colour = (typeof COLOURS)[number]

export const MAX_COLOUR_COUNT = 3
