import type { PublicListing } from '@pulang/shared/contracts/listings'
import { findMissingRequirements } from '@pulang/shared/rules/listing-lifecycle'
import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Settings2 from 'lucide-react-native/icons/settings-2'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { ListingActionSheet } from './ListingActionSheet'

/** The footer of Pet Detail for the listing's owner. */
export function OwnerActions({ listing }: { readonly listing: PublicListing }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <ButtonRow>
        {listing.status !== 'hidden' && (
          <Button
            variant="outline"
            icon={Pencil}
            label={t('listings.detail.edit')}
            onPress={() => navigation.navigate('PetEditor', { id: listing.id })}
          />
        )}
        <Button
          icon={Settings2}
          label={t('myPets.actions.manage')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      <ListingActionSheet
        visible={isSheetOpen}
        listing={{ ...listing, missingRequirements: findMissingRequirements(listing) }}
        onClose={() => setIsSheetOpen(false)}
        onDeleted={navigation.goBack}
      />
    </>
  )
}
