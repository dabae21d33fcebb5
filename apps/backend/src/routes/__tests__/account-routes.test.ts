import { ApiClient } from '@pulang/dev-backend/api-client'
import { accountApi } from '@pulang/shared/contracts/account'
import { expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'

test('an update changes only the fields that it names', async ({ server }) => {
  const user = await server.createUser({ displayName: 'Aina', state: 'Sabah' })
  const account = await user.call(accountApi.updateAccount, { body: { listerType: 'shelter' } })
  expect(account).toMatchObject({ displayName: 'Aina', state: 'Sabah', listerType: 'shelter' })
})

test('an account cannot set its own role', async ({ user }) => {
  const account = await user.call(accountApi.updateAccount, { body: { role: 'admin' } })
  expect(account.role).toBe('member')
})

test('an invalid field is named in the error', async ({ user }) => {
  const update = user.call(accountApi.updateAccount, { body: { displayName: 'A' } })
  await expect(update).rejects.toMatchObject({
    status: 400,
    fields: { displayName: expect.stringContaining('2') },
  })
})

test('signing out revokes a cached token', async ({ user }) => {
  await user.call(accountApi.getAccount)
  await user.call(accountApi.deleteSession)
  await expect(user.call(accountApi.getAccount)).rejects.toMatchObject({ status: 401 })
})

test('signing out revokes the token on another server', async ({ server, user }) => {
  const { DATABASE_URL } = server.settings
  const secondServer = await startIsolatedServer({ environment: { DATABASE_URL } })
  const secondClient = new ApiClient(secondServer.url, user.token)
  await secondClient.call(accountApi.getAccount)

  await user.call(accountApi.deleteSession)

  await expect
    .poll(() => secondClient.sendRequest(accountApi.getAccount), { timeout: 3000 })
    .toMatchObject({ status: 401 })
})

test('a token expires after 180 days', async () => {
  const server = await startIsolatedServer()
  const user = await server.createUser()
  server.clock.advance({ days: 181 })
  const update = user.call(accountApi.updateAccount, { body: {} })
  await expect(update).rejects.toMatchObject({ status: 401 })
})
