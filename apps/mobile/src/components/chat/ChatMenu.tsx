import type { Enquiry } from '@pulang/shared/contracts/conversations'
import { useNavigation } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import CheckCheck from 'lucide-react-native/icons/check-check'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import Flag from 'lucide-react-native/icons/flag'
import IdCard from 'lucide-react-native/icons/id-card'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useBlockUser } from '@/hooks/api/use-blocks'
import { useDismissNeedsReply } from '@/hooks/api/use-conversations'
import { requestConfirmation, showToast } from '@/store/overlay-store'
import { FlagSheet } from '../trust/FlagSheet'
import { ActionSheet } from '../ui/ActionSheet'
import { IconButton } from '../ui/IconButton'
import { Sheet } from '../ui/Sheet'
import { AdopterCardView } from './AdopterCardView'

export function ChatMenu({ chat }: { readonly chat: Enquiry }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const blockUser = useBlockUser()
  const dismissNeedsReply = useDismissNeedsReply()
  const [openSheet, setOpenSheet] = useState<'menu' | 'card' | 'flag' | null>(null)
  const { id, subjectType, peer, isOwner, needsReply, adopterCard, restriction } = chat
  const name = peer.displayName
  const closeSheet = (): void => setOpenSheet(null)

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.blocks.confirmTitle', { name }),
      message: t('chat.blocks.confirmBody'),
      confirmLabel: t('chat.blocks.block'),
      isDestructive: true,
    })
    if (isConfirmed) blockUser.mutate({ body: { userId: peer.id } })
  }

  const actions = [
    isOwner &&
      adopterCard !== null && {
        label: t('chat.card.peerTitle', { name }),
        icon: IdCard,
        onPress: () => setOpenSheet('card'),
      },
    !isOwner &&
      subjectType === 'listing' && {
        label: t('chat.card.ownTitle'),
        icon: IdCard,
        onPress: () => navigation.navigate('AdopterCard'),
      },
    id !== null &&
      needsReply && {
        label: t('chat.menu.noReplyNeeded'),
        icon: CheckCheck,
        onPress: () =>
          dismissNeedsReply.mutate(
            { params: { id } },
            { onSuccess: () => showToast(t('chat.menu.replyDismissed')) },
          ),
      },
    id !== null && {
      label: t('trust.flag.conversation'),
      icon: Flag,
      isDestructive: true,
      onPress: () => setOpenSheet('flag'),
    },
    restriction === 'blocked'
      ? {
          label: t('chat.blocks.title'),
          icon: Ban,
          onPress: () => navigation.navigate('BlockedUsers'),
        }
      : {
          label: t('chat.blocks.blockName', { name }),
          icon: Ban,
          isDestructive: true,
          onPress: confirmBlock,
        },
  ]

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={name}
        actions={actions}
        onClose={closeSheet}
      />
      <Sheet
        visible={openSheet === 'card'}
        title={t('chat.card.peerTitle', { name })}
        onClose={closeSheet}
      >
        {adopterCard && <AdopterCardView card={adopterCard} />}
      </Sheet>
      {id !== null && (
        <FlagSheet
          targetType="conversation"
          targetId={id}
          visible={openSheet === 'flag'}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
