import { html } from '@pulang/backend/pages/html'
import { sendPage } from '@pulang/backend/pages/layout'
import { Router, type RequestHandler } from 'express'
import type { Outbox } from './outbox'

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1']
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]']
const PAGE_ENTRY_COUNT = 100

// The outbox holds sign-in codes. The Host check rejects DNS rebinding from a developer's browser.
const requireLoopback: RequestHandler = (request, response, next) => {
  const isLoopback =
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '') &&
    LOOPBACK_HOSTNAMES.includes(request.hostname)
  if (isLoopback) next()
  else response.sendStatus(403)
}

export function createOutboxRouter(outbox: Outbox): Router {
  const router = Router()

  router.get('/dev/outbox.json', requireLoopback, (_request, response) => {
    response.json(outbox.entries)
  })

  router.get('/dev/outbox', requireLoopback, (_request, response) => {
    const latestEntries = outbox.entries.slice(-PAGE_ENTRY_COUNT).reverse()
    const items = latestEntries.map(
      (entry) => html`
        <h2>${entry.channel} to ${entry.to}</h2>
        <p class="user-text">
          ${entry.channel === 'push' ? `${entry.title}\n${entry.body}` : entry.text}
        </p>
      `,
    )
    const body = html`
      <h1>Outbox</h1>
      ${items.length > 0 ? items : html`<p class="secondary">Nothing has been sent yet.</p>`}
    `
    sendPage(response, { title: 'Outbox', body })
  })

  // The app's push stand-in polls this from any device, with its random token as the credential.
  router.get('/dev/push/:deviceToken', (request, response) => {
    response.json(outbox.listPushes(request.params.deviceToken))
  })
  return router
}
