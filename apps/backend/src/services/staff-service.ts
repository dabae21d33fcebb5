import type { RoleChange, StaffMember } from '@pulang/shared/contracts/staff'
import { parseContactAddress } from '@pulang/shared/rules/contact'
import type { Transaction } from '../db/database'
import { acquireLock } from '../db/locks'
import { findAccountByAddress, listActiveAdminIds, listStaff } from '../db/staff'
import { ApiError } from '../lib/api-error'
import type { Actor, Context } from './context'
import { applyRoleChange } from './role-change'

/** The lock lasts until the commit, so two admins cannot remove each other at the same time. */
async function assertNotLastAdmin(transaction: Transaction, userId: string): Promise<void> {
  await acquireLock(transaction, 'admins')
  const adminIds = await listActiveAdminIds(transaction)
  if (adminIds.length === 1 && adminIds.includes(userId)) throw new ApiError('LAST_ADMIN')
}

export class StaffService {
  constructor(private readonly context: Context) {}

  listStaff(): Promise<StaffMember[]> {
    return listStaff(this.context.database)
  }

  /** The account must exist, so that a mistyped address cannot reserve a role for a stranger. */
  changeRole(admin: Actor, { address, role }: RoleChange): Promise<StaffMember> {
    const contact = parseContactAddress(address)
    return this.context.database.runTransaction(async (transaction) => {
      const account = contact && (await findAccountByAddress(transaction, contact.address))
      if (!account) throw new ApiError('ACCOUNT_NOT_FOUND')
      if (role !== 'admin') await assertNotLastAdmin(transaction, account.id)

      await applyRoleChange(this.context, transaction, {
        actorId: admin.id,
        userId: account.id,
        role,
      })
      return { ...account, role }
    })
  }
}
