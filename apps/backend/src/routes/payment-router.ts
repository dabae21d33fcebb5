import { idSchema } from '@pulang/shared/contracts/fields'
import express, { Router } from 'express'
import { parseInput } from '../lib/api-error'
import {
  PAYMENT_CALLBACK_PATH,
  PAYMENT_RETURN_PATH,
  requireAllowedReturnUri,
} from '../lib/shop/payment-links'
import { createErrorHandler, sendErrorJson } from '../middleware/error-handler'
import { createRateLimiter } from '../middleware/rate-limit'
import type { Context } from '../services/context'
import type { PaymentService } from '../services/payment-service'

const CALLBACK_RATE_LIMIT = { requestCount: 300, windowSeconds: 60 }

// A signature covers the exact bytes, so the body stays unparsed whatever its content type.
const readRawBody = express.raw({ limit: '64kb', type: () => true })

export function createPaymentRouter(
  { settings, logger }: Context,
  payments: PaymentService,
): Router {
  const rateLimiter = createRateLimiter(settings, CALLBACK_RATE_LIMIT)
  return Router()
    .post(PAYMENT_CALLBACK_PATH, rateLimiter, readRawBody, async (request, response) => {
      const rawBody: Buffer = request.body ?? Buffer.alloc(0)
      await payments.handleCallback({ rawBody, headers: request.headers })
      response.json({ data: null })
    })
    .use(PAYMENT_CALLBACK_PATH, createErrorHandler(logger, sendErrorJson))
    .get(PAYMENT_RETURN_PATH, (request, response) => {
      // The buyer controls this request, so any payment status in its query is ignored.
      const returnUri = requireAllowedReturnUri(settings, request.query.returnUri)
      response.redirect(303, `${returnUri}?orderId=${parseInput(idSchema, request.query.orderId)}`)
    })
}
