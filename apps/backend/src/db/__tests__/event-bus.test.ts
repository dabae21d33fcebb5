import { once } from 'node:events'
import sql from 'sql-template-tag'
import { expect, onTestFinished } from 'vitest'
import { test } from '../../../test/api-test'
import { createLogger } from '../../lib/logger'
import { EventBus } from '../event-bus'

async function connectBus(databaseUrl: string) {
  const url = new URL(databaseUrl)
  url.searchParams.set('application_name', 'second_bus')
  const bus = new EventBus(url.href, createLogger('silent'))
  await bus.connect()
  onTestFinished(() => bus.close())
  return bus
}

test('an event larger than a NOTIFY payload reaches another process', async ({ server }) => {
  const received = once(await connectBus(server.settings.DATABASE_URL), 'userEvent')
  const event = { type: 'error', code: 'INTERNAL', message: '猫🐈'.repeat(5000) } as const
  server.core.context.eventBus.publish('userEvent', 'user', event)
  expect(await received).toEqual(['user', event])
})

test('the bus listens again after its connection is dropped', async ({ server }) => {
  const bus = await connectBus(server.settings.DATABASE_URL)
  const reconnected = once(bus, 'reconnected')
  await server.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'second_bus'`)
  await reconnected

  const received = once(bus, 'sessionsChanged')
  server.core.context.eventBus.publish('sessionsChanged', 'user')
  expect(await received).toEqual(['user'])
})
