import { stickersApi } from '@pulang/shared/contracts/stickers'
import { useLocale } from '@/store/preferences-store'
import { useApiQuery, type ApiQuery } from './use-api'

export function useStickerPacks(): ApiQuery<typeof stickersApi.listStickerPacks> {
  return useApiQuery(stickersApi.listStickerPacks, { query: { locale: useLocale() } })
}
