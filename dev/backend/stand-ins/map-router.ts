import { resolveContentPath } from '@pulang/backend/paths'
import { Router } from 'express'

/** Serves the national boundary that the app's stand-in map paints. */
export function createMapRouter(): Router {
  return Router().get('/dev/map/malaysia.geojson', (_request, response) => {
    response.sendFile('malaysia.geojson', { root: resolveContentPath('geo'), maxAge: '1d' })
  })
}
