import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ArticleContent } from '@/components/news/ArticleContent'
import { LatestNewsSection } from '@/components/news/LatestNewsSection'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { ShareButton } from '@/components/ui/ShareButton'
import { useArticle } from '@/hooks/api/use-news'
import type { ScreenProps } from '@/lib/navigation'
import { getServerUrl } from '@/lib/server-url'

export function ArticleScreen({ route }: ScreenProps<'Article'>): JSX.Element {
  const { t } = useTranslation()
  const query = useArticle(route.params.id)
  const article = getVisibleData(query)
  const shareButton = article && (
    <ShareButton
      message={article.title}
      url={article.sourceUrl ?? `${getServerUrl()}/news/${article.id}`}
    />
  )
  return (
    <ScrollScreen title={t('learn.news.title')} actions={shareButton}>
      <QueryView query={query}>{(data) => <ArticleContent article={data} />}</QueryView>
      {article && <LatestNewsSection excludedId={article.id} />}
    </ScrollScreen>
  )
}
