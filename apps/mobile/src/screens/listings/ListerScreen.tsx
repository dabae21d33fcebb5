import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ListerCard } from '@/components/listings/ListerCard'
import { PetGrid, PetGridSkeleton } from '@/components/listings/PetGrid'
import { AccountStandingButton } from '@/components/trust/AccountStandingButton'
import { getVisibleData, QueryFallback } from '@/components/ui/QueryView'
import { Screen, ScrollScreen } from '@/components/ui/Screen'
import { ShareButton } from '@/components/ui/ShareButton'
import { Skeleton } from '@/components/ui/Skeleton'
import { useLister, useListerListings } from '@/hooks/api/use-listers'
import { useOpenBrowse } from '@/hooks/use-open-browse'
import type { ScreenProps } from '@/lib/navigation'
import { radii } from '@/theme/tokens'

export function ListerScreen({ route }: ScreenProps<'Lister'>): JSX.Element {
  const { t } = useTranslation()
  const openBrowse = useOpenBrowse()
  const query = useLister(route.params.id)
  const listings = useListerListings(route.params.id)
  const lister = getVisibleData(query)

  if (!lister) {
    return (
      <ScrollScreen width="wide" title={t('listings.lister.title')}>
        <QueryFallback
          query={query}
          skeleton={
            <PetGridSkeleton
              rowCount={2}
              header={<Skeleton height={140} borderRadius={radii.card} />}
            />
          }
        />
      </ScrollScreen>
    )
  }

  const shareMessage = t('listings.lister.shareMessage', { name: lister.displayName })
  return (
    <Screen
      width="wide"
      title={t('listings.lister.title')}
      actions={
        <>
          <AccountStandingButton userId={lister.id} />
          <ShareButton message={shareMessage} url={lister.shareUrl} />
        </>
      }
    >
      <PetGrid
        query={listings}
        header={<ListerCard lister={lister} />}
        empty={{
          illustration: 'pets',
          title: t('listings.lister.emptyTitle'),
          message: t('listings.lister.emptyBody'),
          action: { label: t('listings.browse.all'), onPress: openBrowse },
        }}
      />
    </Screen>
  )
}
