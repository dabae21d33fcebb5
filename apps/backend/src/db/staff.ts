import type { StaffMember } from '@pulang/shared/contracts/staff'
import sql from 'sql-template-tag'
import type { Queryable } from './database'

const STAFF_COLUMNS = sql`id, display_name, auth_id, role`

export function listStaff(database: Queryable): Promise<StaffMember[]> {
  return database.queryRows(sql`
    SELECT ${STAFF_COLUMNS} FROM users WHERE role <> 'member' ORDER BY role, display_name, id`)
}

export function findAccountByAddress(
  database: Queryable,
  address: string,
): Promise<StaffMember | undefined> {
  return database.queryOptional(sql`SELECT ${STAFF_COLUMNS} FROM users WHERE auth_id = ${address}`)
}

export async function listActiveAdminIds(database: Queryable): Promise<string[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM users WHERE role = 'admin' AND is_active`)
  return rows.map(({ id }) => id)
}
