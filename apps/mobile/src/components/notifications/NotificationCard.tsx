import type { Notification } from '@pulang/shared/contracts/notifications'
import { useLinkTo } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { formatTimeAgo } from '@/lib/format'
import { Badge } from '../ui/Badge'
import { PressableCard } from '../ui/Card'
import { IconTile } from '../ui/IconTile'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { CATEGORY_STYLES } from './category-styles'

export function NotificationCard({
  notification,
}: {
  readonly notification: Notification
}): JSX.Element {
  const { t } = useTranslation()
  const openPath = useLinkTo()
  const { category, title, body, path, isRead, createdAt } = notification
  return (
    <PressableCard onPress={() => openPath(path)}>
      <Row gap="md" align="flex-start">
        <IconTile {...CATEGORY_STYLES[category]} />
        <Column gap="xs" fill>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone={isRead ? 'secondary' : 'neutral'}>
            {body}
          </Text>
          <Row justify="space-between">
            <Text variant="caption" tone="secondary">
              {formatTimeAgo(createdAt)}
            </Text>
            {!isRead && <Badge tone="action" label={t('notifications.unread')} />}
          </Row>
        </Column>
      </Row>
    </PressableCard>
  )
}
