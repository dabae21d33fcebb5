import type { ApiClient } from '@pulang/dev-backend/api-client'
import { SAMPLE_SHIPPING, submitPayment } from '@pulang/dev-backend/samples/products'
import { ordersApi, type Order, type OrderRequest } from '@pulang/shared/contracts/orders'
import {
  productsApi,
  type ProductChanges,
  type ProductFields,
} from '@pulang/shared/contracts/products'
import { uploadPhoto } from './photos'

interface Identified {
  id: string
}

export async function createProduct(
  admin: ApiClient,
  fields: Partial<ProductFields & Identified> = {},
) {
  const photoId = fields.photoId ?? (await uploadPhoto(admin)).id
  const defaults = { name: 'Canvas tote', description: '', priceSen: 3590, donationSen: 1250 }
  const body = { ...defaults, stock: 5, isListed: true, photoId, ...fields }
  return admin.call(productsApi.createProduct, { body })
}

export function updateProduct(admin: ApiClient, { id }: Identified, body: ProductChanges) {
  return admin.call(productsApi.updateProduct, { params: { id }, body })
}

export async function getStock(client: ApiClient, { id }: Identified) {
  return (await client.call(productsApi.getProduct, { params: { id } })).stock
}

/** Orders one unit of `product`, unless `request` has other items. */
export function createOrder(
  buyer: ApiClient,
  product: Identified,
  request: Partial<OrderRequest> = {},
) {
  const body = { items: [{ productId: product.id, qty: 1 }], shipping: SAMPLE_SHIPPING, ...request }
  return buyer.call(ordersApi.createOrder, { body })
}

export function getOrder(client: ApiClient, { id }: Identified) {
  return client.call(ordersApi.getOrder, { params: { id } })
}

export async function createPaidOrder(
  buyer: ApiClient,
  product: Identified,
  request?: Partial<OrderRequest>,
) {
  const order = await createOrder(buyer, product, request)
  await submitPayment(order, 'approve')
  return getOrder(buyer, order)
}

export function cancelOrder(client: ApiClient, { id }: Identified) {
  return client.call(ordersApi.cancelOrder, { params: { id } })
}

export function shipOrder(admin: ApiClient, { id }: Identified, trackingNumber = 'EP123456789MY') {
  return admin.call(ordersApi.shipOrder, { params: { id }, body: { trackingNumber } })
}

export function buildPaidStatus(order: Order, transactionId = 'txn_1') {
  return { status: 'paid', amountSen: order.totalSen, transactionId } as const
}
