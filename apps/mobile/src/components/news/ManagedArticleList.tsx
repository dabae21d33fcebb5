import type { ManagedArticleCard } from '@pulang/shared/contracts/news'
import { useNavigation } from '@react-navigation/native'
import { isFuture } from 'date-fns/isFuture'
import Clock from 'lucide-react-native/icons/clock'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useManagedArticles } from '@/hooks/api/use-news'
import { Badge } from '../ui/Badge'
import { CardsSkeleton } from '../ui/CardsSkeleton'
import { QueryList } from '../ui/QueryList'
import { ArticleRow } from './ArticleCards'

const MIN_COLUMN_WIDTH = 340

function VisibilityBadge({
  article,
}: {
  readonly article: ManagedArticleCard
}): JSX.Element | null {
  const { t } = useTranslation()
  if (!article.isPublished) return <Badge icon={EyeOff} label={t('learn.manage.unpublished')} />
  if (!isFuture(article.publishedAt)) return null
  return <Badge tone="warning" icon={Clock} label={t('learn.manage.articles.scheduled')} />
}

export function ManagedArticleList(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <QueryList
      query={useManagedArticles()}
      minColumnWidth={MIN_COLUMN_WIDTH}
      skeleton={<CardsSkeleton minColumnWidth={MIN_COLUMN_WIDTH} cardHeight={108} />}
      empty={{
        illustration: 'news',
        title: t('learn.manage.articles.emptyTitle'),
        message: t('learn.manage.articles.emptyBody'),
      }}
      renderItem={(article) => (
        <ArticleRow
          article={article}
          onPress={() => navigation.navigate('ArticleEditor', { id: article.id })}
        >
          <VisibilityBadge article={article} />
        </ArticleRow>
      )}
    />
  )
}
