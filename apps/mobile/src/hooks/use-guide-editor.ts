import {
  guideFieldsSchema,
  guidesApi,
  type GuideFields,
  type ManagedGuide,
} from '@pulang/shared/contracts/guides'
import type { UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { callApi } from '@/services/api-client'
import { GUIDE_READ_ENDPOINTS } from './api/use-guides'
import { useContentEditor } from './use-content-editor'
import { useZodForm } from './use-zod-form'

const EMPTY_TEXT = { title: '', summary: '', body: '' }
const EMPTY_GUIDE: GuideFields = {
  category: 'care',
  picture: 'first-week-home',
  translations: { en: EMPTY_TEXT, ms: EMPTY_TEXT, zh: EMPTY_TEXT },
  isPublished: true,
}

interface GuideEditor {
  form: UseFormReturn<GuideFields, unknown, GuideFields>
  isSaving: boolean
  saveGuide: (fields: GuideFields) => void
  restoreGuide: () => void
  deleteGuide: () => void
}

export function useGuideEditor(guide: ManagedGuide | undefined): GuideEditor {
  const { t } = useTranslation()
  const form = useZodForm(guideFieldsSchema, guide ?? EMPTY_GUIDE)
  const { isDirty } = form.formState
  const editor = useContentEditor({ record: guide, isDirty, invalidates: GUIDE_READ_ENDPOINTS })
  const params = { id: editor.recordId }

  function saveGuide(fields: GuideFields): void {
    editor.saveRecord((baseVersion) =>
      guide
        ? callApi(guidesApi.updateGuide, { params, body: { ...fields, baseVersion } })
        : callApi(guidesApi.createGuide, { body: { ...fields, ...params } }),
    )
  }

  function restoreGuide(): void {
    const confirmation = {
      title: t('learn.manage.guides.restoreTitle'),
      message: t('learn.manage.guides.restoreBody'),
      confirmLabel: t('learn.manage.guides.restore'),
    }
    void editor.sendIfConfirmed(confirmation, () => callApi(guidesApi.restoreGuide, { params }))
  }

  function deleteGuide(): void {
    const confirmation = {
      title: t('learn.manage.guides.deleteTitle'),
      message: t('learn.manage.deleteBody'),
      confirmLabel: t('common.delete'),
    }
    void editor.sendIfConfirmed(confirmation, () => callApi(guidesApi.deleteGuide, { params }))
  }

  return { form, isSaving: editor.isSaving, saveGuide, restoreGuide, deleteGuide }
}
