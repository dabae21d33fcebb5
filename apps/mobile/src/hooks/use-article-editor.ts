import { articleFieldsSchema, newsApi, type ManagedArticle } from '@pulang/shared/contracts/news'
import { useState } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import type { DraftPhoto } from '@/lib/draft-photo'
import { callApi } from '@/services/api-client'
import { ensurePhotoUploaded } from '@/services/photos/photo-upload'
import { NEWS_READ_ENDPOINTS } from './api/use-news'
import { useContentEditor } from './use-content-editor'
import { useZodForm } from './use-zod-form'

const articleFormSchema = articleFieldsSchema
  .omit({ photoId: true })
  .extend({ photos: z.array(z.custom<DraftPhoto>()) })

export type ArticleValues = z.output<typeof articleFormSchema>

interface ArticleEditor {
  form: UseFormReturn<ArticleValues, unknown, ArticleValues>
  isSaving: boolean
  saveArticle: (values: ArticleValues) => void
  deleteArticle: () => void
}

function buildInitialValues(article: ManagedArticle | undefined): ArticleValues {
  if (article) return { ...article, photos: article.photo ? [article.photo] : [] }
  return {
    sourceOrg: '',
    title: '',
    body: '',
    sourceUrl: null,
    imageUrl: null,
    photos: [],
    publishedAt: new Date().toISOString(),
    isPublished: true,
  }
}

export function useArticleEditor(article: ManagedArticle | undefined): ArticleEditor {
  const { t } = useTranslation()
  const [initialValues] = useState(() => buildInitialValues(article))
  const form = useZodForm(articleFormSchema, initialValues)
  const { isDirty } = form.formState
  const editor = useContentEditor({ record: article, isDirty, invalidates: NEWS_READ_ENDPOINTS })
  const params = { id: editor.recordId }

  function saveArticle({ photos, ...values }: ArticleValues): void {
    editor.saveRecord(async (baseVersion) => {
      const [photo] = await Promise.all(photos.map(ensurePhotoUploaded))
      const fields = { ...values, photoId: photo?.id ?? null }
      return article
        ? callApi(newsApi.updateArticle, { params, body: { ...fields, baseVersion } })
        : callApi(newsApi.createArticle, { body: { ...fields, ...params } })
    })
  }

  function deleteArticle(): void {
    const confirmation = {
      title: t('learn.manage.articles.deleteTitle'),
      message: t('learn.manage.deleteBody'),
      confirmLabel: t('common.delete'),
    }
    void editor.sendIfConfirmed(confirmation, () => callApi(newsApi.deleteArticle, { params }))
  }

  return { form, isSaving: editor.isSaving, saveArticle, deleteArticle }
}
