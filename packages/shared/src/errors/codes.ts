import { z } from 'zod'
import { assistantErrors } from './assistant'
import { chatErrors } from './chat'
import { coreErrors } from './core'
import { directoryErrors } from './directory'
import { importErrors } from './imports'
import { learnErrors } from './learn'
import { listingErrors } from './listings'
import { reportErrors } from './reports'
import { shopErrors } from './shop'
import { trustErrors } from './trust'

/** Every error code, with its HTTP status and English message. The app translates by code. */
export const ERRORS = {
  ...coreErrors,
  ...listingErrors,
  ...chatErrors,
  ...reportErrors,
  ...assistantErrors,
  ...directoryErrors,
  ...learnErrors,
  ...shopErrors,
  ...trustErrors,
  ...importErrors,
} satisfies Record<string, { status: number; message: string }>

export type ErrorCode = keyof typeof ERRORS

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    requestId: z.string(),
  }),
})
export type ErrorResponse = z.output<typeof errorResponseSchema>
