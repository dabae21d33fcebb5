import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { EditorLoader } from '@/components/form/EditorLoader'
import { GuideForm } from '@/components/guides/GuideForm'
import { useManagedGuide } from '@/hooks/api/use-guides'
import type { ScreenProps } from '@/lib/navigation'

function ExistingGuideEditor({ id }: { readonly id: string }): JSX.Element {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('learn.manage.guides.edit')} query={useManagedGuide(id)}>
      {(guide) => <GuideForm guide={guide} />}
    </EditorLoader>
  )
}

export function GuideEditorScreen({ route }: ScreenProps<'GuideEditor'>): JSX.Element {
  const id = route.params?.id
  return id ? <ExistingGuideEditor key={id} id={id} /> : <GuideForm />
}
