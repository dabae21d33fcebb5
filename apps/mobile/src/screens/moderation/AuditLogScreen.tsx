import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { AuditEntryCard } from '@/components/trust/AuditEntryCard'
import { CardsSkeleton } from '@/components/ui/CardsSkeleton'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { useAuditLog } from '@/hooks/api/use-moderation'

export function AuditLogScreen(): JSX.Element {
  const { t } = useTranslation()
  const query = useAuditLog()
  return (
    <Screen title={t('trust.audit.title')}>
      <QueryList
        query={query}
        skeleton={<CardsSkeleton cardHeight={98} />}
        empty={{
          illustration: 'shield',
          title: t('trust.audit.emptyTitle'),
          message: t('trust.audit.emptyBody'),
        }}
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
      />
    </Screen>
  )
}
