import { guidesApi } from '@pulang/shared/contracts/guides'
import { listGuidePictures } from '../lib/guides/bundled-guides'
import type { GuideService } from '../services/guide-service'
import { defineRoute, type Route } from './route'

export function createGuideRoutes(guides: GuideService): Route[] {
  return [
    defineRoute(guidesApi.listGuides, ({ query }) => guides.listGuides(query.locale)),
    defineRoute(guidesApi.listManagedGuides, () => guides.listManagedGuides()),
    defineRoute(guidesApi.listGuidePictures, listGuidePictures),
    defineRoute(guidesApi.getManagedGuide, ({ params }) => guides.getManagedGuide(params.id)),
    defineRoute(guidesApi.createGuide, ({ body }) => guides.createGuide(body)),
    defineRoute(guidesApi.updateGuide, ({ params, body }) => guides.updateGuide(params.id, body)),
    defineRoute(guidesApi.restoreGuide, ({ params }) => guides.restoreGuide(params.id)),
    defineRoute(guidesApi.deleteGuide, ({ params }) => guides.deleteGuide(params.id)),
  ]
}
