import type { ManagedArticle } from '@pulang/shared/contracts/news'
import Trash from 'lucide-react-native/icons/trash'
import { useDeferredValue, type JSX } from 'react'
import { Controller, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useArticleEditor, type ArticleValues } from '@/hooks/use-article-editor'
import { DateTimeField } from '../form/DateTimeField'
import { FormSwitchField } from '../form/FormSwitchField'
import { FormTextField } from '../form/FormTextField'
import { PhotoField } from '../photos/PhotoField'
import { EditorScreen } from '../rich-text/EditorScreen'
import { RichTextField } from '../rich-text/RichTextField'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { ArticleContent } from './ArticleContent'
import { UrlField } from './UrlField'

function ArticlePreview({
  control,
}: {
  readonly control: Control<ArticleValues, unknown, ArticleValues>
}): JSX.Element {
  const { photos, ...article } = useWatch({ control, compute: (values: ArticleValues) => values })
  const body = useDeferredValue(article.body)
  return <ArticleContent article={{ ...article, body, photo: photos[0] ?? null }} />
}

export function ArticleForm({ article }: { readonly article?: ManagedArticle }): JSX.Element {
  const { t } = useTranslation()
  const { form, isSaving, saveArticle, deleteArticle } = useArticleEditor(article)
  const { control } = form
  return (
    <EditorScreen
      title={t(article ? 'learn.manage.articles.edit' : 'learn.manage.articles.new')}
      preview={<ArticlePreview control={control} />}
      isSaving={isSaving}
      onSave={form.handleSubmit(saveArticle)}
    >
      {Boolean(article?.feedId) && <Notice message={t('learn.manage.articles.imported')} />}
      <FormTextField control={control} name="title" label={t('learn.manage.title')} />
      <FormTextField
        control={control}
        name="sourceOrg"
        label={t('learn.manage.articles.organisation')}
        autoCapitalize="words"
      />
      <RichTextField control={control} name="body" />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoField
            label={t('learn.manage.picture')}
            maxCount={1}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {Boolean(article?.imageUrl) && (
        <UrlField control={control} name="imageUrl" label={t('learn.manage.articles.imageUrl')} />
      )}
      <UrlField control={control} name="sourceUrl" label={t('learn.manage.articles.sourceUrl')} />
      <Card>
        <Controller
          control={control}
          name="publishedAt"
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="datetime"
              label={t('learn.manage.articles.date')}
              hint={t('learn.manage.articles.dateHint')}
              error={fieldState.error?.message}
              value={field.value}
              onChange={(time) => field.onChange(time ?? field.value)}
            />
          )}
        />
        <FormSwitchField
          control={control}
          name="isPublished"
          label={t('learn.manage.published')}
          hint={t('learn.manage.publishedHint')}
        />
      </Card>
      {article?.feedId === null && (
        <Button variant="danger" icon={Trash} label={t('common.delete')} onPress={deleteArticle} />
      )}
    </EditorScreen>
  )
}
