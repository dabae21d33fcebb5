import { z } from 'zod'
import { FLAG_LIMITS, FLAG_REASONS, FLAG_STATUSES, FLAG_TARGET_TYPES } from '../rules/moderation'
import { defineEndpoint } from './endpoint'
import { createTextSchema, idSchema, timestampSchema } from './fields'

export const flagReasonSchema = z.enum(FLAG_REASONS)
export const flagStatusSchema = z.enum(FLAG_STATUSES)

export const flagTargetSchema = z.object({
  targetType: z.enum(FLAG_TARGET_TYPES),
  targetId: idSchema,
})
export type FlagTarget = z.output<typeof flagTargetSchema>

const newFlagSchema = flagTargetSchema.extend({
  id: idSchema.optional(),
  reason: flagReasonSchema,
  note: createTextSchema(0, FLAG_LIMITS.maxNoteLength).default(''),
})
export type NewFlag = z.output<typeof newFlagSchema>

export const flagSchema = flagTargetSchema.extend({
  id: idSchema,
  reporterId: idSchema,
  reason: flagReasonSchema,
  note: z.string(),
  status: flagStatusSchema,
  createdAt: timestampSchema,
})
export type Flag = z.output<typeof flagSchema>

export const flagsApi = {
  createFlag: defineEndpoint({
    method: 'post',
    path: '/flags',
    summary: 'Flag an item or a conversation; three open flags hide a listing',
    access: 'member',
    body: newFlagSchema,
    data: flagSchema,
    status: 201,
  }),
}
