import { ordersApi } from '@pulang/shared/contracts/orders'
import type { CheckoutService } from '../services/checkout-service'
import type { OrderService } from '../services/order-service'
import { defineRoute, type Route } from './route'

export function createOrderRoutes(checkout: CheckoutService, orders: OrderService): Route[] {
  return [
    defineRoute(ordersApi.getShopImpact, () => orders.getShopImpact()),
    defineRoute(ordersApi.createOrder, ({ actor, body }) => checkout.createOrder(actor, body)),
    defineRoute(ordersApi.listOwnOrders, ({ actor, query }) =>
      orders.listOrders({ ...query, view: 'all', userId: actor.id }),
    ),
    defineRoute(ordersApi.getOrder, ({ actor, params }) => orders.getOrder(actor, params.id)),
    defineRoute(ordersApi.lookUpPayment, ({ actor, params }) =>
      orders.lookUpPayment(actor, params.id),
    ),
    defineRoute(ordersApi.cancelOrder, ({ actor, params }) => orders.cancelOrder(actor, params.id)),
    defineRoute(ordersApi.shipOrder, ({ params, body }) => orders.shipOrder(params.id, body)),
    defineRoute(ordersApi.resolveOrderAttention, ({ params, body }) =>
      orders.resolveAttention(params.id, body.reason),
    ),
    defineRoute(ordersApi.listManagedOrders, ({ query }) => orders.listOrders(query)),
    defineRoute(ordersApi.countManagedOrders, () => orders.countOpenOrders()),
    defineRoute(ordersApi.exportOrders, ({ query }) => orders.exportOrders(query)),
  ]
}
