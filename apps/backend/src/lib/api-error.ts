import { ERRORS, type ErrorCode } from '@pulang/shared/errors/codes'
import type { z } from 'zod'

const DEFAULT_RETRY_AFTER_SECONDS: Partial<Record<ErrorCode, number>> = {
  SERVER_BUSY: 2,
  RATE_LIMITED: 60,
}

/** An expected failure whose code and message are returned to the caller. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly status: number
  readonly fields?: Record<string, string>
  readonly retryAfterSeconds?: number

  constructor(
    code: ErrorCode,
    details: { message?: string; fields?: Record<string, string>; retryAfterSeconds?: number } = {},
  ) {
    super(details.message ?? ERRORS[code].message)
    this.code = code
    this.status = ERRORS[code].status
    this.fields = details.fields
    this.retryAfterSeconds = details.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS[code]
  }
}

/** A resource of the server failed, so the same request may succeed later. */
export class UnavailableError extends Error {
  constructor(resourceName: string, cause: unknown) {
    super(`The ${resourceName} is unavailable: ${String(cause)}`, { cause })
  }
}

/** Returns what the caller is told about an unexpected error, which the server then logs. */
export function toServerError(error: unknown): ApiError {
  return error instanceof UnavailableError
    ? new ApiError('SERVER_BUSY', { message: 'The server is unavailable. Try again shortly.' })
    : new ApiError('INTERNAL')
}

const MAX_REPORTED_ISSUES = 20

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES)
  const fields = Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]))
  throw new ApiError('VALIDATION_FAILED', { fields })
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ApiError('NOT_FOUND')
  return value
}
