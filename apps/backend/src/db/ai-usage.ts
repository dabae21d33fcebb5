import sql from 'sql-template-tag'
import type { Queryable } from './database'

interface UsageKey {
  userId: string
  date: string
}

/** Returns false at `limit`. The check and the increment are one statement, so they are atomic. */
export async function incrementAiUsage(
  database: Queryable,
  { userId, date }: UsageKey,
  limit: number,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO ai_usage (user_id, date, count) VALUES (${userId}, ${date}, 1)
    ON CONFLICT (user_id, date) DO UPDATE SET count = ai_usage.count + 1
    WHERE ai_usage.count < ${limit}`)
  return rowCount > 0
}

export async function decrementAiUsage(
  database: Queryable,
  { userId, date }: UsageKey,
): Promise<void> {
  await database.execute(sql`
    UPDATE ai_usage SET count = count - 1 WHERE user_id = ${userId} AND date = ${date}`)
}

export async function findAiUsageCount(
  database: Queryable,
  { userId, date }: UsageKey,
): Promise<number> {
  const row = await database.queryOptional<{ count: number }>(sql`
    SELECT count FROM ai_usage WHERE user_id = ${userId} AND date = ${date}`)
  return row?.count ?? 0
}
