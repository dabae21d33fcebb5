import type { PublicListing } from '@pulang/shared/contracts/listings'
import { acceptsEnquiries, isPublicStatus } from '@pulang/shared/rules/listing-lifecycle'
import Pencil from 'lucide-react-native/icons/pencil'
import Share2 from 'lucide-react-native/icons/share-2'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EnquireButton } from '@/components/chat/EnquireButton'
import { FavouriteButton } from '@/components/listings/FavouriteButton'
import { PetProfile } from '@/components/listings/PetProfile'
import { FlagButton } from '@/components/trust/FlagButton'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Notice } from '@/components/ui/Notice'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { useListing } from '@/hooks/api/use-listings'
import type { ScreenProps } from '@/lib/navigation'
import { shareLink } from '@/services/share-link'
import { useCurrentUser } from '@/store/session-store'

function HeaderActions({ listing }: { readonly listing: PublicListing }): JSX.Element {
  const { t } = useTranslation()
  const shareMessage = t('listings.detail.shareMessage', { name: listing.name })
  return (
    <>
      <IconButton
        icon={Share2}
        label={t('common.share')}
        onPress={() => shareLink(shareMessage, listing.shareUrl)}
      />
      <FavouriteButton listing={listing} />
    </>
  )
}

export function PetDetailScreen({ route, navigation }: ScreenProps<'PetDetail'>): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const { id } = route.params
  const query = useListing(id)
  const listing = getVisibleData(query)
  const isOwner = user !== null && listing?.ownerId === user.id

  function renderFooter(): ReactNode {
    if (!listing || listing.status === 'hidden') return null
    if (!isOwner) return acceptsEnquiries(listing.status) && <EnquireButton listing={listing} />
    return (
      <Button
        icon={Pencil}
        label={t('listings.detail.edit')}
        onPress={() => navigation.navigate('PetEditor', { id })}
      />
    )
  }

  return (
    <ScrollScreen
      title={t('listings.detail.title')}
      actions={listing && isPublicStatus(listing.status) && <HeaderActions listing={listing} />}
      footer={renderFooter()}
    >
      <QueryView query={query}>{(data) => <PetProfile listing={data} />}</QueryView>
      {listing && !isOwner && (
        <>
          <Notice icon={ShieldCheck} message={t('listings.detail.safety')} />
          <FlagButton targetType="listing" targetId={id} />
        </>
      )}
    </ScrollScreen>
  )
}
