import type { StickerPack } from '@pulang/shared/contracts/stickers'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StickerPackCard } from '@/components/stickers/StickerPackCard'
import { DetailLayout } from '@/components/ui/DetailLayout'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { useStickerPacks } from '@/hooks/api/use-stickers'
import { radii } from '@/theme/tokens'

function PacksSkeleton(): JSX.Element {
  const card = <Skeleton aspectRatio={3 / 4} borderRadius={radii.card} />
  return (
    <SkeletonGroup>
      <DetailLayout leading={card}>{card}</DetailLayout>
    </SkeletonGroup>
  )
}

function renderPacks(packs: StickerPack[]): JSX.Element {
  const [firstCard, ...otherCards] = packs.map((pack) => (
    <StickerPackCard key={pack.id} pack={pack} />
  ))
  return <DetailLayout leading={firstCard}>{otherCards}</DetailLayout>
}

export function StickersScreen(): JSX.Element {
  const { t } = useTranslation()
  const query = useStickerPacks()
  return (
    <ScrollScreen width="wide" title={t('learn.stickers.title')}>
      <Text tone="secondary">{t('learn.stickers.intro')}</Text>
      <QueryView query={query} skeleton={<PacksSkeleton />}>
        {renderPacks}
      </QueryView>
    </ScrollScreen>
  )
}
