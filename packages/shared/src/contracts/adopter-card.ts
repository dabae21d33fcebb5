import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { speciesSchema } from './pets'

export const HOME_TYPES = ['landed', 'highRise', 'kampung', 'room'] as const
export const EXPERIENCE_LEVELS = ['none', 'some', 'extensive'] as const

export const adopterCardSchema = z.object({
  home: z.enum(HOME_TYPES),
  otherPets: z.array(speciesSchema).max(speciesSchema.options.length),
  experience: z.enum(EXPERIENCE_LEVELS),
  willNeuter: z.boolean().nullable().describe('Null means not sure'),
})
export type AdopterCard = z.output<typeof adopterCardSchema>

export const adopterCardApi = {
  getAdopterCard: defineEndpoint({
    method: 'get',
    path: '/me/adopter-card',
    summary: "Get the card that accompanies the caller's enquiries",
    access: 'member',
    data: adopterCardSchema.nullable(),
  }),
  saveAdopterCard: defineEndpoint({
    method: 'put',
    path: '/me/adopter-card',
    summary: 'Create or replace the adopter card',
    access: 'member',
    body: adopterCardSchema,
  }),
  deleteAdopterCard: defineEndpoint({
    method: 'delete',
    path: '/me/adopter-card',
    summary: 'Remove the adopter card from every conversation',
    access: 'member',
  }),
}
