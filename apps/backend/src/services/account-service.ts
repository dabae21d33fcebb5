import type { AccountChanges, User } from '@pulang/shared/contracts/account'
import type { ContactAddress } from '@pulang/shared/rules/contact'
import type { Role } from '@pulang/shared/rules/roles'
import { findOrInsertUser, findUser, updateUser } from '../db/users'
import { translateSignIn } from '../i18n/sign-in'
import { requireFound } from '../lib/api-error'
import type { Actor, Context } from './context'
import { applyRoleChange } from './role-change'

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
    const { database, clock } = this.context
    const user = await findOrInsertUser(database, {
      ...contact,
      displayName: translateSignIn('en', 'defaultDisplayName'),
      locale: 'en',
      createdAt: clock.now(),
    })
    await database.runTransaction((transaction) =>
      applyRoleChange(this.context, transaction, { actorId: null, userId: user.id, role }),
    )
  }
}
