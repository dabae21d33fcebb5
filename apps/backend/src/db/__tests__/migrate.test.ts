import { executeStatement } from '@pulang/dev-backend/postgres'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { runner } from 'node-pg-migrate'
import sql from 'sql-template-tag'
import { test as baseTest, expect } from 'vitest'
import { KUALA_LUMPUR } from '../../../test/builders/points'
import { createTestDatabase } from '../../../test/databases'
import { startTestServer } from '../../../test/test-server'
import { MIGRATIONS_DIRECTORY } from '../../paths'

const RELEASE_0_1_MIGRATION_COUNT = 13

const RELEASE_0_1_ROWS = `
  INSERT INTO places (
    id, source_ref, type, name, address, city, state, lat, lng, sort_point, services, search_words,
    open_minutes)
  SELECT gen_random_uuid(), source_ref, 'vet', source_ref, '', '', 'Johor', 1.5, 103.7, point(0, 0),
    '{}', '{}', '{}'
  FROM unnest(ARRAY['101.0', '1.02E+02', '103', '103.0', '1.10', 'osm:node/7']) AS source_ref;
  INSERT INTO users (auth_channel, auth_id, display_name, locale, created_at)
  VALUES ('mail', 'aina@example.com', 'Aina', 'en', now());
  INSERT INTO listings (
    id, owner_id, status, version, name, species, gender, group_size, fee_sen, state, city, area_lat,
    area_lng, sort_point, created_at, updated_at, published_at, colours, photo_ids, summary_points,
    description, search_vector)
  SELECT gen_random_uuid(), users.id, status, 1, name, 'cat', 'male', 1, 0, pets.state, '', lat, lng,
    point(lng, lat), now(), now(), published_at, '{}', '{}', '{}', '', to_tsvector('pet_search', words)
  FROM users, (VALUES
    ('available', 'Oyen', 'Pulau Pinang', 5.409, 100.341, now(), 'oyen pulau pinang cat'),
    ('draft', '', NULL, NULL, NULL, NULL, '')
  ) AS pets (status, name, state, lat, lng, published_at, words)`

const test = baseTest.extend({
  upgradedServer: [
    async ({}, use) => {
      const { url, drop } = await createTestDatabase()
      await runner({
        databaseUrl: url,
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        count: RELEASE_0_1_MIGRATION_COUNT,
        migrationsTable: 'migrations',
        log: () => {},
      })
      await executeStatement(url, RELEASE_0_1_ROWS)
      const server = await startTestServer({ environment: { DATABASE_URL: url } })
      await use(server)
      await server.stop()
      await drop()
    },
    { scope: 'file' },
  ],
})

test.for([{}, { sort: 'nearest', ...KUALA_LUMPUR }, { q: 'oye' }, { q: 'Penang' }, { q: '槟城' }])(
  'browsing with %j finds a listing that 0.1.0 stored',
  async (query, { upgradedServer }) => {
    const page = await upgradedServer.visitor.call(listingsApi.browseListings, { query })
    expect(page.data).toMatchObject([{ name: 'Oyen' }])
  },
)

test("the place references that 0.1.0 stored match the importer's", async ({ upgradedServer }) => {
  const places = await upgradedServer.database.queryRows(sql`SELECT name, source_ref FROM places`)
  // Each place is named after its original reference.
  expect(Object.fromEntries(places.map(({ name, sourceRef }) => [name, sourceRef]))).toEqual({
    '101.0': '101',
    '1.02E+02': '102',
    '103': '103',
    '103.0': '103.0',
    '1.10': '1.10',
    'osm:node/7': 'osm:node/7',
  })
})
