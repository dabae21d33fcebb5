import { FLAG_STATUSES } from '@pulang/shared/rules/moderation'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Users from 'lucide-react-native/icons/users'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { CaseList } from '@/components/trust/CaseList'
import { IconButton } from '@/components/ui/IconButton'
import { SegmentedScreen } from '@/components/ui/SegmentedScreen'
import type { ScreenProps } from '@/lib/navigation'

export function ModerationQueueScreen({ navigation }: ScreenProps<'ModerationQueue'>): JSX.Element {
  const { t } = useTranslation()
  return (
    <SegmentedScreen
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
      segments={FLAG_STATUSES.map((status) => ({
        value: status,
        label: t(`trust.statuses.${status}`),
        content: <CaseList status={status} />,
      }))}
    />
  )
}
