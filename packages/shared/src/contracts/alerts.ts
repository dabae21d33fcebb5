import { z } from 'zod'
import { SPECIES } from '../rules/pets'
import { RADII_KM } from '../rules/reports'
import { defineEndpoint } from './endpoint'
import { pointSchema } from './fields'
import { speciesSchema } from './pets'

export const alertSettingsSchema = pointSchema.extend({
  radiusKm: z.literal(RADII_KM),
  species: z.array(speciesSchema).min(1).max(SPECIES.length),
})
export type AlertSettings = z.output<typeof alertSettingsSchema>

const alertSubscriptionSchema = alertSettingsSchema
  .extend({ city: z.string() })
  .describe('Only the centre of the 500 m grid cell is stored')
export type AlertSubscription = z.output<typeof alertSubscriptionSchema>

export const alertsApi = {
  getAlertSubscription: defineEndpoint({
    method: 'get',
    path: '/me/alerts',
    summary: "Get the caller's neighbourhood alert settings, or null if alerts are off",
    access: 'member',
    data: alertSubscriptionSchema.nullable(),
  }),
  saveAlertSubscription: defineEndpoint({
    method: 'put',
    path: '/me/alerts',
    summary: 'Turn neighbourhood alerts on, or change their area and species',
    access: 'member',
    body: alertSettingsSchema,
    data: alertSubscriptionSchema,
  }),
  deleteAlertSubscription: defineEndpoint({
    method: 'delete',
    path: '/me/alerts',
    summary: 'Turn neighbourhood alerts off and erase their area',
    access: 'member',
  }),
}
