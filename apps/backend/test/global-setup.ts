import { buildWorkers } from '../bundler'
import { migrateDatabase } from '../src/db/migrate'
import { createLogger } from '../src/lib/logger'
import { createTestDatabase } from './databases'

/** Migrates one template database, which each test server copies. Returns the teardown. */
export default async function setUpTestRun() {
  await buildWorkers()
  const template = await createTestDatabase()
  await migrateDatabase(template.url, createLogger('error'))
  process.env.TEST_TEMPLATE_DATABASE = template.name
  return template.drop
}
