import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PendingWrites } from '@/components/sync/PendingWrites'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ScrollScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useIsOnline } from '@/hooks/use-is-online'
import { usePendingWrites } from '@/hooks/use-pending-writes'
import type { ScreenProps } from '@/lib/navigation'
import { flushQueue } from '@/services/queue/draft-queue'
import { useSendingStore } from '@/store/draft-store'

export function UnsentScreen({ navigation }: ScreenProps<'Unsent'>): JSX.Element {
  const { t } = useTranslation()
  const writes = usePendingWrites()
  const isSending = useSendingStore(({ writeId }) => writeId !== null)
  const canSend = useIsOnline() && writes.some(({ refusal }) => refusal === null)
  return (
    <ScrollScreen
      title={t('sync.unsent.title')}
      footer={
        canSend && (
          <Button label={t('sync.unsent.sendNow')} loading={isSending} onPress={flushQueue} />
        )
      }
    >
      {writes.length === 0 ? (
        <EmptyState
          illustration="inbox"
          title={t('sync.unsent.emptyTitle')}
          message={t('sync.unsent.emptyBody')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      ) : (
        <Text tone="secondary">{t('sync.unsent.body')}</Text>
      )}
      <PendingWrites />
    </ScrollScreen>
  )
}
