import { useNavigation } from '@react-navigation/native'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Globe from 'lucide-react-native/icons/globe'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useOwnListingCounts } from '@/hooks/api/use-own-listings'
import { useCurrentUser } from '@/store/session-store'
import { MenuButton } from '../ui/MenuButton'

export function MyPetsMenu(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useCurrentUser()
  const { data: counts = {} } = useOwnListingCounts()
  const hasPublicListing = Boolean(counts.available ?? counts.reserved ?? counts.adopted)
  const actions = [
    {
      icon: FileSpreadsheet,
      label: t('myPets.import'),
      onPress: () => navigation.navigate('ImportListings'),
    },
    user !== null &&
      hasPublicListing && {
        icon: Globe,
        label: t('myPets.publicPage'),
        onPress: () => navigation.navigate('Lister', { id: user.id }),
      },
  ]
  return <MenuButton title={t('myPets.title')} actions={actions} />
}
