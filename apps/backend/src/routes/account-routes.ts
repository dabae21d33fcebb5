import { accountApi } from '@pulang/shared/contracts/account'
import type { AccountService } from '../services/account-service'
import type { SessionService } from '../services/session-service'
import { defineRoute, type Route } from './route'

export function createAccountRoutes(accounts: AccountService, sessions: SessionService): Route[] {
  return [
    defineRoute(accountApi.createSession, ({ body }) => sessions.createSession(body)),
    defineRoute(accountApi.deleteSession, ({ actor }) => sessions.endSession(actor)),
    defineRoute(accountApi.getAccount, ({ actor }) => accounts.getAccount(actor)),
    defineRoute(accountApi.updateAccount, ({ actor, body }) => accounts.updateAccount(actor, body)),
  ]
}
