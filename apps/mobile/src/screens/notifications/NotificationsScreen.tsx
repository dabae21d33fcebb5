import Settings2 from 'lucide-react-native/icons/settings-2'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { NotificationCard } from '@/components/notifications/NotificationCard'
import { IconButton } from '@/components/ui/IconButton'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useMarkNotificationsRead, useNotifications } from '@/hooks/api/use-notifications'
import type { ScreenProps } from '@/lib/navigation'

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): JSX.Element {
  const { t } = useTranslation()
  const query = useNotifications()
  useMarkNotificationsRead(query.data?.[0]?.createdAt)
  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <IconButton
          icon={Settings2}
          label={t('notifications.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <QueryList
        query={query}
        empty={{
          illustration: 'notifications',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyBody'),
        }}
        renderItem={(notification) => <NotificationCard notification={notification} />}
      />
    </Screen>
  )
}
