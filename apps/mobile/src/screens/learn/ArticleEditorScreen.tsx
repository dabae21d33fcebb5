import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { ArticleEditor } from '@/components/news/ArticleEditor'
import { useManagedArticle } from '@/hooks/api/use-news'
import type { ScreenProps } from '@/lib/navigation'

function ExistingArticleEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('learn.manage.articles.edit')} query={useManagedArticle(id)}>
      {(article) => <ArticleEditor article={article} />}
    </EditorLoader>
  )
}

export function ArticleEditorScreen({ route }: ScreenProps<'ArticleEditor'>): JSX.Element {
  const id = route.params?.id
  return id ? <ExistingArticleEditor key={id} id={id} /> : <ArticleEditor />
}
