import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeeds } from '@/hooks/api/use-news'
import { CardsSkeleton } from '../ui/CardsSkeleton'
import { QueryList } from '../ui/QueryList'
import { FeedCard } from './FeedCard'

const MIN_COLUMN_WIDTH = 380

export function FeedList(): JSX.Element {
  const { t } = useTranslation()
  return (
    <QueryList
      query={useFeeds()}
      minColumnWidth={MIN_COLUMN_WIDTH}
      skeleton={<CardsSkeleton minColumnWidth={MIN_COLUMN_WIDTH} cardHeight={180} />}
      empty={{
        illustration: 'news',
        title: t('learn.manage.feeds.emptyTitle'),
        message: t('learn.manage.feeds.emptyBody'),
      }}
      // The key keeps a recycled cell from showing another feed's pending request.
      renderItem={(feed) => <FeedCard key={feed.id} feed={feed} />}
    />
  )
}
