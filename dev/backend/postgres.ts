import { userInfo } from 'node:os'
import pg from 'pg'
import { environment } from './environment'

export const DEV_DATABASE_URL =
  environment.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/pulang_dev`

const UNKNOWN_DATABASE = '3D000'
const SETTING_HINT =
  'Set DATABASE_URL in the environment or in .env, as postgres://USER:PASSWORD@localhost:5432/pulang_dev'

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl)
  url.pathname = `/${databaseName}`
  return url.href
}

function describeFailure(error: pg.DatabaseError, { host, port, user }: pg.Client): string {
  if (error.code === '28000') return `PostgreSQL does not accept role "${user}" (${error.message}).`
  if (error.code === '42501') return `PostgreSQL role "${user}" lacks the CREATEDB right.`
  if (error.code === '28P01' || error.message.includes('password')) {
    return `The password of PostgreSQL role "${user}" is missing or wrong, or the role does not exist.`
  }
  if (error instanceof pg.DatabaseError) return `PostgreSQL reported: ${error.message}.`
  return `PostgreSQL is unreachable at ${host}:${port}; is it running?`
}

/** Runs one statement on its own connection. A failure is described in one line. */
export async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 })
  try {
    await client.connect()
    await client.query(statement)
  } catch (error) {
    const description = describeFailure(error as pg.DatabaseError, client)
    throw new Error(`${description} ${SETTING_HINT}`, { cause: error })
  } finally {
    await client.end()
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1')
  } catch (error) {
    if ((error as { cause: pg.DatabaseError }).cause.code !== UNKNOWN_DATABASE) throw error
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1))
    const statement = `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement)
  }
}
