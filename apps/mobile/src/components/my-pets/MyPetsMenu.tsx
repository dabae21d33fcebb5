import { useNavigation } from '@react-navigation/native'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Globe from 'lucide-react-native/icons/globe'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useOwnListingCounts } from '@/hooks/api/use-own-listings'
import { useCurrentUser } from '@/store/session-store'
import { ActionSheet } from '../ui/ActionSheet'
import { IconButton } from '../ui/IconButton'

export function MyPetsMenu(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useCurrentUser()
  const { data: counts = {} } = useOwnListingCounts()
  const [isOpen, setIsOpen] = useState(false)
  const hasPublicListing = Boolean(counts.available ?? counts.reserved ?? counts.adopted)
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('myPets.title')}
        onClose={() => setIsOpen(false)}
        actions={[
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
        ]}
      />
    </>
  )
}
