import { z } from 'zod'
import { defineEndpoint } from './endpoint'
import { localeSchema } from './fields'

const stickerSchema = z.object({
  path: z.string().describe("A 512×512 WebP, relative to the server's origin"),
  fileName: z.string(),
  caption: z.string(),
  emoji: z.array(z.string()),
})
export type Sticker = z.output<typeof stickerSchema>

const stickerPackSchema = z.object({
  id: z.string(),
  title: z.string(),
  stickers: z.array(stickerSchema),
  telegramUrl: z.url().nullable(),
  signalUrl: z.url().nullable(),
})
export type StickerPack = z.output<typeof stickerPackSchema>

export const stickersApi = {
  listStickerPacks: defineEndpoint({
    method: 'get',
    path: '/sticker-packs',
    summary: 'List the sticker packs',
    access: 'public',
    query: z.object({ locale: localeSchema.default('en') }),
    data: z.array(stickerPackSchema),
  }),
  downloadWhatsAppPack: defineEndpoint({
    method: 'get',
    path: '/sticker-packs/:id/pack.wastickers',
    summary: 'Download a pack as the archive that WhatsApp sticker importers read',
    access: 'public',
    params: stickerPackSchema.pick({ id: true }),
    download: 'application/octet-stream',
  }),
}
