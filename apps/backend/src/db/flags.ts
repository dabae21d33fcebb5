import type { Flag, FlagTarget } from '@pulang/shared/contracts/flags'
import type { CaseFlag } from '@pulang/shared/contracts/moderation'
import type { FlagReason } from '@pulang/shared/rules/moderation'
import sql from 'sql-template-tag'
import { countRows } from './counts'
import type { Queryable } from './database'
import { buildPublicUserJson } from './users'

export function findFlag(
  database: Queryable,
  reporterId: string,
  { targetType, targetId }: FlagTarget,
): Promise<Flag | undefined> {
  return database.queryOptional(sql`
    SELECT flags.id, target_type, target_id, reporter_id, reason, note, flags.status, created_at
    FROM flags JOIN moderation_cases ON moderation_cases.id = case_id
    WHERE reporter_id = ${reporterId} AND target_type = ${targetType} AND target_id = ${targetId}`)
}

export function countFlagsSince(
  database: Queryable,
  reporterId: string,
  since: Date,
): Promise<number> {
  return countRows(database, sql`flags WHERE reporter_id = ${reporterId} AND created_at > ${since}`)
}

/** Returns false if the id is taken. */
export async function insertFlag(
  database: Queryable,
  flag: Pick<Flag, 'id' | 'reporterId' | 'reason' | 'note'> & { caseId: string },
  now: Date,
): Promise<boolean> {
  const insertedCount = await database.execute(sql`
    INSERT INTO flags (id, case_id, reporter_id, reason, note, created_at)
    VALUES (${flag.id}, ${flag.caseId}, ${flag.reporterId}, ${flag.reason}, ${flag.note}, ${now})
    ON CONFLICT (id) DO NOTHING`)
  return insertedCount > 0
}

export async function listOpenReasons(database: Queryable, caseId: string): Promise<FlagReason[]> {
  const rows = await database.queryRows<{ reason: FlagReason }>(sql`
    SELECT reason FROM flags WHERE case_id = ${caseId} AND status = 'open' ORDER BY created_at`)
  return rows.map(({ reason }) => reason)
}

export function listCaseFlags(database: Queryable, caseId: string): Promise<CaseFlag[]> {
  return database.queryRows(sql`
    SELECT id, reason, note, status, created_at,
      ${buildPublicUserJson(sql`reporter_id`)} AS reporter
    FROM flags WHERE case_id = ${caseId} ORDER BY created_at DESC, id`)
}
