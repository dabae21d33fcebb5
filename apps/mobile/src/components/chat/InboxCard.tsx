import type { Conversation } from '@pulang/shared/contracts/conversations'
import type { JSX, PropsWithChildren, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatInboxTime } from '@/lib/chat/format'
import { radii, spacing } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { PressableCard } from '../ui/Card'
import { CountBadge } from '../ui/CountBadge'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

interface InboxCardProps extends PropsWithChildren {
  readonly item: Pick<Conversation, 'subject' | 'lastMessageAt' | 'unreadCount'>
  readonly title: string
  /** Replaces the pet's photo. */
  readonly leading?: ReactNode
  readonly onPress: () => void
}

/** The frame shared by a conversation and a group of conversations. */
export function InboxCard({
  item,
  title,
  leading,
  onPress,
  children,
}: InboxCardProps): JSX.Element {
  const { t } = useTranslation()
  const { subject, lastMessageAt, unreadCount } = item
  return (
    <PressableCard style={styles.card} onPress={onPress}>
      <Row gap="md">
        {leading ?? <PhotoImage photo={subject.cover} style={styles.photo} />}
        <Column gap="none" fill>
          <Row justify="space-between">
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <Text
              variant="caption"
              tone={unreadCount > 0 ? 'action' : 'secondary'}
              style={styles.time}
            >
              {formatInboxTime(lastMessageAt)}
            </Text>
          </Row>
          <Row align="flex-end">
            <Column gap="none" fill>
              {children}
            </Column>
            {unreadCount > 0 && (
              <View role="img" aria-label={t('chat.inbox.unreadCount', { total: unreadCount })}>
                <CountBadge count={unreadCount} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  photo: { width: 60, height: 60, borderRadius: radii.control },
  time: { flexShrink: 0 },
})
