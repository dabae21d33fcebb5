import type { AuditEntry } from '@pulang/shared/contracts/moderation'
import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable, Transaction } from './database'
import { TARGET_JOIN } from './flag-targets'
import { buildOlderThanCondition, joinConditions } from './fragments'
import { buildPublicUserJson } from './users'

interface NewAuditEntry extends Partial<Pick<AuditEntry, 'caseId' | 'reason' | 'role'>> {
  action: AuditEntry['action']
  /** Null for an automatic action, and for the operator's CLI. */
  actorId: string | null
  userId: string
}

export async function insertAuditEntry(
  transaction: Transaction,
  { action, actorId, userId, caseId, reason, role }: NewAuditEntry,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO audit_entries (action, actor_id, user_id, case_id, reason, role, created_at)
    VALUES (${action}, ${actorId}, ${userId}, ${caseId}, ${reason}, ${role}, ${now})`)
}

/** Like any owner, a moderator is not shown who decided the cases about their own items. */
export function listAuditEntries(
  database: Queryable,
  moderatorId: string,
  userId: string | undefined,
  { cursor, rowCount }: PageRange,
): Promise<AuditEntry[]> {
  const conditions = joinConditions([
    sql`(case_id IS NULL OR entries.user_id <> ${moderatorId})`,
    userId && sql`entries.user_id = ${userId}`,
    buildOlderThanCondition(sql`created_at, entries.id`, cursor),
  ])
  return database.queryRows(sql`
    SELECT entries.id, action, case_id, target_type, target.name AS target_name, reason, role,
      created_at, ${buildPublicUserJson(sql`actor_id`)} AS actor,
      ${buildPublicUserJson(sql`entries.user_id`)} AS "user"
    FROM audit_entries AS entries
    LEFT JOIN moderation_cases ON moderation_cases.id = case_id
    ${TARGET_JOIN}
    WHERE ${conditions} ORDER BY created_at DESC, entries.id DESC LIMIT ${rowCount}`)
}
