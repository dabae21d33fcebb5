import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useArticles } from '@/hooks/api/use-news'
import { CardsSkeleton } from '../ui/CardsSkeleton'
import { QueryList } from '../ui/QueryList'
import { useColumnCount } from '../ui/screen-layout'
import { ArticleRow, ArticleTile } from './ArticleCards'

const MIN_COLUMN_WIDTH = 300
const TILE_HEIGHT = 360
const ROW_HEIGHT = 108

/** A grid of tiles, or on a phone, one tile followed by rows. */
export function NewsList(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useArticles()
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH)
  const newestId = query.data?.[0]?.id
  return (
    <QueryList
      query={query}
      columnCount={columnCount}
      skeleton={
        <CardsSkeleton
          minColumnWidth={MIN_COLUMN_WIDTH}
          firstCardHeight={TILE_HEIGHT}
          cardHeight={columnCount > 1 ? TILE_HEIGHT : ROW_HEIGHT}
        />
      }
      empty={{
        illustration: 'news',
        title: t('learn.news.emptyTitle'),
        message: t('learn.news.emptyBody'),
      }}
      renderItem={(article) => {
        const ArticleCard = columnCount > 1 || article.id === newestId ? ArticleTile : ArticleRow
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
