import pTimeout from 'p-timeout'

const GATEWAY_TIMEOUT_MS = 10_000

/** Gateways are operator code, so a call that never settles must not hold a request or job slot. */
export function applyGatewayTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return pTimeout(call, { milliseconds: GATEWAY_TIMEOUT_MS })
}
