import sql, { raw } from 'sql-template-tag'
import type { Queryable } from './database'

interface ExportSection {
  /** The `table.column` that holds the user's id. */
  reference: `${string}.${string}`
  /** Defaults to every column. List them where a row holds a secret or another user's data. */
  columns?: string
  join?: string
  condition?: string
}

const CONVERSATION_COLUMNS = `id, subject_type, subject_id, created_at, (
  SELECT json_agg(json_build_object('text', text, 'createdAt', created_at) ORDER BY sequence)
  FROM messages WHERE conversation_id = conversations.id AND sender_id <> account_id
) AS received_messages`

const ORDER_COLUMNS = `orders.*,
  (SELECT json_agg(order_items) FROM order_items WHERE order_id = orders.id) AS items,
  (SELECT json_agg(payments) FROM payments WHERE order_id = orders.id) AS payments`

export const EXPORT_SECTIONS: Record<string, ExportSection> = {
  account: { reference: 'users.id' },
  signInCodes: {
    reference: 'users.id',
    join: 'JOIN sign_in_challenges AS challenges USING (auth_id)',
    columns: 'challenges.created_at, guess_count, is_consumed',
  },
  pendingSignIns: { reference: 'authorization_codes.user_id', columns: 'created_at' },
  sessions: { reference: 'sessions.user_id', columns: 'id, created_at, expires_at' },
  devices: { reference: 'devices.user_id' },
  notifications: {
    reference: 'notifications.user_id',
    columns: 'category, title, body, path, is_read, created_at',
  },
  photos: {
    reference: 'photos.owner_id',
    join: 'LEFT JOIN photo_descriptors ON photo_id = id',
    columns: "photos.*, encode(descriptor, 'hex') AS appearance_descriptor",
  },
  listings: { reference: 'listings.owner_id' },
  listingCodes: { reference: 'listing_codes.owner_id' },
  adoptions: { reference: 'listings.adopter_id', columns: 'id AS listing_id, adopted_at' },
  favourites: { reference: 'favourites.user_id' },
  savedSearches: { reference: 'saved_searches.user_id' },
  searchDigests: { reference: 'search_digests.user_id' },
  enquiriesSent: { reference: 'conversations.enquirer_id', columns: CONVERSATION_COLUMNS },
  enquiriesReceived: { reference: 'conversations.owner_id', columns: CONVERSATION_COLUMNS },
  sentMessages: { reference: 'messages.sender_id' },
  savedReplies: { reference: 'saved_replies.user_id' },
  adopterCard: { reference: 'adopter_cards.user_id' },
  blockedUsers: { reference: 'blocks.blocker_id' },
  reports: { reference: 'reports.owner_id' },
  sightingsSent: { reference: 'sightings.user_id' },
  sightingsReceived: {
    reference: 'reports.owner_id',
    join: 'JOIN sightings ON report_id = reports.id',
    columns: 'report_id, seen_at, sightings.lat, sightings.lng, sightings.place_label, note',
  },
  alertSubscription: { reference: 'alert_subscriptions.user_id' },
  announcedMatches: { reference: 'announced_matches.source_user_id' },
  showcases: { reference: 'showcases.owner_id' },
  aiUsage: { reference: 'ai_usage.user_id' },
  cutenessResults: { reference: 'cuteness_results.owner_id' },
  orders: { reference: 'orders.user_id', columns: ORDER_COLUMNS },
  flags: {
    reference: 'flags.reporter_id',
    join: 'JOIN moderation_cases ON moderation_cases.id = case_id',
    columns: 'target_type, target_id, reason, note, flags.status, created_at',
  },
  moderationReceived: {
    reference: 'audit_entries.user_id',
    columns: 'action, reason, role, created_at',
    // The date of a flag that hid nothing could identify its reporter, above all in a conversation.
    condition: "action NOT IN ('uphold', 'dismiss')",
  },
  moderationPerformed: {
    reference: 'audit_entries.actor_id',
    columns: 'action, reason, role, created_at',
  },
}

/** The references to a user that the export leaves out, each with the reason. */
export const WITHHELD_REFERENCES = {
  'blocks.blocked_id': 'It would reveal who has blocked the account.',
  'moderation_cases.user_id': 'It could reveal who has reported the account.',
  'notifications.source_user_id': "These are other users' notifications of exported records.",
}

function listSectionRows(
  database: Queryable,
  userId: string,
  { reference, columns, join = '', condition = 'true' }: ExportSection,
): Promise<object[]> {
  const [table] = reference.split('.')
  return database.queryRows(sql`
    SELECT ${raw(columns ?? `${table}.*`)}
    FROM (VALUES (${userId}::uuid)) AS account (account_id), ${raw(`${table} ${join}`)}
    WHERE ${raw(reference)} = account_id AND ${raw(condition)}`)
}

export async function listPersonalData(
  database: Queryable,
  userId: string,
): Promise<Record<string, object[]>> {
  const rowsBySection: Record<string, object[]> = {}
  for (const [name, section] of Object.entries(EXPORT_SECTIONS)) {
    rowsBySection[name] = await listSectionRows(database, userId, section)
  }
  return rowsBySection
}

export function countOwnPhotos(database: Queryable, userId: string): Promise<{ count: number }> {
  return database.queryOne(sql`SELECT count(*) FROM photos WHERE owner_id = ${userId}`)
}

export function listOwnPhotos(
  database: Queryable,
  userId: string,
  range: { offset: number; rowCount: number },
): Promise<{ id: string; key: string }[]> {
  return database.queryRows(sql`
    SELECT id, key FROM photos WHERE owner_id = ${userId}
    ORDER BY created_at, id OFFSET ${range.offset} LIMIT ${range.rowCount}`)
}
