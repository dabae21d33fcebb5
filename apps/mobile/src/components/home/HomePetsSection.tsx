import { useNavigation } from '@react-navigation/native'
import PawPrint from 'lucide-react-native/icons/paw-print'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useBrowseListings } from '@/hooks/api/use-listings'
import { useOpenBrowse } from '@/hooks/use-open-browse'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { PetCard } from '../listings/PetCard'
import { Notice } from '../ui/Notice'
import { CarouselSection } from './CarouselSection'

export function HomePetsSection(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openBrowse = useOpenBrowse()
  const requireSignIn = useRequireSignIn()
  // Browse starts with the same query, so it opens with its first page already loaded.
  const query = useBrowseListings({ sort: 'newest' })
  const listPetAction = {
    label: t('listings.listPet'),
    onPress: (): void => requireSignIn(() => navigation.navigate('PetEditor')),
  }

  return (
    <CarouselSection
      title={t('listings.home.newest')}
      action={{ label: t('listings.browse.all'), onPress: openBrowse }}
      query={query}
      minCardWidth={164}
      renderItem={(listing) => <PetCard listing={listing} layout="grid" />}
      empty={<Notice icon={PawPrint} message={t('listings.home.empty')} action={listPetAction} />}
    />
  )
}
