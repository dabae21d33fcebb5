import { z } from 'zod'
import { parseMobileNumber } from '../rules/contact'
import { ATTENTION_REASONS, FAILURE_REASONS, ORDER_STATUSES, SHOP_LIMITS } from '../rules/shop'
import { defineEndpoint } from './endpoint'
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  stateSchema,
  timestampSchema,
} from './fields'
import { photoReferenceSchema } from './photos'

export const shippingSchema = z.object({
  name: createTextSchema(1, 80),
  phone: z
    .string()
    .max(30)
    .overwrite((text) => parseMobileNumber(text) ?? text)
    .refine(parseMobileNumber, 'Expected a Malaysian mobile number'),
  line1: createTextSchema(1, 120),
  line2: createTextSchema(0, 120).optional(),
  postcode: z
    .string()
    .trim()
    .regex(/^\d{5}$/),
  city: createTextSchema(1, 60),
  state: stateSchema,
})
export type Shipping = z.output<typeof shippingSchema>

export const receiptEmailSchema = z.string().trim().max(254).pipe(z.email())

const requestedItemSchema = z.object({
  productId: idSchema,
  qty: z.int().min(1).max(SHOP_LIMITS.maxQty),
})

const orderRequestSchema = z.object({
  id: idSchema.optional(),
  items: z
    .array(requestedItemSchema)
    .min(1)
    .max(SHOP_LIMITS.maxLineCount)
    .refine(
      (items) => new Set(items.map((item) => item.productId)).size === items.length,
      'Contains a duplicate productId',
    ),
  shipping: shippingSchema,
  expectedTotalSen: z.int().optional().describe('The total that the buyer was shown'),
  receiptEmail: receiptEmailSchema.optional().describe('Defaults to the sign-in address'),
  returnUri: z.string().max(500).optional().describe("Defaults to the order's web address"),
})
export type OrderRequest = z.output<typeof orderRequestSchema>

const orderItemSchema = requestedItemSchema.extend({
  name: z.string(),
  priceSen: z.int(),
  donationSen: z.int(),
  photo: photoReferenceSchema,
})
export type OrderItem = z.output<typeof orderItemSchema>

const orderSchema = z.object({
  id: idSchema,
  number: z.int(),
  userId: idSchema.nullable(),
  status: z.enum(ORDER_STATUSES),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  attentionReasons: z.array(z.enum(ATTENTION_REASONS)),
  items: z.array(orderItemSchema),
  totalSen: z.int(),
  donationSen: z.int(),
  shipping: shippingSchema.nullable().describe("Null once the buyer's account is erased"),
  shippingAddress: z.string(),
  paymentRef: z.string().nullable(),
  paymentUrl: z.url().nullable().describe("The gateway's page, while the order is pending"),
  payments: z.array(z.object({ transactionId: z.string(), amountSen: z.int() })),
  courier: z.string().nullable(),
  trackingNumber: z.string().nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema.describe('When a pending order fails and releases its stock'),
  paidAt: timestampSchema.nullable(),
  shippedAt: timestampSchema.nullable(),
})
export type Order = z.output<typeof orderSchema>

export const shipmentSchema = z.object({
  courier: createTextSchema(0, 40).optional(),
  trackingNumber: createTextSchema(4, 40),
})
export type Shipment = z.output<typeof shipmentSchema>

export const ORDER_VIEWS = [
  'paid',
  'attention',
  'shipped',
  'pending',
  'failed',
  'cancelled',
  'all',
] as const
export type OrderView = (typeof ORDER_VIEWS)[number]

const orderFilterSchema = z.object({
  view: z.enum(ORDER_VIEWS).default('all'),
  q: createTextSchema(0, 100).optional().describe('An order number or a payment reference'),
})
export type OrderFilter = z.output<typeof orderFilterSchema>

const orderAction = { method: 'post', params: idParamsSchema, data: orderSchema } as const

export const ordersApi = {
  getShopImpact: defineEndpoint({
    method: 'get',
    path: '/shop/impact',
    summary: 'Get the total raised for animals by paid and shipped orders',
    access: 'public',
    data: z.object({ raisedSen: z.int() }),
  }),
  createOrder: defineEndpoint({
    method: 'post',
    path: '/orders',
    summary: 'Price an order, hold its stock and open a payment',
    access: 'member',
    body: orderRequestSchema,
    data: orderSchema,
    status: 201,
    rateLimit: { requestCount: 60, windowSeconds: 3600 },
  }),
  listOwnOrders: defineEndpoint({
    method: 'get',
    path: '/orders',
    summary: "List the caller's orders, newest first",
    access: 'member',
    query: pageQuerySchema,
    page: orderSchema,
  }),
  getOrder: defineEndpoint({
    method: 'get',
    path: '/orders/:id',
    summary: 'Get an order, as its buyer or an admin',
    access: 'member',
    params: idParamsSchema,
    data: orderSchema,
  }),
  lookUpPayment: defineEndpoint({
    ...orderAction,
    path: '/orders/:id/payment-lookup',
    summary: "Ask the gateway for an unpaid order's status, and apply it",
    access: 'member',
    rateLimit: { requestCount: 30, windowSeconds: 60 },
  }),
  cancelOrder: defineEndpoint({
    ...orderAction,
    path: '/orders/:id/cancellation',
    summary: 'Cancel an order; only an admin may cancel a paid one',
    access: 'member',
  }),
  shipOrder: defineEndpoint({
    ...orderAction,
    path: '/orders/:id/shipment',
    summary: 'Mark a paid order as shipped, or correct its tracking number',
    access: 'admin',
    body: shipmentSchema,
  }),
  resolveOrderAttention: defineEndpoint({
    ...orderAction,
    path: '/orders/:id/resolution',
    summary: 'Record that one of the attention reasons has been dealt with',
    access: 'admin',
    body: z.object({ reason: z.enum(ATTENTION_REASONS) }),
  }),
  listManagedOrders: defineEndpoint({
    method: 'get',
    path: '/admin/orders',
    summary: "List every buyer's orders, newest first",
    access: 'admin',
    query: orderFilterSchema.extend(pageQuerySchema.shape),
    page: orderSchema,
  }),
  countManagedOrders: defineEndpoint({
    method: 'get',
    path: '/admin/orders/counts',
    summary: 'Count the orders that await shipping or need attention',
    access: 'admin',
    data: z.partialRecord(z.enum(ORDER_VIEWS), z.int()),
  }),
  exportOrders: defineEndpoint({
    method: 'get',
    path: '/admin/orders.csv',
    summary: 'Export orders as CSV',
    access: 'admin',
    query: orderFilterSchema,
    download: 'text/csv',
    rateLimit: { requestCount: 10, windowSeconds: 60 },
  }),
}
