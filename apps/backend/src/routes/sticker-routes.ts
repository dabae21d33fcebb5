import { stickersApi } from '@pulang/shared/contracts/stickers'
import type { StickerService } from '../services/sticker-service'
import { defineRoute, type Route } from './route'

export function createStickerRoutes(stickers: StickerService): Route[] {
  return [
    defineRoute(stickersApi.listStickerPacks, ({ query }) => stickers.listPacks(query.locale)),
    defineRoute(stickersApi.downloadWhatsAppPack, ({ params }) =>
      stickers.buildWhatsAppFile(params.id),
    ),
  ]
}
