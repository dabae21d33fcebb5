import { randomUUID } from 'node:crypto'
import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

declare module 'express-serve-static-core' {
  interface Locals {
    requestId: string
  }
}

/** Logs the route pattern rather than the URL, which can hold coordinates and search text. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID()
    const startTime = performance.now()
    response.locals.requestId = requestId
    response.setHeader('X-Request-Id', requestId)
    response.on('finish', () => {
      logger.info(
        {
          requestId,
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request',
      )
    })
    next()
  }
}
