import {
  feedFieldsSchema,
  feedsApi,
  type Feed,
  type FeedFields,
} from '@pulang/shared/contracts/news'
import type { UseFormReturn } from 'react-hook-form'
import { translateError } from '@/lib/request-error'
import { callApi } from '@/services/api-client'
import { NEWS_READ_ENDPOINTS } from './api/use-news'
import { useContentEditor } from './use-content-editor'
import { useZodForm } from './use-zod-form'

interface FeedEditor {
  form: UseFormReturn<FeedFields, unknown, FeedFields>
  isSaving: boolean
  saveFeed: (fields: FeedFields) => void
}

export function useFeedEditor(feed: Feed | undefined): FeedEditor {
  const form = useZodForm(feedFieldsSchema, feed ?? { url: '', sourceOrg: '' })
  const editor = useContentEditor({
    record: feed,
    isDirty: form.formState.isDirty,
    invalidates: NEWS_READ_ENDPOINTS,
    onSaveError: (error) => form.setError('root', { message: translateError(error) }),
  })
  const params = { id: editor.recordId }

  function saveFeed({ url, sourceOrg }: FeedFields): void {
    editor.saveRecord(() =>
      feed
        ? callApi(feedsApi.updateFeed, { params, body: { sourceOrg } })
        : callApi(feedsApi.createFeed, { body: { url, sourceOrg, ...params } }),
    )
  }

  return { form, isSaving: editor.isSaving, saveFeed }
}
