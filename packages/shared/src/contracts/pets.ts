import { z } from 'zod'
import { COLOURS, GENDERS, MAX_COLOUR_COUNT, SPECIES } from '../rules/pets'

export const speciesSchema = z.enum(SPECIES)
export const genderSchema = z.enum(GENDERS)
export const coloursSchema = z.array(z.enum(COLOURS)).max(MAX_COLOUR_COUNT)
