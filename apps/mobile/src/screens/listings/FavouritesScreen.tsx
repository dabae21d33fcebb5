import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PetGrid } from '@/components/listings/PetGrid'
import { Screen } from '@/components/ui/Screen'
import { useFavourites } from '@/hooks/api/use-favourites'
import { useOpenBrowse } from '@/hooks/use-open-browse'

export function FavouritesScreen(): JSX.Element {
  const { t } = useTranslation()
  const favourites = useFavourites()
  const openBrowse = useOpenBrowse()
  return (
    <Screen width="wide" title={t('listings.favourites.title')}>
      <PetGrid
        query={favourites}
        empty={{
          illustration: 'favourites',
          title: t('listings.favourites.emptyTitle'),
          message: t('listings.favourites.emptyBody'),
          action: { label: t('listings.browse.all'), onPress: openBrowse },
        }}
      />
    </Screen>
  )
}
