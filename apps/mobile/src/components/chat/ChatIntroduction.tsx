import type { Enquiry } from '@pulang/shared/contracts/conversations'
import { useNavigation } from '@react-navigation/native'
import IdCard from 'lucide-react-native/icons/id-card'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { getAdvisedRole } from '@/lib/chat/safety-advice'
import { UserSummary } from '../account/UserSummary'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { AdopterCardView } from './AdopterCardView'

/** Shown above the first message: who is writing, and how to stay safe. */
export function ChatIntroduction({ chat }: { readonly chat: Enquiry }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { subjectType, peer, isOwner, adopterCard, restriction } = chat
  const name = peer.displayName
  const advisedRole = getAdvisedRole(chat)
  const canAddCard = subjectType === 'listing' && !isOwner && !adopterCard && !restriction
  return (
    <>
      {!isOwner && (
        <Card>
          <UserSummary user={peer} />
        </Card>
      )}
      {advisedRole && <Notice icon={ShieldCheck} message={t(`chat.safety.${advisedRole}`)} />}
      {adopterCard && (
        <Card>
          <Text variant="strong" role="heading" aria-level={2}>
            {isOwner ? t('chat.card.peerTitle', { name }) : t('chat.card.ownTitle')}
          </Text>
          <AdopterCardView card={adopterCard} />
        </Card>
      )}
      {canAddCard && (
        <Notice
          icon={IdCard}
          message={t('chat.card.invitation', { name })}
          action={{
            label: t('chat.card.fillIn'),
            onPress: () => navigation.navigate('AdopterCard'),
          }}
        />
      )}
    </>
  )
}
