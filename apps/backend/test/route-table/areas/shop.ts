import { SAMPLE_SHIPPING } from '@pulang/dev-backend/samples/products'
import { ordersApi } from '@pulang/shared/contracts/orders'
import { productFieldsSchema, productsApi } from '@pulang/shared/contracts/products'
import { uploadPhoto } from '../../builders/photos'
import { createOrder, createProduct } from '../../builders/shop'
import { defineIsolatedRow, defineRow, toIdRequest } from '../row'

// Statuses: visitor, stranger, owner, moderator, admin.
export const SHOP_ROWS = [
  defineRow(productsApi.listProducts, [200, 200, 200, 200, 200]),
  defineRow(productsApi.getProduct, [200, 200, 200, 200, 200], ({ product }) =>
    toIdRequest(product),
  ),
  defineRow(productsApi.getProduct, [404, 404, 404, 404, 200], async ({ admin }) =>
    toIdRequest(await createProduct(admin, { isListed: false })),
  ),
  defineRow(productsApi.listManagedProducts, [401, 403, 403, 403, 200]),
  defineRow(productsApi.createProduct, [401, 403, 403, 403, 201], async ({ admin, product }) => ({
    body: { ...productFieldsSchema.parse(product), photoId: (await uploadPhoto(admin)).id },
  })),
  defineRow(productsApi.updateProduct, [401, 403, 403, 403, 200], async ({ admin }) =>
    toIdRequest(await createProduct(admin), { stock: 8, baseStock: 5 }),
  ),

  defineRow(ordersApi.getShopImpact, [200, 200, 200, 200, 200]),
  defineIsolatedRow(ordersApi.createOrder, [401, 201, 201, 201, 201], ({ product }) => ({
    body: { items: [{ productId: product.id, qty: 1 }], shipping: SAMPLE_SHIPPING },
  })),
  defineRow(ordersApi.listOwnOrders, [401, 200, 200, 200, 200]),
  defineRow(ordersApi.getOrder, [401, 404, 200, 404, 200], ({ order }) => toIdRequest(order)),
  defineRow(ordersApi.lookUpPayment, [401, 404, 200, 404, 200], ({ order }) => toIdRequest(order)),
  defineIsolatedRow(ordersApi.cancelOrder, [401, 404, 200, 404, 200], async ({ owner, product }) =>
    toIdRequest(await createOrder(owner, product)),
  ),
  defineRow(ordersApi.shipOrder, [401, 403, 403, 403, 200], ({ order }) =>
    toIdRequest(order, { trackingNumber: 'EP123456789MY' }),
  ),
  defineRow(ordersApi.resolveOrderAttention, [401, 403, 403, 403, 200], ({ order }) =>
    toIdRequest(order, { reason: 'refund_due' }),
  ),
  defineRow(ordersApi.listManagedOrders, [401, 403, 403, 403, 200]),
  defineRow(ordersApi.countManagedOrders, [401, 403, 403, 403, 200]),
  defineRow(ordersApi.exportOrders, [401, 403, 403, 403, 200]),

  // Only the gateway's signature authorises a callback; no bearer token does.
  defineRow('POST /payments/callback', [400, 400, 400, 400, 400], ({ order }) => ({
    body: { reference: order.paymentRef, status: 'paid' },
  })),
  defineRow('GET /payments/return', [303, 303, 303, 303, 303], ({ order }) => ({
    query: { orderId: order.id, returnUri: 'pulang://browser-return' },
  })),
]
