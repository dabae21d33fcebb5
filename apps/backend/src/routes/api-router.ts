import type { DownloadedFile } from '@pulang/shared/contracts/endpoint'
import { Router, type RequestHandler } from 'express'
import { ApiError, parseInput } from '../lib/api-error'
import { createAuthentication, createAuthorization } from '../middleware/authenticate'
import { createErrorHandler, sendErrorJson } from '../middleware/error-handler'
import { createBodyParsers } from '../middleware/parse-body'
import { createRateLimiter } from '../middleware/rate-limit'
import { UploadBudget } from '../middleware/upload-budget'
import type { Context } from '../services/context'
import type { SessionService } from '../services/session-service'
import type { Route } from './route'

const GLOBAL_RATE_LIMIT = { requestCount: 1200, windowSeconds: 60 }

// Otherwise `lat=` would be coerced to 0.
function omitBlankValues(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''))
}

function createRouteHandler(route: Route): RequestHandler {
  const { params, query, body, page, download, status = 200 } = route.endpoint

  return async (request, response) => {
    const result = await route.handle({
      actor: response.locals.actor,
      params: params && parseInput(params, request.params),
      query: query && parseInput(query, omitBlankValues(request.query)),
      body: body && parseInput(body, request.body ?? {}),
      file: request.file && { fileName: request.file.originalname, content: request.file.buffer },
    })

    response.status(status).setHeader('Cache-Control', 'no-store')
    if (download) {
      const { fileName, content } = result as DownloadedFile
      response.attachment(fileName).type(download).send(content)
    } else if (Array.isArray(result)) {
      response.json({ data: result, nextCursor: null })
    } else {
      response.json(page ? result : { data: result ?? null })
    }
  }
}

export function createApiRouter(
  { settings, logger }: Context,
  sessions: SessionService,
  routes: Route[],
): Router {
  const router = Router()
  const globalRateLimiter = createRateLimiter(settings, GLOBAL_RATE_LIMIT)
  const uploadBudget = new UploadBudget()

  for (const route of routes) {
    const { endpoint } = route
    router[endpoint.method](
      endpoint.path,
      createAuthentication(endpoint, sessions),
      globalRateLimiter,
      createAuthorization(endpoint),
      ...(endpoint.rateLimit ? [createRateLimiter(settings, endpoint.rateLimit)] : []),
      ...(endpoint.upload ? [uploadBudget.createLimiter(endpoint.upload.maxBytes)] : []),
      ...createBodyParsers(endpoint),
      createRouteHandler(route),
    )
  }
  router.use((_request, _response, next) => next(new ApiError('NOT_FOUND')))
  router.use(createErrorHandler(logger, sendErrorJson))
  return router
}
