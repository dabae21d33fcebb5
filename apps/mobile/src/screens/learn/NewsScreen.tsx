import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { NewsList } from '@/components/news/NewsList'
import { Screen } from '@/components/ui/Screen'

export function NewsScreen(): JSX.Element {
  const { t } = useTranslation()
  return (
    <Screen width="wide" title={t('learn.news.title')}>
      <NewsList />
    </Screen>
  )
}
