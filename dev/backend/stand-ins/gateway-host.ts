import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { deserialize, serialize } from 'node:v8'
import express, { type Response } from 'express'
import { createStandIns } from './stand-ins'

type GatewayMethods = Record<string, (...parameters: unknown[]) => unknown>

export interface GatewayHost extends Pick<ReturnType<typeof createStandIns>, 'outbox' | 'payment'> {
  url: string
  /** A gateway named here hangs or fails until it is removed. */
  faults: Map<string, 'hang' | 'fail'>
  /** Removes every fault, and fails the calls that are hanging. */
  clearFaults: () => void
  stop: () => void
}

/** Serves the stand-ins to servers that run `remote-gateways.js` in other processes. */
export async function startGatewayHost(): Promise<GatewayHost> {
  const app = express()
  const server = app.listen(0, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  const { outbox, payment, gateways } = createStandIns(url)
  const faults: GatewayHost['faults'] = new Map()
  const hangingResponses: Response[] = []

  function clearFaults(): void {
    faults.clear()
    for (const response of hangingResponses.splice(0)) response.sendStatus(502)
  }

  app.use(payment.router)
  app.post(
    '/gateways/:name/:method',
    express.raw({ type: () => true, limit: '10mb' }),
    async (request, response) => {
      const { name, method } = request.params
      if (faults.get(name) === 'hang') return void hangingResponses.push(response)
      if (faults.get(name) === 'fail') return void response.sendStatus(502)
      const gateway = (gateways as Record<string, GatewayMethods>)[name]
      response.send(serialize(await gateway?.[method]?.(...deserialize(request.body))))
    },
  )

  return {
    url,
    outbox,
    payment,
    faults,
    clearFaults,
    stop: () => server.close().closeAllConnections(),
  }
}
