import { StackActions, useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useArticles } from '@/hooks/api/use-news'
import { Grid } from '../ui/Grid'
import { useColumnCount } from '../ui/screen-layout'
import { Section } from '../ui/Section'
import { ArticleRow } from './ArticleCards'

const MIN_ARTICLE_COUNT = 3
const MIN_COLUMN_WIDTH = 310

/** Ends Home and an article. It is absent until there is other news to show. */
export function LatestNewsSection({
  excludedId,
}: {
  readonly excludedId?: string
}): JSX.Element | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH)
  const rowCount = Math.ceil(MIN_ARTICLE_COUNT / columnCount)
  const articles = useArticles().data?.filter(({ id }) => id !== excludedId) ?? []
  if (articles.length === 0) return null
  return (
    <Section
      title={t('learn.news.latest')}
      action={{ label: t('learn.news.all'), onPress: () => navigation.navigate('News') }}
    >
      <Grid columnCount={columnCount}>
        {articles.slice(0, rowCount * columnCount).map((article) => (
          <ArticleRow
            key={article.id}
            article={article}
            onPress={() => navigation.dispatch(StackActions.push('Article', { id: article.id }))}
          />
        ))}
      </Grid>
    </Section>
  )
}
