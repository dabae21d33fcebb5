import { z } from 'zod'
import { defineEndpoint } from './endpoint'

export const capabilitiesApi = {
  getCapabilities: defineEndpoint({
    method: 'get',
    path: '/capabilities',
    summary: 'List the optional features that the operator has configured',
    access: 'public',
    data: z.object({
      mail: z.boolean(),
      sms: z.boolean(),
      push: z.boolean(),
      payment: z.boolean(),
      writer: z.boolean(),
      contactEmail: z.string(),
    }),
  }),
}
