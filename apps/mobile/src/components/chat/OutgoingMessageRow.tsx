import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Trash2 from 'lucide-react-native/icons/trash-2'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { translateErrorCode } from '@/lib/request-error'
import { attemptDelivery } from '@/services/realtime/message-outbox'
import { removeFromOutbox, useChatActivityStore, type OutgoingMessage } from '@/store/chat-store'
import { confirmDeletion } from '@/store/overlay-store'
import { spacing } from '@/theme/tokens'
import { DraftPhotoImage } from '../photos/DraftPhotoImage'
import { Button } from '../ui/Button'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { Bubble, BUBBLE_PHOTO_WIDTH } from './Bubble'

interface OutgoingMessageRowProps {
  readonly message: OutgoingMessage
  readonly conversationId: string | null
}

function DeliveryFailure({ message, conversationId }: OutgoingMessageRowProps): JSX.Element {
  const { t } = useTranslation()
  const { errorCode = 'NETWORK' } = message

  async function discardMessage(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('chat.message.discardTitle'),
      t('chat.message.discardBody'),
    )
    if (isConfirmed) removeFromOutbox([message.id])
  }

  return (
    <>
      {errorCode !== 'NETWORK' && (
        <Text variant="caption" tone="secondary">
          {translateErrorCode(errorCode)}
        </Text>
      )}
      <Row wrap justify="flex-end">
        <Row gap="xs">
          <Icon source={CircleAlert} tone="danger" size={16} />
          <Text variant="small" tone="danger" role="alert" aria-live="polite">
            {t('chat.message.notSent')}
          </Text>
        </Row>
        <Button
          variant="text"
          label={t('chat.message.retry')}
          onPress={() => attemptDelivery(message, conversationId)}
        />
        <IconButton
          icon={Trash2}
          tone="secondary"
          label={t('chat.message.discard')}
          onPress={discardMessage}
        />
      </Row>
    </>
  )
}

export function OutgoingMessageRow(props: OutgoingMessageRowProps): JSX.Element {
  const { t } = useTranslation()
  const { id, text, photo } = props.message
  const isSending = useChatActivityStore(({ sendingIds }) => sendingIds.includes(id))
  return (
    <Column gap="xs" align="flex-end" style={isSending && styles.sending}>
      <Bubble isOwn text={text}>
        <DraftPhotoImage photo={photo} label={t('chat.photo')} style={styles.photo} />
      </Bubble>
      {isSending ? (
        <Text variant="caption" tone="secondary">
          {t('chat.message.sending')}
        </Text>
      ) : (
        <DeliveryFailure {...props} />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  sending: { paddingBottom: spacing.md },
  photo: { width: BUBBLE_PHOTO_WIDTH, aspectRatio: 1 },
})
