import Share2 from 'lucide-react-native/icons/share-2'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ArticleContent } from '@/components/news/ArticleContent'
import { IconButton } from '@/components/ui/IconButton'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { useArticle } from '@/hooks/api/use-news'
import type { ScreenProps } from '@/lib/navigation'
import { getServerUrl } from '@/lib/server-url'
import { shareLink } from '@/services/share-link'

export function ArticleScreen({ route }: ScreenProps<'Article'>): JSX.Element {
  const { t } = useTranslation()
  const query = useArticle(route.params.id)
  const article = getVisibleData(query)
  const shareButton = article && (
    <IconButton
      icon={Share2}
      label={t('common.share')}
      onPress={() =>
        shareLink(article.title, article.sourceUrl ?? `${getServerUrl()}/news/${article.id}`)
      }
    />
  )
  return (
    <ScrollScreen title={t('learn.news.title')} actions={shareButton}>
      <QueryView query={query}>{(data) => <ArticleContent article={data} />}</QueryView>
    </ScrollScreen>
  )
}
