import type { Router } from 'express'
import { describe, expect } from 'vitest'
import { test, type Fixtures } from '../../test/route-table/fixtures'
import { ROUTE_TABLE } from '../../test/route-table/route-table'
import { CALLER_NAMES, prepareCall, type CallerName } from '../../test/route-table/row'
import { createTransport } from '../../test/route-table/transports'
import type { TestServer } from '../../test/test-server'
import type { Feature } from '../assembly/feature'

const ROW_NAMES = ROUTE_TABLE.map(({ name }) => name)

function listProductFeatures({ features, payment }: TestServer) {
  return features.filter(({ routers }) => !routers?.includes(payment.router))
}

function listRouterNames({ stack }: Router) {
  return stack.flatMap(({ route }) => {
    // A handler that is registered with `all` has no method.
    const methods = route?.stack.flatMap(({ method }) => method?.toUpperCase() ?? ['GET', 'POST'])
    return methods?.map((method) => `${method} ${route.path}`) ?? []
  })
}

function listRouteNames({ routes = [], routers = [], socketRoutes = [] }: Feature) {
  return [
    ...routes.map(({ endpoint }) => createTransport(endpoint).name),
    ...routers.flatMap(listRouterNames),
    ...socketRoutes.map(({ type }) => `SOCKET ${type}`),
  ]
}

test('every route, page and socket event has a row', ({ fixtures }) => {
  const routeNames = listProductFeatures(fixtures.server).flatMap(listRouteNames)

  expect(routeNames).toEqual(
    expect.arrayContaining(['GET /api/v1/me', 'POST /auth/sign-in', 'SOCKET ping']),
  )
  expect(routeNames.filter((name) => !ROW_NAMES.includes(name))).toEqual([])
})

// Express does not keep the path at which a directory is mounted, so these can only be counted.
test('every static directory has a row', ({ fixtures }) => {
  const features = listProductFeatures(fixtures.server)
  const routeNames = features.flatMap(listRouteNames)
  const layers = features.flatMap(({ routers = [] }) => routers).flatMap(({ stack }) => stack)

  expect(
    ROW_NAMES.filter((name) => name.endsWith('/:fileName') && !routeNames.includes(name)),
  ).toHaveLength(layers.filter(({ name }) => name === 'serveStatic').length)
})

test.for(ROUTE_TABLE.map((row) => [row.name, row.expectedStatuses.join(' '), row] as const))(
  '%s answers %s',
  async ([, , row], { fixtures }) => {
    const statuses: number[] = []
    for (const callerName of CALLER_NAMES) {
      const { caller, request } = await prepareCall(fixtures, row, callerName)
      statuses.push((await row.sendRequest(caller, request)).status)
    }

    expect(statuses).toEqual(row.expectedStatuses)
  },
)

describe("a user's exact point, microchip number and email address", () => {
  async function listRevealedValues(fixtures: Fixtures, callerName: CallerName) {
    const { report, owner } = fixtures
    let responseText = ''
    for (const row of ROUTE_TABLE.filter(({ name }) => name.startsWith('GET'))) {
      const { caller, request } = await prepareCall(fixtures, row, callerName)
      responseText += (await row.sendRequest(caller, request)).text
    }
    return [report.lat, report.lng, report.microchip, owner.email].filter((value) =>
      responseText.includes(String(value)),
    )
  }

  test('are returned to that user', async ({ fixtures }) => {
    expect(await listRevealedValues(fixtures, 'owner')).toHaveLength(4)
  })

  test.for(['visitor', 'stranger', 'admin'] as const)(
    'are in no read of the %s',
    async (callerName, { fixtures }) => {
      expect(await listRevealedValues(fixtures, callerName)).toEqual([])
    },
  )
})
