import type { Role } from '@pulang/shared/rules/roles'
import { insertAuditEntry } from '../db/audit-log'
import { Transaction } from '../db/database'
import { updateUserRole } from '../db/users'
import type { Context } from './context'

/** Sets the role, audits it, and makes every server authenticate the user's tokens again. */
export async function applyRoleChange(
  { clock, eventBus }: Context,
  transaction: Transaction,
  change: { actorId: string | null; userId: string; role: Role },
): Promise<void> {
  if (!(await updateUserRole(transaction, change.userId, change.role))) return
  await insertAuditEntry(transaction, { ...change, action: 'change_role' }, clock.now())
  transaction.runAfterCommit(() => eventBus.publish('sessionsChanged', change.userId))
}
