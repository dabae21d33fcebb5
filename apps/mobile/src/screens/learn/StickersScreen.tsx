import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StickerPackCard } from '@/components/stickers/StickerPackCard'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useStickerPacks } from '@/hooks/api/use-stickers'

export function StickersScreen(): JSX.Element {
  const { t } = useTranslation()
  const query = useStickerPacks()
  return (
    <ScrollScreen title={t('learn.stickers.title')}>
      <Text tone="secondary">{t('learn.stickers.intro')}</Text>
      <QueryView query={query}>
        {(packs) => packs.map((pack) => <StickerPackCard key={pack.id} pack={pack} />)}
      </QueryView>
    </ScrollScreen>
  )
}
