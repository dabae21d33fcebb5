import type { ListingCard } from '@pulang/shared/contracts/listings'
import Heart from 'lucide-react-native/icons/heart'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { setFavourite, useIsFavourite } from '@/hooks/api/use-favourites'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { playHaptic } from '@/lib/haptics'
import { IconButton } from '../ui/IconButton'

interface FavouriteButtonProps {
  readonly listing: ListingCard
  readonly contained?: boolean
}

export function FavouriteButton({ listing, contained }: FavouriteButtonProps): JSX.Element {
  const { t } = useTranslation()
  const isFavourite = useIsFavourite(listing.id)
  const requireSignIn = useRequireSignIn()
  const name = listing.name || t('listings.unnamed')

  function toggleFavourite(): void {
    playHaptic('medium')
    requireSignIn(() => void setFavourite(listing, !isFavourite))
  }

  return (
    <IconButton
      icon={Heart}
      label={t(`listings.favourites.${isFavourite ? 'remove' : 'add'}`, { name })}
      tone={isFavourite ? 'action' : 'neutral'}
      filled={isFavourite}
      contained={contained}
      onPress={toggleFavourite}
    />
  )
}
