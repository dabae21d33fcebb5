import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { SavedReplyForm } from '@/components/chat/SavedReplyForm'
import { EditorLoader } from '@/components/form/EditorLoader'
import { useSavedReplies } from '@/hooks/api/use-saved-replies'
import type { ScreenProps } from '@/lib/navigation'

export function SavedReplyEditorScreen({
  route,
  navigation,
}: ScreenProps<'SavedReplyEditor'>): JSX.Element {
  const { t } = useTranslation()
  const query = useSavedReplies()
  const replyId = route.params?.id
  const title = t(replyId ? 'chat.savedReplies.edit' : 'chat.savedReplies.add')
  if (!replyId) return <SavedReplyForm title={title} onDone={navigation.goBack} />
  return (
    <EditorLoader allowsCached title={title} query={query}>
      {(replies) => (
        <SavedReplyForm
          title={title}
          reply={replies.find(({ id }) => id === replyId)}
          onDone={navigation.goBack}
        />
      )}
    </EditorLoader>
  )
}
