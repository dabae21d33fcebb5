import type { OwnListingCard } from '@pulang/shared/contracts/listings'
import { canChangeStatus } from '@pulang/shared/rules/listing-lifecycle'
import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import Copy from 'lucide-react-native/icons/copy'
import House from 'lucide-react-native/icons/house'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Pencil from 'lucide-react-native/icons/pencil'
import Send from 'lucide-react-native/icons/send'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import {
  enqueueStatusChange,
  useConfirmAvailability,
  useDeleteListing,
  usePendingStatus,
  type OwnerStatusChange,
} from '@/hooks/api/use-own-listings'
import { useIsOnline } from '@/hooks/use-is-online'
import { confirmDeletion, requestConfirmation, showToast } from '@/store/overlay-store'
import { ActionSheet, type SheetAction } from '../ui/ActionSheet'
import { AdopterSheet } from './AdopterSheet'
import { formatMissingRequirements } from './requirement-labels'

type ManagedListing = Pick<
  OwnListingCard,
  'id' | 'name' | 'status' | 'cover' | 'missingRequirements'
> &
  Partial<Pick<OwnListingCard, 'isQuiet' | 'enquiryCount'>>

interface ListingActionSheetProps {
  readonly visible: boolean
  readonly listing: ManagedListing
  readonly onClose: () => void
  readonly onDeleted?: () => void
}

/** Everything that an owner can do to one listing. */
export function ListingActionSheet({
  visible,
  listing,
  onClose,
  onDeleted,
}: ListingActionSheetProps): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const status = usePendingStatus(listing)
  const deletion = useDeleteListing(onDeleted)
  const confirmation = useConfirmAvailability()
  const [isAdopterSheetOpen, setIsAdopterSheetOpen] = useState(false)
  const { id, cover, missingRequirements } = listing
  const name = listing.name || t('listings.unnamed')
  const hasEnded = status === 'adopted' || status === 'archived'

  function changeStatus(change: OwnerStatusChange): void {
    void enqueueStatusChange({ id, name, cover }, change)
  }

  function openEditor(): void {
    navigation.navigate('PetEditor', { id })
  }

  async function publishDraft(): Promise<void> {
    if (missingRequirements.length === 0) return changeStatus({ status: 'available' })
    const isEditRequested = await requestConfirmation({
      title: t('myPets.notReady', { name }),
      message: formatMissingRequirements(missingRequirements),
      confirmLabel: t('listings.detail.edit'),
    })
    if (isEditRequested) openEditor()
  }

  async function archiveListing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('myPets.archiveTitle', { name }),
      message: t('myPets.archiveBody'),
      confirmLabel: t('myPets.actions.archive'),
    })
    if (isConfirmed) changeStatus({ status: 'archived' })
  }

  async function deleteListing(): Promise<void> {
    if (!isOnline) return showToast(t('myPets.deleteOffline', { name }))
    const isConfirmed = await confirmDeletion(
      t('myPets.deleteTitle', { name }),
      t('myPets.deleteBody'),
    )
    if (isConfirmed) deletion.mutate({ params: { id } })
  }

  const actions: (SheetAction | false)[] = [
    listing.isQuiet === true && {
      icon: CircleCheck,
      label: t('myPets.quiet.confirm'),
      onPress: () => confirmation.mutate({ body: { selection: { ids: [id] } } }),
    },
    status === 'draft' && { icon: Send, label: t('myPets.actions.publish'), onPress: publishDraft },
    status !== 'draft' &&
      listing.enquiryCount !== 0 && {
        icon: MessageCircle,
        label: t('myPets.actions.enquiries'),
        onPress: () => navigation.navigate('Inbox', { subjectId: id }),
      },
    canChangeStatus(status, 'adopted') && {
      icon: House,
      label: t('myPets.actions.adopt'),
      onPress: () => setIsAdopterSheetOpen(true),
    },
    canChangeStatus(status, 'reserved') && {
      icon: Clock,
      label: t('myPets.actions.reserve'),
      onPress: () => changeStatus({ status: 'reserved' }),
    },
    status === 'reserved' && {
      icon: CircleCheck,
      label: t('myPets.actions.unreserve'),
      onPress: () => changeStatus({ status: 'available' }),
    },
    status !== 'hidden' && { icon: Pencil, label: t('common.edit'), onPress: openEditor },
    status !== 'hidden' && {
      icon: Copy,
      label: t(hasEnded ? 'myPets.actions.listAgain' : 'myPets.actions.duplicate'),
      onPress: () => navigation.navigate('PetEditor', { copyOf: id }),
    },
    canChangeStatus(status, 'archived') && {
      icon: Archive,
      label: t('myPets.actions.archive'),
      onPress: archiveListing,
    },
    { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: deleteListing },
  ]

  return (
    <>
      <ActionSheet visible={visible} title={name} actions={actions} onClose={onClose} />
      {isAdopterSheetOpen && (
        <AdopterSheet
          listingId={id}
          name={name}
          onConfirm={(adopterId) => changeStatus({ status: 'adopted', adopterId })}
          onClose={() => setIsAdopterSheetOpen(false)}
        />
      )}
    </>
  )
}
