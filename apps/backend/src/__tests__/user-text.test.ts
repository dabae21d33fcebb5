import { ApiClient } from '@pulang/dev-backend/api-client'
import { SAMPLE_SHIPPING } from '@pulang/dev-backend/samples/products'
import { SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import { importsApi } from '@pulang/shared/contracts/imports'
import { listersApi } from '@pulang/shared/contracts/listers'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import { ordersApi } from '@pulang/shared/contracts/orders'
import { productsApi } from '@pulang/shared/contracts/products'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import Papa from 'papaparse'
import { describe, expect } from 'vitest'
import { createShowcase } from '../../test/builders/assistant'
import { listMessages, startConversation } from '../../test/builders/chat'
import { LISTING_DESCRIPTION, publishListing } from '../../test/builders/listings'
import { createReport } from '../../test/builders/reports'
import { createPaidOrder, createProduct } from '../../test/builders/shop'
import { extractPdfText } from '../../test/pdf-text'
import { isFreeText, listFields, setField } from '../../test/route-table/fields'
import { test } from '../../test/shop-test'

// Each text holds MARKER, by which any altered copy of it can be found, and fits a pet's name.
const MARKER = '§'
const SPECIAL_TEXTS = {
  markup: `"></title><i x='&amp;'>§`,
  SQL: `'); DELETE FROM users; --\\§`,
  formula: '=1+1,"§",@A1',
  header: '§\r\nBcc: other@example.com',
  template: '{{name}}{{pet}} $t(title) $&§',
}

/** Returns the body that has `text` in every free-text field of the endpoint. */
function fillTextFields(endpoint: Endpoint, text: string, body: object = {}) {
  let request = { body }
  for (const { path } of listFields(endpoint).filter(isFreeText)) {
    request = setField(request, path, text)
  }
  return request.body
}

function publishListingWithText(owner: ApiClient, text: string) {
  const fields = fillTextFields(listingsApi.createListing, text)
  return publishListing(owner, { ...fields, description: `${text} ${LISTING_DESCRIPTION}` })
}

async function createOrderWithText(admin: ApiClient, buyer: ApiClient, text: string) {
  const product = await createProduct(admin, fillTextFields(productsApi.createProduct, text))
  const request = fillTextFields(ordersApi.createOrder, text, { shipping: SAMPLE_SHIPPING })
  return createPaidOrder(buyer, product, request)
}

async function assertPageEscapes(response: Response, text: string) {
  const page = await response.text()
  const escapedText = text
    .replaceAll('&', '&amp;')
    .replaceAll('"', '&quot;')
    .replaceAll('<', '&lt;')

  expect(page).toContain(escapedText)
  expect(page.replaceAll(escapedText, '')).not.toContain(MARKER)
}

async function parseFirstCsvRow(response: Response) {
  return Papa.parse<Record<string, string>>(await response.text(), { header: true, delimiter: ',' })
    .data[0]
}

describe.for(Object.entries(SPECIAL_TEXTS))('%s characters', ([kind, text]) => {
  const expectedCell = kind === 'formula' ? `'${text}` : text

  test('stay text in share pages', async ({ server }) => {
    const user = await server.createUser({ displayName: text })
    const records = [
      await publishListingWithText(user, text),
      await user.call(listersApi.getLister, { params: { id: user.id } }),
      await createReport(user, fillTextFields(reportsApi.createReport, text)),
      await createShowcase(
        user,
        fillTextFields(showcasesApi.createShowcase, text, { isPublic: true }),
      ),
    ]

    for (const { shareUrl } of records) await assertPageEscapes(await fetch(shareUrl), text)
  })

  test('stay text in a refused sighting form', async ({ user }) => {
    const { shareUrl } = await createReport(user)
    const body = new URLSearchParams({ id: text, seenAt: text, placeLabel: text, note: text })

    await assertPageEscapes(await fetch(shareUrl, { method: 'POST', body }), text)
  })

  test('stay text in a refused sign-in form', async ({ server }) => {
    await assertPageEscapes(await new SignInFlow(server.url, text).requestCode(), text)
  })

  test('stay text in a message and its notification', async ({ server, user }) => {
    const enquirer = await server.createUser({ displayName: text })
    const { id } = await startConversation(enquirer, await publishListing(user), { text })

    const notifications = await user.call(notificationsApi.listNotifications, { query: {} })

    expect(await listMessages(user, id)).toMatchObject([{ text }])
    expect(notifications.data).toContainEqual(
      expect.objectContaining({ title: expect.stringContaining(text), body: text }),
    )
  })

  test('are printed on a poster, and stay out of its headers', async ({ server, user }) => {
    const { id } = await createReport(user, fillTextFields(reportsApi.createReport, text))

    const response = await server.visitor.sendRequest(reportsApi.downloadPoster, { params: { id } })

    const printedText = extractPdfText(Buffer.from(await response.arrayBuffer()))
    expect(printedText.replace(/\s/g, '')).toContain(text.replace(/\s/g, ''))
    expect(response.headers.get('Content-Disposition')).toBe(
      'attachment; filename=pulang-lost-cat-en.pdf',
    )
  })

  test('reach only the body of a receipt', async ({ server, admin, user }) => {
    await createOrderWithText(admin, user, text)
    await server.waitForJobs()

    const { text: body, ...headers } = server.outbox.listMessages(user.email).at(-1)

    expect(body).toContain(text)
    expect(body.replaceAll(text, '')).not.toContain(MARKER)
    expect(JSON.stringify(headers)).not.toContain(MARKER)
  })

  test('stay text in their cells of the listings CSV', async ({ user }) => {
    await publishListingWithText(user, text)

    expect(await parseFirstCsvRow(await user.sendRequest(importsApi.exportListings))).toMatchObject(
      {
        Name: expectedCell,
        Breed: expectedCell,
        City: expectedCell,
        Description: `${expectedCell} ${LISTING_DESCRIPTION}`,
        Status: 'available',
      },
    )
  })

  test('stay text in their cells of the orders CSV', async ({ admin, user }) => {
    const { id, number } = await createOrderWithText(admin, user, text)
    const body = { courier: text, trackingNumber: text }
    await admin.call(ordersApi.shipOrder, { params: { id }, body })

    const response = await admin.sendRequest(ordersApi.exportOrders, { query: { q: number } })

    expect(await parseFirstCsvRow(response)).toMatchObject({
      items: `1 x ${text}`,
      name: expectedCell,
      line1: expectedCell,
      line2: expectedCell,
      city: expectedCell,
      courier: expectedCell,
      tracking_number: expectedCell,
    })
  })
})
