import express, { Router } from 'express'
import { resolveContentPath } from '../paths'
import { createAppLinksRouter } from '../routes/app-links-router'
import { createCapabilityRoutes } from '../routes/capability-routes'
import { createGeoRoutes } from '../routes/geo-routes'
import { createMediaRouter } from '../routes/media-router'
import { createPhotoRoutes } from '../routes/photo-routes'
import type { Core, Feature } from './feature'

export function assemblePlatform({ context, photos }: Core): Feature {
  return {
    routes: [
      ...createCapabilityRoutes(context),
      ...createGeoRoutes(),
      ...createPhotoRoutes(photos),
    ],
    routers: [
      createMediaRouter(photos),
      createAppLinksRouter(context.settings),
      Router().use(
        '/brand',
        express.static(resolveContentPath('brand'), { maxAge: '1h', fallthrough: false }),
      ),
    ],
  }
}
