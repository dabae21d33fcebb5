import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { ArticleForm } from '@/components/news/ArticleForm'
import { useManagedArticle } from '@/hooks/api/use-news'
import type { ScreenProps } from '@/lib/navigation'

function ExistingArticleEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('learn.manage.articles.edit')} query={useManagedArticle(id)}>
      {(article) => <ArticleForm article={article} />}
    </EditorLoader>
  )
}

export function ArticleEditorScreen({ route }: ScreenProps<'ArticleEditor'>): JSX.Element {
  const id = route.params?.id
  return id ? <ExistingArticleEditor key={id} id={id} /> : <ArticleForm />
}
