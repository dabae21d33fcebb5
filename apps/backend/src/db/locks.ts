import sql from 'sql-template-tag'
import type { Transaction } from './database'

/** Serialises transactions that share `lockName`, such as those that count rows before inserting. */
export async function acquireLock(transaction: Transaction, lockName: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`)
}
