import { API_PREFIX } from '@pulang/shared/contracts/endpoint'
import cors from 'cors'
import express, { type Express } from 'express'
import { strictTransportSecurity, xContentTypeOptions } from 'helmet'
import { ApiError } from '../lib/api-error'
import { SHARE_PREFIX } from '../lib/links'
import { createErrorHandler } from '../middleware/error-handler'
import { createRateLimiter } from '../middleware/rate-limit'
import { createRequestLog } from '../middleware/request-log'
import { createSecurityHeaders } from '../middleware/security-headers'
import { sendErrorPage } from '../pages/error-page'
import { createApiRouter } from '../routes/api-router'
import { createOpenApiHandler } from '../routes/openapi'
import { createWebAppRouter } from '../routes/web-app-router'
import type { Core, Feature } from './feature'

const SHARE_PAGE_RATE_LIMIT = { requestCount: 300, windowSeconds: 60 }
const PREFLIGHT_CACHE_SECONDS = 7200

export function createExpressApp({ context, sessions }: Core, features: Feature[]): Express {
  const { settings, logger } = context
  const routes = features.flatMap((feature) => feature.routes ?? [])
  const app = express()

  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT)
  // Generated responses are not cacheable, so hashing them would be wasted work.
  app.set('etag', false)
  app.use(createRequestLog(logger))
  app.use(xContentTypeOptions(), strictTransportSecurity())
  app.use(
    cors({
      origin: settings.APP_ORIGINS,
      exposedHeaders: 'Content-Disposition',
      maxAge: PREFLIGHT_CACHE_SECONDS,
    }),
  )

  app.get(
    ['/openapi.json', `${API_PREFIX}/openapi.json`],
    createOpenApiHandler(routes.map((route) => route.endpoint)),
  )
  app.use(API_PREFIX, createApiRouter(context, sessions, routes))
  // The remaining security headers govern documents, so JSON responses omit them.
  app.use(createSecurityHeaders(settings))
  app.use(SHARE_PREFIX, createRateLimiter(settings, SHARE_PAGE_RATE_LIMIT))
  app.use(features.flatMap((feature) => feature.routers ?? []))
  app.use(createWebAppRouter(settings.WEB_DIR))
  app.use((_request, _response, next) => next(new ApiError('NOT_FOUND')))
  app.use(createErrorHandler(logger, sendErrorPage))
  return app
}
