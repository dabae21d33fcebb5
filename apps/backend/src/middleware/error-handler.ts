import type { ErrorResponse } from '@pulang/shared/errors/codes'
import type { ErrorRequestHandler, Request, Response } from 'express'
import type { Logger } from 'pino'
import { ApiError, toServerError, UnavailableError } from '../lib/api-error'

// Express and its parsers mark client errors with an HTTP `status`.
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500
  if (status === 404) return new ApiError('NOT_FOUND')
  if (status === 413) return new ApiError('PAYLOAD_TOO_LARGE')
  return status >= 400 && status < 500 ? new ApiError('MALFORMED_REQUEST') : toServerError(error)
}

export function sendErrorJson(error: ApiError, _request: Request, response: Response): void {
  const { code, message, fields } = error
  const body: ErrorResponse = {
    error: { code, message, fields, requestId: response.locals.requestId },
  }
  response.json(body)
}

export function createErrorHandler(
  logger: Logger,
  sendError: typeof sendErrorJson,
): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = toApiError(error)
    if (apiError.code === 'INTERNAL' || error instanceof UnavailableError) {
      logger.error({ error, requestId: response.locals.requestId }, 'request failed')
    }
    if (response.headersSent) {
      response.destroy()
      return
    }
    if (apiError.retryAfterSeconds) response.setHeader('Retry-After', apiError.retryAfterSeconds)
    response.status(apiError.status).setHeader('Cache-Control', 'no-store')
    sendError(apiError, request, response)
  }
}
