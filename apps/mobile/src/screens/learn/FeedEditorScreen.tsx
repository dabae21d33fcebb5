import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { FeedForm } from '@/components/news/FeedForm'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { RowsSkeleton } from '@/components/ui/Skeleton'
import { useFeeds } from '@/hooks/api/use-news'
import type { ScreenProps } from '@/lib/navigation'

export function FeedEditorScreen({ route }: ScreenProps<'FeedEditor'>): JSX.Element {
  const { t } = useTranslation()
  const query = useFeeds()
  const feed = query.data?.find(({ id }) => id === route.params?.id)
  return (
    <ScrollScreen title={t(feed ? 'learn.manage.feeds.rename' : 'learn.manage.feeds.new')}>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {() => <FeedForm key={feed?.id} feed={feed} />}
      </QueryView>
    </ScrollScreen>
  )
}
