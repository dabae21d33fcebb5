import type { Feed } from '@pulang/shared/contracts/news'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useFeedEditor } from '@/hooks/use-feed-editor'
import { FormTextField } from '../form/FormTextField'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { ScrollScreen } from '../ui/Screen'
import { UrlField } from './UrlField'

/** Renames `feed`, or adds a feed when it is absent. */
export function FeedForm({ feed }: { readonly feed?: Feed }): JSX.Element {
  const { t } = useTranslation()
  const { form, isSaving, saveFeed } = useFeedEditor(feed)
  const saveError = form.formState.errors.root?.message
  const saveButton = (
    <Button
      label={t(feed ? 'common.save' : 'learn.manage.feeds.submit')}
      loading={isSaving}
      onPress={form.handleSubmit(saveFeed)}
    />
  )

  return (
    <ScrollScreen
      title={t(feed ? 'learn.manage.feeds.rename' : 'learn.manage.feeds.new')}
      footer={saveButton}
    >
      {saveError !== undefined && <Notice tone="danger" message={saveError} />}
      <Card>
        {!feed && (
          <UrlField
            control={form.control}
            name="url"
            label={t('learn.manage.feeds.url')}
            hint={t('learn.manage.feeds.urlHint')}
          />
        )}
        <FormTextField
          control={form.control}
          name="sourceOrg"
          label={t('learn.manage.articles.organisation')}
          hint={t('learn.manage.feeds.organisationHint')}
          autoCapitalize="words"
        />
      </Card>
      {!feed && <Notice message={t('learn.manage.feeds.permission')} />}
    </ScrollScreen>
  )
}
