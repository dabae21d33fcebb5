import sql from 'sql-template-tag'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'

test.for([
  ['2027-01-08 21:35:12+08', '2027-01-08T13:35:12.000Z'],
  ['2027-01-08 13:35:12.5+00', '2027-01-08T13:35:12.500Z'],
  ['2027-01-08 13:35:12.123456+00', '2027-01-08T13:35:12.123Z'],
])('the timestamp %s is read as %s', async ([text, expectedTimestamp], { server }) => {
  const row = await server.database.queryOne(sql`SELECT ${text}::timestamptz AS created_at`)
  expect(row).toEqual({ createdAt: expectedTimestamp })
})
