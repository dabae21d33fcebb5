import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { memo, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatDayHeading } from '@/lib/chat/format'
import type { TimelineEntry } from '@/lib/chat/timeline'
import { formatTime } from '@/lib/format'
import { spacing } from '@/theme/tokens'
import { Column } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { Bubble } from './Bubble'
import { MessagePhoto } from './MessagePhoto'

type MessageRowProps = Readonly<TimelineEntry & { peerName: string }>

export const MessageRow = memo(function MessageRow(props: MessageRowProps): JSX.Element {
  const { t } = useTranslation()
  const { message, peerName, isOwn, isFirstOfDay, isLastOfGroup, hasPaymentWarning } = props
  const time = formatTime(message.createdAt)
  // Only position and colour show the sender, so screen readers are told in words.
  const label = [isOwn ? t('chat.you') : peerName, message.text ?? t('chat.photo'), time].join(', ')
  return (
    <Column gap="sm" style={isLastOfGroup ? styles.groupEnd : styles.groupMember}>
      {isFirstOfDay && (
        <Text variant="caption" tone="secondary" centered style={styles.day}>
          {formatDayHeading(message.createdAt)}
        </Text>
      )}
      <Column gap="xs" role="group" accessible={!message.photo} aria-label={label}>
        <Bubble isOwn={isOwn} text={message.text}>
          {message.photo && <MessagePhoto photo={message.photo} />}
        </Bubble>
        {isLastOfGroup && (
          <Text variant="caption" tone="secondary" style={[styles.time, isOwn && styles.ownTime]}>
            {time}
          </Text>
        )}
      </Column>
      {hasPaymentWarning && (
        <Notice tone="warning" icon={ShieldAlert} message={t('chat.safety.payment')} />
      )}
    </Column>
  )
})

const styles = StyleSheet.create({
  groupMember: { paddingBottom: spacing.xs },
  groupEnd: { paddingBottom: spacing.md },
  day: { paddingVertical: spacing.xs },
  time: { paddingHorizontal: spacing.xs },
  ownTime: { alignSelf: 'flex-end' },
})
