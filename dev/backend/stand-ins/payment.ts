import type { PaymentGateway } from '@pulang/backend/gateways/payment'
import { Router } from 'express'

export function createPaymentStandIn(_publicUrl: string): {
  gateway: PaymentGateway
  router: Router
} {
  return { gateway: {}, router: Router() }
}
