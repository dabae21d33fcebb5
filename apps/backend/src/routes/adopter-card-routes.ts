import { adopterCardApi } from '@pulang/shared/contracts/adopter-card'
import type { AdopterCardService } from '../services/adopter-card-service'
import { defineRoute, type Route } from './route'

export function createAdopterCardRoutes(cards: AdopterCardService): Route[] {
  return [
    defineRoute(adopterCardApi.getAdopterCard, ({ actor }) => cards.getCard(actor)),
    defineRoute(adopterCardApi.saveAdopterCard, ({ actor, body }) => cards.saveCard(actor, body)),
    defineRoute(adopterCardApi.deleteAdopterCard, ({ actor }) => cards.deleteCard(actor)),
  ]
}
