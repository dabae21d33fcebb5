import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useArticles } from '@/hooks/api/use-news'
import { QueryList } from '../ui/QueryList'
import { ArticleRow, LeadArticleCard } from './ArticleCards'

export function NewsList(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useArticles()
  const leadId = query.data?.[0]?.id
  return (
    <QueryList
      query={query}
      empty={{
        illustration: 'news',
        title: t('learn.news.emptyTitle'),
        message: t('learn.news.emptyBody'),
      }}
      renderItem={(article) => {
        const ArticleCard = article.id === leadId ? LeadArticleCard : ArticleRow
        return (
          <ArticleCard
            article={article}
            onPress={() => navigation.navigate('Article', { id: article.id })}
          />
        )
      }}
    />
  )
}
