import type { GuideFields, ManagedGuide } from '@pulang/shared/contracts/guides'
import { GUIDE_CATEGORIES } from '@pulang/shared/rules/guides'
import { LOCALES, type Locale } from '@pulang/shared/rules/locale'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash'
import { useDeferredValue, useState, type JSX } from 'react'
import { Controller, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useGuideEditor } from '@/hooks/use-guide-editor'
import { showToast } from '@/store/overlay-store'
import { Field } from '../form/Field'
import { FormChoiceField } from '../form/FormChoiceField'
import { FormSwitchField } from '../form/FormSwitchField'
import { FormTextField } from '../form/FormTextField'
import { LANGUAGE_OPTIONS } from '../form/common-options'
import { EditorScreen } from '../rich-text/EditorScreen'
import { RichTextField } from '../rich-text/RichTextField'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { buildOptions } from '../ui/option'
import { SegmentedControl } from '../ui/SegmentedControl'
import { GuideContent } from './GuideContent'
import { GuidePictureField } from './GuidePictureField'

interface TranslationProps {
  readonly control: Control<GuideFields, unknown, GuideFields>
  readonly locale: Locale
}

function GuidePreview({ control, locale }: TranslationProps): JSX.Element {
  const [category, picture, text] = useWatch({
    control,
    name: ['category', 'picture', `translations.${locale}`],
  })
  const body = useDeferredValue(text.body)
  return <GuideContent guide={{ ...text, body, category, picture, locale }} />
}

function TranslationFields({ control, locale }: TranslationProps): JSX.Element {
  const { t } = useTranslation()
  const path = `translations.${locale}` as const
  return (
    <>
      <FormTextField control={control} name={`${path}.title`} label={t('learn.manage.title')} />
      <FormTextField
        multiline
        control={control}
        name={`${path}.summary`}
        label={t('learn.manage.guides.summary')}
        style={styles.summary}
      />
      <RichTextField control={control} name={`${path}.body`} />
    </>
  )
}

export function GuideForm({ guide }: { readonly guide?: ManagedGuide }): JSX.Element {
  const { t } = useTranslation()
  const { form, isSaving, saveGuide, restoreGuide, deleteGuide } = useGuideEditor(guide)
  const [locale, setLocale] = useState<Locale>('en')
  const { control } = form
  const languageLabel = t('learn.manage.guides.language')

  // A field in another language is not mounted, so it cannot take the focus and scroll into view.
  const submitForm = form.handleSubmit(saveGuide, ({ translations }) => {
    setLocale(LOCALES.find((candidate) => translations?.[candidate]) ?? locale)
    showToast(t('learn.manage.incomplete'))
  })

  return (
    <EditorScreen
      title={t(guide ? 'learn.manage.guides.edit' : 'learn.manage.guides.new')}
      preview={<GuidePreview key={locale} control={control} locale={locale} />}
      isSaving={isSaving}
      onSave={submitForm}
    >
      <Field
        label={languageLabel}
        hint={locale === 'en' ? undefined : t('learn.manage.guides.translationHint')}
      >
        <SegmentedControl
          label={languageLabel}
          options={LANGUAGE_OPTIONS}
          value={locale}
          onChange={setLocale}
        />
      </Field>
      <TranslationFields key={locale} control={control} locale={locale} />
      <Card>
        <FormChoiceField
          control={control}
          name="category"
          label={t('learn.guides.category')}
          options={buildOptions(GUIDE_CATEGORIES, (name) => t(`learn.guides.categories.${name}`))}
        />
        <Controller
          control={control}
          name="picture"
          render={({ field }) => (
            <GuidePictureField value={field.value} onChange={field.onChange} />
          )}
        />
        <FormSwitchField
          control={control}
          name="isPublished"
          label={t('learn.manage.published')}
          hint={t('learn.manage.publishedHint')}
        />
      </Card>
      {guide?.origin === 'edited' && (
        <Button
          variant="outline"
          icon={RotateCcw}
          label={t('learn.manage.guides.restore')}
          onPress={restoreGuide}
        />
      )}
      {guide?.origin === 'custom' && (
        <Button variant="danger" icon={Trash} label={t('common.delete')} onPress={deleteGuide} />
      )}
    </EditorScreen>
  )
}

const styles = StyleSheet.create({
  summary: { minHeight: 96 },
})
