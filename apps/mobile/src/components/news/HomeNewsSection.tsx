import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useArticles } from '@/hooks/api/use-news'
import { Section } from '../ui/Section'
import { ArticleRow } from './ArticleCards'

const ARTICLE_COUNT = 3

/** The last section of Home. It is absent until there is news to show. */
export function HomeNewsSection(): JSX.Element | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: articles = [] } = useArticles()
  if (articles.length === 0) return null
  return (
    <Section
      title={t('learn.news.latest')}
      action={{ label: t('learn.news.all'), onPress: () => navigation.navigate('News') }}
    >
      {articles.slice(0, ARTICLE_COUNT).map((article) => (
        <ArticleRow
          key={article.id}
          article={article}
          onPress={() => navigation.navigate('Article', { id: article.id })}
        />
      ))}
    </Section>
  )
}
