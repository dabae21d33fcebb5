import { feedFieldsSchema, type Feed } from '@pulang/shared/contracts/news'
import { useNavigation } from '@react-navigation/native'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCreateFeed, useUpdateFeed } from '@/hooks/api/use-news'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useZodForm } from '@/hooks/use-zod-form'
import { translateError } from '@/lib/request-error'
import { FormTextField } from '../form/FormTextField'
import { Button } from '../ui/Button'
import { ScrollScreen } from '../ui/Screen'
import { Notice } from '../ui/Notice'
import { UrlField } from './UrlField'

interface FeedFormProps {
  readonly title: string
  readonly feed?: Feed
}

/** Adds a feed, or renames `feed`. */
export function FeedForm({ title, feed }: FeedFormProps): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const form = useZodForm(feedFieldsSchema, feed ?? { url: '', sourceOrg: '' })
  const { isDirty, errors } = form.formState
  const leaveWithoutPrompt = useDiscardGuard(isDirty)
  const updateFeed = useUpdateFeed()
  const createFeed = useCreateFeed((error) =>
    form.setError('root', { message: translateError(error) }),
  )

  const saveFeed = form.handleSubmit(({ url, sourceOrg }) => {
    const onSuccess = (): void => leaveWithoutPrompt(navigation.goBack)
    if (feed) updateFeed.mutate({ params: { id: feed.id }, body: { sourceOrg } }, { onSuccess })
    else createFeed.mutate({ body: { url, sourceOrg } }, { onSuccess })
  })

  const saveButton = (
    <Button
      label={t(feed ? 'common.save' : 'learn.manage.feeds.submit')}
      loading={createFeed.isPending || updateFeed.isPending}
      onPress={saveFeed}
    />
  )

  return (
    <ScrollScreen title={title} footer={saveButton}>
      {!feed && (
        <>
          <Notice message={t('learn.manage.feeds.permission')} />
          <UrlField
            control={form.control}
            name="url"
            label={t('learn.manage.feeds.url')}
            hint={t('learn.manage.feeds.urlHint')}
          />
        </>
      )}
      {errors.root?.message !== undefined && <Notice tone="danger" message={errors.root.message} />}
      <FormTextField
        control={form.control}
        name="sourceOrg"
        label={t('learn.manage.articles.organisation')}
        hint={t('learn.manage.feeds.organisationHint')}
        autoCapitalize="words"
      />
    </ScrollScreen>
  )
}
