import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { SavedReplyForm } from '@/components/chat/SavedReplyForm'
import { QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { useSavedReplies } from '@/hooks/api/use-saved-replies'
import type { ScreenProps } from '@/lib/navigation'

export function SavedReplyEditorScreen({
  route,
  navigation,
}: ScreenProps<'SavedReplyEditor'>): JSX.Element {
  const { t } = useTranslation()
  const query = useSavedReplies()
  const replyId = route.params?.id
  return (
    <ScrollScreen title={t(replyId ? 'chat.savedReplies.edit' : 'chat.savedReplies.add')}>
      <QueryView query={query}>
        {(replies) => (
          <SavedReplyForm
            reply={replies.find(({ id }) => id === replyId)}
            onDone={navigation.goBack}
          />
        )}
      </QueryView>
    </ScrollScreen>
  )
}
