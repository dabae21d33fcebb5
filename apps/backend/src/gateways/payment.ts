import type { IncomingHttpHeaders } from 'node:http'

export interface BillRequest {
  orderId: string
  amountSen: number
  description: string
  buyer: { name: string; phone: string; email?: string }
  /** The gateway posts its signed callbacks here. */
  callbackUrl: string
  /** The gateway sends the buyer's browser here afterwards. Always http or https. */
  returnUrl: string
  expiresAt: Date
}

export interface Bill {
  /** Unique among all bills. */
  reference: string
  /** The gateway's hosted payment page. */
  paymentUrl: string
}

export type PaymentStatus =
  | { status: 'pending' | 'failed' }
  | {
      status: 'paid'
      amountSen: number
      /**
       * Identifies one transfer of money: equal in every callback and look-up that reports it, and
       * different for a second payment of the same bill.
       */
      transactionId: string
    }

export type PaymentEvent = PaymentStatus & { reference: string }

export interface PaymentCallback {
  rawBody: Buffer
  headers: IncomingHttpHeaders
}

/** Callbacks may repeat, arrive in any order or never arrive, and a failed bill may still be paid. */
export interface PaymentGateway {
  create(request: BillRequest): Promise<Bill>
  /** Resolves to undefined if the signature is missing or invalid. */
  verifyCallback(callback: PaymentCallback): Promise<PaymentEvent | undefined>
  getStatus(reference: string): Promise<PaymentStatus>
}
