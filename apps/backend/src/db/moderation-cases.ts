import type { ModerationCase } from '@pulang/shared/contracts/moderation'
import type { FlagStatus } from '@pulang/shared/rules/moderation'
import sql from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import type { Queryable, Transaction } from './database'
import { TARGET_JOIN, type TargetRow } from './flag-targets'
import { buildOlderThanCondition } from './fragments'
import { buildPhotosJson, type PhotoRow } from './photos'
import { buildPublicUserJson } from './users'

export interface CaseRow extends Omit<ModerationCase, 'cover' | 'photos' | 'flags' | 'details'> {
  photos: PhotoRow[]
  details: (string | null)[]
  decidedSequence: number | null
}

// Photos are read through their attachments, which a hidden listing keeps when it is deleted.
const CASE_QUERY = sql`
  SELECT cases.id, target_type, target_id, status, flagged_description, decided_sequence,
    updated_at, coalesce(name, '') AS name, coalesce(description, '') AS description,
    coalesce(details, '{}') AS details, coalesce(fee_sen, 0) AS fee_sen,
    is_hidden IS true AS is_hidden, is_deleted IS true AS is_deleted,
    ${buildPublicUserJson(sql`cases.user_id`)} AS "user",
    ${buildPhotosJson(sql`attached.ids`)} AS photos,
    ARRAY(
      SELECT reason::text FROM flags WHERE case_id = cases.id AND flags.status = cases.status
      ORDER BY created_at
    ) AS reasons
  FROM moderation_cases AS cases
  ${TARGET_JOIN}
  CROSS JOIN LATERAL (
    SELECT array_agg(photo_id ORDER BY array_position(photo_ids, photo_id)) AS ids
    FROM photo_attachments WHERE subject_type = target_type AND subject_id = target_id
  ) AS attached`

/** A case names its reporters, so a moderator never finds one that concerns their own account. */
export function findCase(
  database: Queryable,
  moderatorId: string,
  caseId: string,
): Promise<CaseRow | undefined> {
  return database.queryOptional(sql`
    ${CASE_QUERY} WHERE cases.id = ${caseId} AND user_id <> ${moderatorId}`)
}

export function listCases(
  database: Queryable,
  moderatorId: string,
  status: FlagStatus,
  { cursor, rowCount }: PageRange,
): Promise<CaseRow[]> {
  return database.queryRows(sql`
    ${CASE_QUERY}
    WHERE status = ${status} AND user_id <> ${moderatorId}
      AND ${buildOlderThanCondition(sql`updated_at, cases.id`, cursor)}
    ORDER BY updated_at DESC, cases.id DESC LIMIT ${rowCount}`)
}

/** Creates the target's case, or reopens a dismissed one. An actioned case stays actioned. */
export function openCase(
  transaction: Transaction,
  { targetType, targetId, userId, description }: TargetRow,
  now: Date,
): Promise<{ id: string; status: FlagStatus }> {
  return transaction.queryOne(sql`
    INSERT INTO moderation_cases AS cases
      (target_type, target_id, user_id, flagged_description, updated_at)
    VALUES (${targetType}, ${targetId}, ${userId}, ${description}, ${now})
    ON CONFLICT (target_id, target_type, user_id) DO UPDATE SET
      updated_at = excluded.updated_at,
      status = CASE cases.status WHEN 'dismissed' THEN 'open' ELSE cases.status END,
      flagged_description = CASE cases.status
        WHEN 'dismissed' THEN excluded.flagged_description ELSE cases.flagged_description
      END
    RETURNING id, status`)
}

/** Flags that were dismissed earlier stay dismissed. */
export async function closeCase(
  transaction: Transaction,
  caseId: string,
  status: Exclude<FlagStatus, 'open'>,
  now: Date,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE moderation_cases SET status = ${status}, updated_at = ${now},
      decided_sequence = coalesce(
        decided_sequence,
        (SELECT last_sequence FROM conversations WHERE conversations.id = conversation_id)
      )
    WHERE id = ${caseId}`)
  await transaction.execute(sql`
    UPDATE flags SET status = ${status} WHERE case_id = ${caseId} AND status <> 'dismissed'`)
}
