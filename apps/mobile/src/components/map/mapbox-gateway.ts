import { lazy } from 'react'
import type { MapGateway } from '@/gateways/map'

/** Mapbox's code loads when the first map is shown, so it costs nothing at start-up. */
export function createMapboxGateway(accessToken: string): MapGateway {
  return {
    Canvas: lazy(async () => {
      const { MapboxCanvas, setMapboxToken } = await import('./MapboxCanvas')
      await setMapboxToken(accessToken)
      return { default: MapboxCanvas }
    }),
  }
}
