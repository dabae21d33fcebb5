import type { Conversation, ConversationGroup } from '@pulang/shared/contracts/conversations'
import sql, { type Sql } from 'sql-template-tag'
import type { PageRange } from '../lib/pagination'
import { SUBJECT_COLUMNS, SUBJECT_JOIN, type SubjectRow } from './conversation-subjects'
import type { Queryable } from './database'
import { buildOlderThanCondition, joinConditions } from './fragments'
import { PUBLIC_USER_JSON } from './users'

export type ConversationRow = SubjectRow & Omit<Conversation, 'subject' | 'participantIds'>
export type ConversationGroupRow = SubjectRow & Omit<ConversationGroup, 'subject' | 'id'>

interface InboxFilters {
  userId: string
  subjectId?: string
  needsReply?: boolean
}

// The largest page, and the row that signals another.
const MAX_ROW_COUNT = sql`101`

// An adoption answers the enquiries that came before it.
function buildNeedsReply(adoptedAt: Sql): Sql {
  return sql`(
    is_last_from_peer AND is_reply_expected AND coalesce(last_message_at > ${adoptedAt}, true))`
}

const NEEDS_REPLY = buildNeedsReply(sql`subject.adopted_at`)

// A subquery rather than a join, so that only unanswered conversations read their listing.
const ADOPTED_AT = sql`(
  SELECT adopted_at FROM listings WHERE subject_type = 'listing' AND id = subject_id)`
const NEEDS_REPLY_COUNT = sql`count(*) FILTER (WHERE ${buildNeedsReply(ADOPTED_AT)})`

const CONVERSATION_QUERY = sql`
  SELECT entries.id, ${SUBJECT_COLUMNS}, ${PUBLIC_USER_JSON} AS peer,
    user_id = entries.owner_id AS is_owner, last_message_at, last_text, is_last_from_peer,
    unread_count, ${NEEDS_REPLY} AS needs_reply
  FROM inbox_entries AS entries
  JOIN users ON users.id = peer_id
  ${SUBJECT_JOIN}`

function buildInboxCondition(userId: string): Sql {
  return sql`user_id = ${userId}
    AND peer_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${userId})`
}

/** Returns undefined unless `userId` takes part in the conversation. */
export function findConversation(
  database: Queryable,
  userId: string,
  conversationId: string,
): Promise<ConversationRow | undefined> {
  return database.queryOptional(
    sql`${CONVERSATION_QUERY} WHERE entries.id = ${conversationId} AND user_id = ${userId}`,
    { prepared: true },
  )
}

export function listConversations(
  database: Queryable,
  filters: InboxFilters,
  { cursor, rowCount }: PageRange,
): Promise<ConversationRow[]> {
  const conditions = joinConditions([
    buildInboxCondition(filters.userId),
    filters.subjectId && sql`subject_id = ${filters.subjectId}`,
    filters.needsReply && NEEDS_REPLY,
    buildOlderThanCondition(sql`last_message_at, entries.id`, cursor),
  ])
  // A cached plan assumes that a LIMIT parameter asks for a tenth of all rows; a constant does not.
  return database.queryRows(
    sql`
      SELECT * FROM (
        ${CONVERSATION_QUERY} WHERE ${conditions}
        ORDER BY last_message_at DESC, entries.id DESC LIMIT ${MAX_ROW_COUNT}
      ) AS page ORDER BY last_message_at DESC, id DESC LIMIT ${rowCount}`,
    { prepared: true },
  )
}

export function listConversationGroups(
  database: Queryable,
  filters: Omit<InboxFilters, 'subjectId'>,
  { cursor, rowCount }: PageRange,
): Promise<ConversationGroupRow[]> {
  const groupConditions = joinConditions([
    filters.needsReply && sql`needs_reply_count > 0`,
    buildOlderThanCondition(sql`last_message_at, subject_id`, cursor),
  ])
  return database.queryRows(sql`
    WITH groups AS MATERIALIZED (
      SELECT subject_type, subject_id, count(*) AS conversation_count,
        ${NEEDS_REPLY_COUNT} AS needs_reply_count,
        sum(unread_count) AS unread_count, max(last_message_at) AS last_message_at
      FROM inbox_entries
      WHERE ${buildInboxCondition(filters.userId)}
      GROUP BY subject_type, subject_id
    )
    SELECT ${SUBJECT_COLUMNS}, conversation_count, needs_reply_count, unread_count, last_message_at
    FROM (
      SELECT * FROM groups WHERE ${groupConditions}
      ORDER BY last_message_at DESC, subject_id DESC LIMIT ${rowCount}
    ) AS page
    ${SUBJECT_JOIN}
    ORDER BY last_message_at DESC, subject_id DESC`)
}

export function countUnreadMessages(
  database: Queryable,
  userIds: string[],
): Promise<{ userId: string; count: number }[]> {
  return database.queryRows(
    sql`
      SELECT reader_id AS user_id, (
        SELECT coalesce(sum(unread_count), 0) FROM inbox_entries
        WHERE user_id = reader_id AND unread_count > 0
      ) AS count
      FROM unnest(${userIds}::uuid[]) AS reader_id`,
    { prepared: true },
  )
}
