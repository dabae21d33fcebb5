import type { AccountChanges, User } from '@pulang/shared/contracts/account'
import type { ContactAddress } from '@pulang/shared/rules/contact'
import type { Locale } from '@pulang/shared/rules/locale'
import type { FlagReason } from '@pulang/shared/rules/moderation'
import type { Role } from '@pulang/shared/rules/roles'
import sql, { type Sql } from 'sql-template-tag'
import type { Queryable } from './database'

const USER_COLUMNS = sql`
  id, auth_id, display_name, role, lister_type, is_verified, state, locale, push_opt_in,
  muted_categories, auth_channel = 'sms' AS phone_verified, created_at, deletion_requested_at`

/** A `PublicUser` built from a joined `users` row. */
export const PUBLIC_USER_JSON = sql`json_build_object(
  'id', users.id, 'displayName', users.display_name,
  'listerType', users.lister_type, 'isVerified', users.is_verified)`

/** A subquery that gives the `PublicUser` for a `uuid` expression. */
export function buildPublicUserJson(userId: Sql): Sql {
  return sql`(SELECT ${PUBLIC_USER_JSON} FROM users WHERE users.id = ${userId})`
}

export function findUser(database: Queryable, userId: string): Promise<User | undefined> {
  return database.queryOptional(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`, {
    prepared: true,
  })
}

interface NewUser extends ContactAddress {
  displayName: string
  locale: Locale
  createdAt: Date
}

interface SignInRow {
  id: string
  isSuspended: boolean
  suspensionReason: FlagReason | null
}

export async function findOrInsertUser(
  database: Queryable,
  user: NewUser,
): Promise<SignInRow & { isNew: boolean }> {
  const insertedCount = await database.execute(sql`
    INSERT INTO users (auth_channel, auth_id, display_name, locale, created_at)
    VALUES (${user.channel}, ${user.address}, ${user.displayName}, ${user.locale}, ${user.createdAt})
    ON CONFLICT (auth_id) DO NOTHING`)
  const row = await database.queryOne<SignInRow>(sql`
    SELECT id, suspended_at IS NOT NULL AS is_suspended, suspension_reason
    FROM users WHERE auth_id = ${user.address}`)
  return { ...row, isNew: insertedCount > 0 }
}

/** Verification covers a name and a lister type, so changing either clears it. */
export function updateUser(
  database: Queryable,
  userId: string,
  changes: AccountChanges,
): Promise<User> {
  const displayName = sql`coalesce(${changes.displayName}, display_name)`
  const listerType = sql`coalesce(${changes.listerType}, lister_type)`
  return database.queryOne(sql`
    UPDATE users SET
      display_name = ${displayName},
      lister_type = ${listerType},
      is_verified = is_verified AND display_name = ${displayName} AND lister_type = ${listerType},
      state = ${changes.state === undefined ? sql`state` : changes.state},
      locale = coalesce(${changes.locale}, locale),
      push_opt_in = coalesce(${changes.pushOptIn}, push_opt_in),
      muted_categories = coalesce(${changes.mutedCategories}, muted_categories)
    WHERE id = ${userId}
    RETURNING ${USER_COLUMNS}`)
}

/** Returns false if the user already has `role`. */
export async function updateUserRole(
  database: Queryable,
  userId: string,
  role: Role,
): Promise<boolean> {
  const updatedCount = await database.execute(sql`
    UPDATE users SET role = ${role} WHERE id = ${userId} AND role <> ${role}`)
  return updatedCount > 0
}

/** Keeps the time at which the account first accepted `termsVersion`. */
export async function recordTermsAcceptance(
  database: Queryable,
  userId: string,
  termsVersion: string,
  now: Date,
): Promise<void> {
  await database.execute(sql`
    UPDATE users SET terms_version = ${termsVersion}, terms_accepted_at = ${now}
    WHERE id = ${userId} AND terms_version IS DISTINCT FROM ${termsVersion}`)
}
