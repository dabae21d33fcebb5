import { defineJobHandler, defineScheduledJob } from '../jobs/job'
import { createOrderRoutes } from '../routes/order-routes'
import { createPaymentRouter } from '../routes/payment-router'
import { createProductRoutes } from '../routes/product-routes'
import { CheckoutService } from '../services/checkout-service'
import { OrderMessageService, SEND_RECEIPT_JOB } from '../services/order-message-service'
import { OrderService } from '../services/order-service'
import { PaymentService } from '../services/payment-service'
import { ProductService } from '../services/product-service'
import type { Core, Feature } from './feature'

export function assembleShop({ context, photos, notifications }: Core): Feature {
  const messages = new OrderMessageService(context, notifications)
  const payments = new PaymentService(context, messages)
  return {
    routes: [
      ...createProductRoutes(new ProductService(context, photos)),
      ...createOrderRoutes(
        new CheckoutService(context, payments),
        new OrderService(context, payments, messages),
      ),
    ],
    routers: [createPaymentRouter(context, payments)],
    jobs: [
      defineJobHandler(
        SEND_RECEIPT_JOB,
        ({ orderId }) => messages.sendReceipt(orderId),
        'receipts',
      ),
      defineScheduledJob('settle_orders', '* * * * *', () => payments.settleOrders()),
    ],
  }
}
