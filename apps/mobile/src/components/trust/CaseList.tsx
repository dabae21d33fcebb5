import type { FlagStatus } from '@pulang/shared/rules/moderation'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useModerationQueue } from '@/hooks/api/use-moderation'
import { CardsSkeleton } from '../ui/CardsSkeleton'
import { QueryList } from '../ui/QueryList'
import { QueueCard } from './QueueCard'

const MIN_COLUMN_WIDTH = 330

export function CaseList({ status }: { readonly status: FlagStatus }): JSX.Element {
  const { t } = useTranslation()
  const emptyKey = status === 'open' ? 'empty' : 'noDecisions'
  return (
    <QueryList
      query={useModerationQueue(status)}
      minColumnWidth={MIN_COLUMN_WIDTH}
      skeleton={<CardsSkeleton minColumnWidth={MIN_COLUMN_WIDTH} cardHeight={132} />}
      empty={{
        illustration: 'shield',
        title: t(`trust.queue.${emptyKey}Title`),
        message: t(`trust.queue.${emptyKey}Body`),
      }}
      renderItem={(item) => <QueueCard item={item} />}
    />
  )
}
