import { listersApi } from '@pulang/shared/contracts/listers'
import type { ListerService } from '../services/lister-service'
import { defineRoute, type Route } from './route'

export function createListerRoutes(listers: ListerService): Route[] {
  return [
    defineRoute(listersApi.getLister, ({ params }) => listers.getLister(params.id)),
    defineRoute(listersApi.listListerListings, ({ params, query }) =>
      listers.listListings(params.id, query),
    ),
  ]
}
