import sql, { type Sql } from 'sql-template-tag'
import type { Queryable } from './database'

/** `source` is what follows FROM, for example `flags WHERE status = 'open'`. */
export async function countRows(database: Queryable, source: Sql): Promise<number> {
  const { count } = await database.queryOne<{ count: number }>(sql`SELECT count(*) FROM ${source}`)
  return count
}
