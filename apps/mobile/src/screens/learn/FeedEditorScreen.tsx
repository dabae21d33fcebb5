import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { FeedForm } from '@/components/news/FeedForm'
import { NotFoundState } from '@/components/ui/NotFoundState'
import { ScrollScreen } from '@/components/ui/Screen'
import { useFeeds } from '@/hooks/api/use-news'
import type { ScreenProps } from '@/lib/navigation'

function ExistingFeedEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  const title = t('learn.manage.feeds.rename')
  return (
    <EditorLoader allowsCached title={title} query={useFeeds()}>
      {(feeds) => {
        const feed = feeds.find((candidate) => candidate.id === id)
        if (feed) return <FeedForm feed={feed} />
        return (
          <ScrollScreen title={title}>
            <NotFoundState />
          </ScrollScreen>
        )
      }}
    </EditorLoader>
  )
}

export function FeedEditorScreen({ route }: ScreenProps<'FeedEditor'>): JSX.Element {
  const id = route.params?.id
  return id ? <ExistingFeedEditor key={id} id={id} /> : <FeedForm />
}
