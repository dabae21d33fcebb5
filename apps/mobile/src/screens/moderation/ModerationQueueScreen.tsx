import { FLAG_STATUSES, type FlagStatus } from '@pulang/shared/rules/moderation'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Users from 'lucide-react-native/icons/users'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { QueueCard } from '@/components/trust/QueueCard'
import { IconButton } from '@/components/ui/IconButton'
import { buildOptions } from '@/components/ui/option'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { useModerationQueue } from '@/hooks/api/use-moderation'
import type { ScreenProps } from '@/lib/navigation'

export function ModerationQueueScreen({ navigation }: ScreenProps<'ModerationQueue'>): JSX.Element {
  const { t } = useTranslation()
  const [status, setStatus] = useState<FlagStatus>('open')
  const query = useModerationQueue(status)
  const emptyKey = status === 'open' ? 'empty' : 'noDecisions'
  return (
    <Screen
      title={t('account.menu.moderation')}
      actions={
        <>
          <IconButton
            icon={Users}
            label={t('trust.accounts.title')}
            onPress={() => navigation.navigate('AccountSearch')}
          />
          <IconButton
            icon={ScrollText}
            label={t('trust.audit.title')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </>
      }
      toolbar={
        <SegmentedControl
          label={t('trust.queue.filter')}
          options={buildOptions(FLAG_STATUSES, (value) => t(`trust.statuses.${value}`))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <QueryList
        query={query}
        scrollResetKey={status}
        empty={{
          illustration: 'shield',
          title: t(`trust.queue.${emptyKey}Title`),
          message: t(`trust.queue.${emptyKey}Body`),
        }}
        renderItem={(item) => <QueueCard item={item} />}
      />
    </Screen>
  )
}
