import { runMigrations } from 'graphile-worker'
import { runner } from 'node-pg-migrate'
import type { Logger } from 'pino'
import { MIGRATIONS_DIRECTORY } from '../paths'
import { createPool } from './database'
import { createWorkerLogger } from './job-queue'

/** Applies the job queue's migrations and ours. An advisory lock serialises concurrent starts. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool({ connectionString: databaseUrl, max: 2 }, logger)
  const client = await pool.connect()
  try {
    await client.query("SELECT pg_advisory_lock(hashtextextended('migrations', 0))")
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) })
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      log: (message) => logger.debug(message),
    })
    for (const { name } of applied) logger.info({ migration: name }, 'migration applied')
  } finally {
    client.release()
    await pool.end()
  }
}
