import { showcasesApi } from '@pulang/shared/contracts/showcases'
import type { ShowcaseOfferService } from '../services/showcase-offer-service'
import type { ShowcaseService } from '../services/showcase-service'
import { defineRoute, type Route } from './route'

export function createShowcaseRoutes(
  showcases: ShowcaseService,
  offers: ShowcaseOfferService,
): Route[] {
  return [
    defineRoute(showcasesApi.listOwnShowcases, ({ actor }) => showcases.listOwnShowcases(actor)),
    defineRoute(showcasesApi.getShowcase, ({ actor, params }) =>
      showcases.getShowcase(actor, params.id),
    ),
    defineRoute(showcasesApi.createShowcase, ({ actor, body }) =>
      showcases.createShowcase(actor, body),
    ),
    defineRoute(showcasesApi.updateShowcase, ({ actor, params, body }) =>
      showcases.updateShowcase(actor, params.id, body),
    ),
    defineRoute(showcasesApi.deleteShowcase, ({ actor, params }) =>
      showcases.deleteShowcase(actor, params.id),
    ),
    defineRoute(showcasesApi.getShowcaseOffer, ({ actor, params }) =>
      offers.getOffer(actor, params.id),
    ),
    defineRoute(showcasesApi.acceptShowcaseOffer, ({ actor, params }) =>
      offers.acceptOffer(actor, params.id),
    ),
  ]
}
