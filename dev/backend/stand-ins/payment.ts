import { createHmac, timingSafeEqual } from 'node:crypto'
import type {
  BillRequest,
  PaymentEvent,
  PaymentGateway,
  PaymentStatus,
} from '@pulang/backend/gateways/payment'
import { ApiError, requireFound } from '@pulang/backend/lib/api-error'
import { generateSecret, hashSecret } from '@pulang/backend/lib/secrets'
import { parseForm } from '@pulang/backend/middleware/parse-body'
import { html } from '@pulang/backend/pages/html'
import { sendPage, type PageContent } from '@pulang/backend/pages/layout'
import { formatRinggit } from '@pulang/shared/rules/money'
import { Router } from 'express'

const PAGE_PATH = '/dev/payments'
const SIGNATURE_HEADER = 'x-signature'

interface PaymentStandIn {
  gateway: PaymentGateway
  router: Router
  /** Changes what a look-up reports without sending a callback, as when the callback is lost. */
  setStatus: (reference: string, status: PaymentStatus) => void
  /** Posts a signed callback without changing what a look-up reports. */
  sendCallback: (reference: string, status: PaymentStatus) => Promise<Response>
}

function renderPaymentPage({ description, amountSen }: BillRequest): PageContent {
  const body = html`
    <h1>Pay ${formatRinggit(amountSen)}</h1>
    <p>${description}</p>
    <p class="secondary">This page stands in for a payment gateway. No money moves.</p>
    <form method="post">
      <button class="button" name="outcome" value="approve">Approve</button>
      <button class="button outline" name="outcome" value="decline">Decline</button>
    </form>
  `
  return { title: 'Test payment', body }
}

/** A gateway with a hosted page, signed callbacks and status look-up. Bills are kept in memory. */
export function createPaymentStandIn(publicUrl: string): PaymentStandIn {
  const signingKey = generateSecret()
  const bills = new Map<string, BillRequest>()
  const statuses = new Map<string, PaymentStatus>()

  function signBody(body: Buffer | string): string {
    return createHmac('sha256', signingKey).update(body).digest('hex')
  }

  function setStatus(reference: string, status: PaymentStatus): void {
    statuses.set(reference, status)
  }

  function sendCallback(reference: string, status: PaymentStatus): Promise<Response> {
    const body = JSON.stringify({ reference, ...status })
    const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: signBody(body) }
    return fetch(requireFound(bills.get(reference)).callbackUrl, { method: 'POST', headers, body })
  }

  const gateway: PaymentGateway = {
    create: async (request) => {
      const reference = `bill_${generateSecret(9)}`
      bills.set(reference, request)
      return { reference, paymentUrl: `${publicUrl}${PAGE_PATH}/${reference}` }
    },
    verifyCallback: async ({ rawBody, headers }) => {
      // Hashing gives both values the equal length that timingSafeEqual requires.
      const receivedHash = hashSecret(String(headers[SIGNATURE_HEADER]))
      const isSigned = timingSafeEqual(receivedHash, hashSecret(signBody(rawBody)))
      return isSigned ? (JSON.parse(rawBody.toString()) as PaymentEvent) : undefined
    },
    getStatus: async (reference) => statuses.get(reference) ?? { status: 'pending' },
  }

  const router = Router()
  router
    .route(`${PAGE_PATH}/:reference`)
    .get((request, response) => {
      sendPage(response, renderPaymentPage(requireFound(bills.get(request.params.reference))))
    })
    .post(parseForm, async (request, response) => {
      const { reference } = request.params
      const { amountSen, returnUrl } = requireFound(bills.get(reference))
      const outcome: unknown = request.body?.outcome
      if (outcome !== 'approve' && outcome !== 'decline') throw new ApiError('VALIDATION_FAILED')

      // As with real gateways, a declined bill can still be paid, and a paid one is closed.
      if (statuses.get(reference)?.status !== 'paid') {
        const status: PaymentStatus =
          outcome === 'approve'
            ? { status: 'paid', amountSen, transactionId: `txn_${generateSecret(9)}` }
            : { status: 'failed' }
        setStatus(reference, status)
        await sendCallback(reference, status)
      }
      response.redirect(303, returnUrl)
    })

  return { gateway, router, setStatus, sendCallback }
}
