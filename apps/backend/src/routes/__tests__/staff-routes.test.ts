import { staffApi } from '@pulang/shared/contracts/staff'
import type { Role } from '@pulang/shared/rules/roles'
import { expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import type { TestUser } from '../../../test/test-server'

function changeRole(actor: TestUser, address: string, role: Role) {
  return actor.call(staffApi.changeRole, { body: { address, role } })
}

test('a new role applies to an existing session', async ({ server, user }) => {
  await changeRole(await server.createUser({ role: 'admin' }), user.email.toUpperCase(), 'admin')
  await expect.poll(async () => (await user.sendRequest(staffApi.listStaff)).status).toBe(200)
})

test('a moderator cannot change roles', async ({ server }) => {
  const moderator = await server.createUser({ role: 'moderator' })
  await expect(changeRole(moderator, moderator.email, 'admin')).rejects.toMatchObject({
    status: 403,
  })
})

test('an address without an account gets no role', async ({ server }) => {
  const admin = await server.createUser({ role: 'admin' })
  await expect(changeRole(admin, 'nobody@example.com', 'admin')).rejects.toMatchObject({
    code: 'ACCOUNT_NOT_FOUND',
  })
})

test('when the last two admins resign together, one is refused', async () => {
  const server = await startIsolatedServer()
  const admins = [
    await server.createUser({ role: 'admin' }),
    await server.createUser({ role: 'admin' }),
  ]
  const results = await Promise.allSettled(
    admins.map((admin) => changeRole(admin, admin.email, 'member')),
  )
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'LAST_ADMIN' } },
  ])
})
