import { randomUUID } from 'node:crypto'
import { extractCode, SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import type { TestServer } from '../../../test/test-server'

async function requestCode(server: TestServer, address = `${randomUUID()}@example.com`) {
  const flow = new SignInFlow(server.url, address)
  await flow.requestCode()
  const code = extractCode(server.outbox.listMessages(address).at(-1)?.text)
  return { flow, code, wrongCode: code === '000000' ? '111111' : '000000' }
}

test('the first sign-in creates the account', async ({ server }) => {
  const { flow, code } = await requestCode(server, 'first@example.com')
  const session = await flow.exchangeRedirect(await flow.submitCode(code))
  expect(session).toMatchObject({ isNewUser: true, user: { authId: 'first@example.com' } })
})

test('two spellings of a mobile number reach one account', async ({ server }) => {
  const readMessage = () => server.outbox.listMessages('+60123456789').at(-1)?.text
  const first = await new SignInFlow(server.url, '012-345 6789').completeSignIn(readMessage)
  const second = await new SignInFlow(server.url, '+60 12 3456789').completeSignIn(readMessage)
  expect(second.user).toMatchObject({ id: first.user.id, phoneVerified: true })
})

test('the code is sent in the language of the page', async ({ server }) => {
  await new SignInFlow(server.url, 'malay@example.com', 'ms').requestCode()
  expect(server.outbox.listMessages('malay@example.com')[0].text).toContain('kod log masuk')
})

test('a code works once', async ({ server }) => {
  const { flow, code } = await requestCode(server)
  const responses = await Promise.all([flow.submitCode(code), flow.submitCode(code)])
  expect(responses.map(({ status }) => status).sort()).toEqual([303, 400])
})

test.for([
  { wrongGuessCount: 4, expectedStatus: 303 },
  { wrongGuessCount: 5, expectedStatus: 400 },
])(
  'the right code after $wrongGuessCount wrong guesses returns $expectedStatus',
  async ({ wrongGuessCount, expectedStatus }, { server }) => {
    const { flow, code, wrongCode } = await requestCode(server)
    await Promise.all(Array.from({ length: wrongGuessCount }, () => flow.submitCode(wrongCode)))
    expect((await flow.submitCode(code)).status).toBe(expectedStatus)
  },
)

test('a code expires after ten minutes', async () => {
  const server = await startIsolatedServer()
  const { flow, code } = await requestCode(server)
  server.clock.advance({ minutes: 10 })
  expect(await (await flow.submitCode(code)).text()).toContain('That code no longer works')
})

test('concurrent requests send at most five codes to an address', async ({ server }) => {
  const flow = new SignInFlow(server.url, 'flooded@example.com')
  await Promise.all(Array.from({ length: 12 }, () => flow.requestCode()))
  expect(server.outbox.listMessages('flooded@example.com')).toHaveLength(5)
})

test('a redirect_uri outside the allow-list is rejected', async ({ server }) => {
  const url = new URL(new SignInFlow(server.url, '').pageUrl)
  url.searchParams.set('redirect_uri', 'https://other.example/browser-return')
  expect((await fetch(url, { redirect: 'manual' })).status).toBe(400)
})

test('an authorization code requires its PKCE verifier', async ({ server }) => {
  const { flow, code } = await requestCode(server)
  const exchange = flow.exchangeRedirect(await flow.submitCode(code), 'x'.repeat(43))
  await expect(exchange).rejects.toMatchObject({ code: 'INVALID_GRANT' })
})

test('an authorization code works once', async ({ server }) => {
  const { flow, code } = await requestCode(server)
  const redirect = await flow.submitCode(code)
  await flow.exchangeRedirect(redirect)
  await expect(flow.exchangeRedirect(redirect)).rejects.toMatchObject({ code: 'INVALID_GRANT' })
})

test('a gateway failure is shown on the form', async () => {
  const server = await startIsolatedServer({
    environment: { LOG_LEVEL: 'silent' },
    gateways: { mail: { send: () => Promise.reject(new Error('SMTP unavailable')) } },
  })
  const response = await new SignInFlow(server.url, 'aina@example.com').requestCode()
  expect(await response.text()).toContain('We could not send the code')
})

test('a mobile number is directed to email when there is no SMS gateway', async () => {
  const server = await startIsolatedServer({ gateways: { sms: undefined } })
  const response = await new SignInFlow(server.url, '0123456789').requestCode()
  expect(await response.text()).toContain('Use your email address')
})
