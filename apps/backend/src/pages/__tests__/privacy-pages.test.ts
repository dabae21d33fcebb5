import { extractCode, SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { accountApi } from '@pulang/shared/contracts/account'
import { LOCALES } from '@pulang/shared/rules/locale'
import { PUBLIC_PAGE_PATHS, TERMS_VERSION } from '@pulang/shared/rules/privacy'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { signInAgain, suspendAccount } from '../../../test/builders/trust'
import type { TestServer } from '../../../test/test-server'
import { test } from '../../../test/trust-test'

describe.for([PUBLIC_PAGE_PATHS.privacy, PUBLIC_PAGE_PATHS.terms])('%s', (path) => {
  test.for(LOCALES)(
    'is fully rendered in %s, with the contact address',
    async (locale, { server }) => {
      const page = await (await fetch(`${server.url}${path}?locale=${locale}`)).text()
      expect(page).toContain('href="mailto:hello@pulang.example"')
      expect(page).not.toMatch(/\{\{|\*\*|\]\(/)
    },
  )
})

test('the sign-in page links to the terms that continuing accepts', async ({ server }) => {
  const response = await fetch(new SignInFlow(server.url, '').pageUrl)
  expect(await response.text()).toContain(
    'By continuing you accept our <a href="/terms?locale=en">',
  )
})

test('the first acceptance of the terms is recorded and kept', async ({ server, user }) => {
  await signInAgain(server, user)
  const row = await server.database.queryOne(sql`
    SELECT terms_version, terms_accepted_at FROM users WHERE id = ${user.id}`)
  expect(row).toEqual({ termsVersion: TERMS_VERSION, termsAcceptedAt: user.account.createdAt })
})

describe('the deletion page', () => {
  async function submitDeletion(server: TestServer, address: string, enteredCode?: string) {
    const submitForm = async (fields: Record<string, string>) => {
      const request = { method: 'POST', body: new URLSearchParams({ address, ...fields }) }
      return (await fetch(`${server.url}${PUBLIC_PAGE_PATHS.deletion}`, request)).text()
    }
    const challenge = /name="challenge" value="([^"]+)"/.exec(await submitForm({}))?.[1] ?? ''
    const code = enteredCode ?? extractCode(server.outbox.listMessages(address).at(-1)?.text)
    return submitForm({ challenge, code })
  }

  test('a correct code schedules the deletion', async ({ server, user }) => {
    expect(await submitDeletion(server, user.email)).toContain('Your account will be deleted')
    expect((await user.sendRequest(accountApi.getAccount)).status).toBe(401)
  })

  test('a wrong code changes nothing', async ({ server, user }) => {
    await submitDeletion(server, user.email, '0')
    expect(await user.call(accountApi.getAccount)).toMatchObject({ deletionRequestedAt: null })
  })

  test('a suspended account can be deleted', async ({ server, user, moderator }) => {
    await suspendAccount(moderator, user)
    expect(await submitDeletion(server, user.email)).toContain('Your account will be deleted')
  })

  test('an address without an account is told so after its code', async ({ server }) => {
    expect(await submitDeletion(server, 'nobody@example.com')).toContain('nothing to delete')
  })
})
