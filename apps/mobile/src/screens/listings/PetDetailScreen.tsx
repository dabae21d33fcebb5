import type { PublicListing } from '@pulang/shared/contracts/listings'
import { acceptsEnquiries, isPublicStatus } from '@pulang/shared/rules/listing-lifecycle'
import EyeOff from 'lucide-react-native/icons/eye-off'
import PawPrint from 'lucide-react-native/icons/paw-print'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EnquireButton } from '@/components/chat/EnquireButton'
import { FavouriteButton } from '@/components/listings/FavouriteButton'
import { ListerLink } from '@/components/listings/ListerLink'
import { PetProfile } from '@/components/listings/PetProfile'
import { OwnerActions } from '@/components/my-pets/OwnerActions'
import { PhotoCarousel } from '@/components/photos/PhotoCarousel'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { FlagButton } from '@/components/trust/FlagButton'
import { Button } from '@/components/ui/Button'
import { DetailLayout, DetailLayoutSkeleton } from '@/components/ui/DetailLayout'
import { Notice } from '@/components/ui/Notice'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { ShareButton } from '@/components/ui/ShareButton'
import { useListing } from '@/hooks/api/use-listings'
import { useOpenBrowse } from '@/hooks/use-open-browse'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

function HeaderActions({ listing }: { readonly listing: PublicListing }): JSX.Element {
  const { t } = useTranslation()
  const shareMessage = t('listings.detail.shareMessage', { name: listing.name })
  return (
    <>
      <ShareButton message={shareMessage} url={listing.shareUrl} />
      <FavouriteButton listing={listing} />
    </>
  )
}

interface ListingDetailsProps {
  readonly listing: PublicListing
  readonly isOwner: boolean
}

function ListingDetails({ listing, isOwner }: ListingDetailsProps): JSX.Element {
  const { t } = useTranslation()
  // The server does not serve the photos of a hidden listing.
  const photos = listing.status === 'hidden' ? [] : listing.photos
  const aside = (
    <>
      {isPublicStatus(listing.status) && <ListerLink lister={listing.lister} />}
      {!isOwner && acceptsEnquiries(listing.status) && (
        <Notice icon={ShieldCheck} message={t('listings.detail.safety')} />
      )}
      {!isOwner && <FlagButton targetType="listing" targetId={listing.id} />}
    </>
  )
  return (
    <DetailLayout leading={<PhotoCarousel photos={photos} />} aside={aside}>
      <PetProfile listing={listing} />
    </DetailLayout>
  )
}

export function PetDetailScreen({ route }: ScreenProps<'PetDetail'>): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const openBrowse = useOpenBrowse()
  const { id } = route.params
  const query = useListing(id)
  const listing = getVisibleData(query)
  const isOwner = user !== null && listing?.ownerId === user.id

  function renderFooter(): ReactNode {
    if (!listing) return null
    if (isOwner) return <OwnerActions listing={listing} />
    if (acceptsEnquiries(listing.status)) return <EnquireButton listing={listing} />
    const filters = { species: listing.species ?? undefined }
    return (
      <Button
        icon={PawPrint}
        label={t('listings.detail.seeOthers')}
        onPress={() => openBrowse(filters)}
      />
    )
  }

  return (
    <ScrollScreen
      width="wide"
      title={t('listings.detail.title')}
      actions={listing && isPublicStatus(listing.status) && <HeaderActions listing={listing} />}
      footer={renderFooter()}
    >
      {listing?.status === 'hidden' && (
        <Notice tone="warning" icon={EyeOff} message={t('myPets.hiddenLong')} />
      )}
      <PendingWrites kind="listing" recordId={id} />
      <QueryView query={query} skeleton={<DetailLayoutSkeleton />}>
        {(data) => <ListingDetails listing={data} isOwner={isOwner} />}
      </QueryView>
    </ScrollScreen>
  )
}
