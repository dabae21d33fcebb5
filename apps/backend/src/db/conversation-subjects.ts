import type { PublicUser } from '@pulang/shared/contracts/account'
import type { SubjectReference } from '@pulang/shared/contracts/conversations'
import type { ListingStatus } from '@pulang/shared/rules/listing-lifecycle'
import type { ReportKind, ReportStatus } from '@pulang/shared/rules/reports'
import sql from 'sql-template-tag'
import type { Queryable } from './database'
import { PUBLIC_USER_JSON } from './users'

export interface SubjectRow extends SubjectReference {
  /** An open report has its kind. Null if the subject has been deleted. */
  subjectStatus: ListingStatus | Exclude<ReportStatus, 'open'> | ReportKind | null
  subjectName: string
  coverKey: string | null
  coverPlaceholder: string | null
}

/** Joins the listing or report that the query's `subject_type` and `subject_id` columns name. */
export const SUBJECT_JOIN = sql`
  LEFT JOIN LATERAL (
    SELECT owner_id, visible_status AS status, name, cover_key, cover_placeholder, adopted_at
    FROM listings WHERE subject_type = 'listing' AND listings.id = subject_id
    UNION ALL
    SELECT owner_id, CASE visible_status WHEN 'open' THEN kind ELSE visible_status END,
      pet_name, cover_key, cover_placeholder, NULL
    FROM reports WHERE subject_type = 'report' AND reports.id = subject_id
    LIMIT 1
  ) AS subject ON true`

/** A hidden subject loses its name too, since the name may be what was reported. */
export const SUBJECT_COLUMNS = sql`
  subject_type, subject_id, subject.status AS subject_status, cover_key, cover_placeholder,
  coalesce(CASE WHEN subject.status <> 'hidden' THEN subject.name END, '') AS subject_name`

export interface EnquiryRow extends SubjectRow {
  peer: PublicUser
  /** The enquirer's existing conversation about the subject. */
  conversationId: string | null
}

export function findEnquiry(
  database: Queryable,
  enquirerId: string,
  { subjectType, subjectId }: SubjectReference,
): Promise<EnquiryRow | undefined> {
  return database.queryOptional(
    sql`
      SELECT ${SUBJECT_COLUMNS}, ${PUBLIC_USER_JSON} AS peer, (
        SELECT id FROM conversations
        WHERE (subject_id, subject_type) = (target.subject_id, target.subject_type)
          AND enquirer_id = ${enquirerId}
      ) AS conversation_id
      FROM (VALUES (${subjectType}::text, ${subjectId}::uuid)) AS target (subject_type, subject_id)
      ${SUBJECT_JOIN}
      JOIN users ON users.id = subject.owner_id`,
    { prepared: true },
  )
}
