import type { AccountChanges, User } from '@pulang/shared/contracts/account'
import type { ContactAddress } from '@pulang/shared/rules/contact'
import type { Role } from '@pulang/shared/rules/roles'
import { insertAuditEntry } from '../db/audit-log'
import { findOrInsertUser, findUser, updateUser, updateUserRole } from '../db/users'
import { translateSignIn } from '../i18n/sign-in'
import { requireFound } from '../lib/api-error'
import type { Actor, Context } from './context'

export class AccountService {
  constructor(private readonly context: Context) {}

  async getAccount(actor: Actor): Promise<User> {
    return requireFound(await findUser(this.context.database, actor.id))
  }

  updateAccount(actor: Actor, changes: AccountChanges): Promise<User> {
    return updateUser(this.context.database, actor.id, changes)
  }

  /** Creates the account if needed, so that the first admin can be named before signing in. */
  async grantRole(contact: ContactAddress, role: Role): Promise<void> {
    const { database, clock, eventBus } = this.context
    const user = await findOrInsertUser(database, {
      ...contact,
      displayName: translateSignIn('en', 'defaultDisplayName'),
      locale: 'en',
      createdAt: clock.now(),
    })
    await database.runTransaction(async (transaction) => {
      const entry = { action: 'change_role', actorId: null, userId: user.id, role } as const
      const hasChanged = await updateUserRole(transaction, user.id, role)
      if (hasChanged) await insertAuditEntry(transaction, entry, clock.now())
    })
    eventBus.publish('sessionsChanged', user.id)
  }
}
