import { lazy } from 'react'
import type { MapGateway } from '@/gateways/map'

/** Stands in for Mapbox, with the boundary and the towns that the server bundles. */
export const localMapGateway: MapGateway = {
  Canvas: lazy(async () => ({ default: (await import('./LocalMap')).LocalMap })),
}
