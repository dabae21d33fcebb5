import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { FeedForm } from '@/components/news/FeedForm'
import { useFeeds } from '@/hooks/api/use-news'
import type { ScreenProps } from '@/lib/navigation'

export function FeedEditorScreen({ route }: ScreenProps<'FeedEditor'>): JSX.Element {
  const { t } = useTranslation()
  const query = useFeeds()
  const feed = query.data?.find(({ id }) => id === route.params?.id)
  const title = t(feed ? 'learn.manage.feeds.rename' : 'learn.manage.feeds.new')
  return (
    <EditorLoader allowsCached title={title} query={query}>
      {() => <FeedForm key={feed?.id} title={title} feed={feed} />}
    </EditorLoader>
  )
}
