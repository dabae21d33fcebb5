import { randomBytes } from 'node:crypto'
import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  executeStatement,
  replaceDatabaseName,
} from '@pulang/dev-backend/postgres'

const MAINTENANCE_URL = replaceDatabaseName(DEV_DATABASE_URL, 'postgres')

/** Creates a database on the development server: a copy of `templateName`, or else an empty one. */
export async function createTestDatabase(templateName?: string) {
  const name = `pulang_test_${randomBytes(6).toString('hex')}`
  const url = replaceDatabaseName(DEV_DATABASE_URL, name)
  if (templateName) {
    await executeStatement(MAINTENANCE_URL, `CREATE DATABASE ${name} TEMPLATE ${templateName}`)
  } else {
    await createDatabaseIfMissing(url)
  }
  const drop = () => executeStatement(MAINTENANCE_URL, `DROP DATABASE ${name} WITH (FORCE)`)
  return { name, url, drop }
}
