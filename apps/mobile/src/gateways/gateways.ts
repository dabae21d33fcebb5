import { createContext, use } from 'react'
import type { MapGateway } from './map'
import type { PushGateway } from './push'

/** Supplied by the entry point. The app works without either. */
export interface Gateways {
  readonly push?: PushGateway
  readonly map?: MapGateway
}

export const GatewayContext = createContext<Gateways>({})

export function useGateways(): Gateways {
  return use(GatewayContext)
}
