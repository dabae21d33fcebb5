import type { Enquiry } from '@pulang/shared/contracts/conversations'
import { fillSavedReply } from '@pulang/shared/rules/chat'
import { truncateText } from '@pulang/shared/rules/text'
import { useNavigation } from '@react-navigation/native'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import { Fragment, useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { useSavedReplies } from '@/hooks/api/use-saved-replies'
import { formatSubjectName } from '@/lib/chat/format'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { IconButton } from '../ui/IconButton'
import { ListRow } from '../ui/ListRow'
import { QueryView } from '../ui/QueryView'
import { Sheet } from '../ui/Sheet'
import { ChatSkeleton } from './ChatSkeleton'

const PREVIEW_LENGTH = 140

interface SavedReplyPickerProps {
  readonly chat: Enquiry
  /** Receives the reply with its placeholders filled. */
  readonly onSelect: (text: string) => void
}

export function SavedReplyPicker({ chat, onSelect }: SavedReplyPickerProps): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useSavedReplies()
  const [isOpen, setIsOpen] = useState(false)
  const values = { name: chat.peer.displayName, pet: formatSubjectName(chat.subject) }
  const isEmpty = query.data?.length === 0

  function selectReply(text: string): void {
    setIsOpen(false)
    onSelect(fillSavedReply(text, values))
  }

  function editReplies(): void {
    setIsOpen(false)
    navigation.navigate(isEmpty ? 'SavedReplyEditor' : 'SavedReplies')
  }

  return (
    <>
      <IconButton
        icon={MessageSquareText}
        tone="action"
        label={t('chat.savedReplies.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        flush
        visible={isOpen}
        title={t('chat.savedReplies.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            variant="tonal"
            label={t(isEmpty ? 'chat.savedReplies.add' : 'chat.savedReplies.manage')}
            onPress={editReplies}
          />
        }
      >
        {isEmpty && (
          <EmptyState
            illustration="inbox"
            title={t('chat.savedReplies.emptyTitle')}
            message={t('chat.savedReplies.emptyBody')}
          />
        )}
        <QueryView query={query} skeleton={<ChatSkeleton />}>
          {(replies) =>
            replies.map(({ id, text }, index) => (
              <Fragment key={id}>
                {index > 0 && <Divider horizontalInset />}
                <ListRow
                  title={truncateText(fillSavedReply(text, values), PREVIEW_LENGTH)}
                  trailing={null}
                  onPress={() => selectReply(text)}
                />
              </Fragment>
            ))
          }
        </QueryView>
      </Sheet>
    </>
  )
}
