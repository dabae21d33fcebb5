import type { DownloadedFile } from '@pulang/shared/contracts/endpoint'
import type { StickerPack } from '@pulang/shared/contracts/stickers'
import type { Locale } from '@pulang/shared/rules/locale'
import { requireFound } from '../lib/api-error'
import {
  buildWhatsAppArchive,
  readPackManifests,
  STICKERS_PATH,
} from '../lib/stickers/sticker-packs'
import type { Context } from './context'

const LINK_SETTING_NAMES = ['TELEGRAM_STICKER_LINKS', 'SIGNAL_STICKER_LINKS'] as const

export class StickerService {
  private readonly packs = readPackManifests()

  constructor(private readonly context: Context) {
    const packIds = this.packs.map(({ id }) => id)
    for (const name of LINK_SETTING_NAMES) {
      const unknownId = Object.keys(context.settings[name]).find((id) => !packIds.includes(id))
      if (unknownId) {
        throw new Error(`${name} names the pack "${unknownId}"; expected ${packIds.join(' or ')}`)
      }
    }
  }

  listPacks(locale: Locale): StickerPack[] {
    const { settings } = this.context
    return this.packs.map(({ id, title, stickers }) => ({
      id,
      title: title[locale],
      stickers: stickers.map(({ file, ...sticker }) => ({
        ...sticker,
        fileName: file,
        path: `${STICKERS_PATH}/${id}/${file}`,
      })),
      telegramUrl: settings.TELEGRAM_STICKER_LINKS[id] ?? null,
      signalUrl: settings.SIGNAL_STICKER_LINKS[id] ?? null,
    }))
  }

  async buildWhatsAppFile(packId: string): Promise<DownloadedFile> {
    const pack = requireFound(this.packs.find(({ id }) => id === packId))
    return { fileName: `pulang-${pack.id}.wastickers`, content: await buildWhatsAppArchive(pack) }
  }
}
