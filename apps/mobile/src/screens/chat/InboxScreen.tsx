import Reply from 'lucide-react-native/icons/reply'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ConversationCard } from '@/components/chat/ConversationCard'
import { ConversationGroupCard } from '@/components/chat/ConversationGroupCard'
import { InboxMenu } from '@/components/chat/InboxMenu'
import { PinnedSubject } from '@/components/chat/PinnedSubject'
import { UnsentEnquiryNotice } from '@/components/chat/UnsentEnquiryNotice'
import { Carousel } from '@/components/ui/Carousel'
import { ChipGroup } from '@/components/ui/ChipGroup'
import type { EmptyStateProps } from '@/components/ui/EmptyState'
import { QueryList } from '@/components/ui/QueryList'
import { Screen } from '@/components/ui/Screen'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { useConversationGroups, useConversations } from '@/hooks/api/use-conversations'
import { useOpenBrowse } from '@/hooks/use-open-browse'
import type { ScreenProps } from '@/lib/navigation'

interface InboxListProps {
  readonly subjectId?: string
  readonly needsReply: boolean
  readonly empty: EmptyStateProps
}

function ConversationList({ subjectId, needsReply, empty }: InboxListProps): JSX.Element {
  const query = useConversations({ subjectId, needsReply })
  return (
    <QueryList
      query={query}
      empty={empty}
      scrollResetKey={String(needsReply)}
      renderItem={(conversation) => (
        <ConversationCard conversation={conversation} showsSubject={!subjectId} />
      )}
    />
  )
}

function GroupList({ needsReply, empty }: InboxListProps): JSX.Element {
  const query = useConversationGroups({ needsReply })
  return (
    <QueryList
      query={query}
      empty={empty}
      scrollResetKey={String(needsReply)}
      renderItem={(group) => <ConversationGroupCard group={group} />}
    />
  )
}

function SubjectHeader({ subjectId }: { readonly subjectId: string }): JSX.Element | undefined {
  const conversation = useConversations({ subjectId, needsReply: false }).data?.[0]
  return conversation && <PinnedSubject chat={conversation} />
}

export function InboxScreen({ route }: ScreenProps<'Inbox'>): JSX.Element {
  const { t } = useTranslation()
  const openBrowse = useOpenBrowse()
  const subjectId = route.params?.subjectId
  const [layout, setLayout] = useState<'recent' | 'byPet'>('recent')
  const [needsReply, setNeedsReply] = useState(false)
  const List = layout === 'byPet' && !subjectId ? GroupList : ConversationList

  const empty: EmptyStateProps = needsReply
    ? {
        illustration: 'inbox',
        title: t('chat.inbox.answeredTitle'),
        message: t('chat.inbox.answeredBody'),
        action: {
          variant: 'tonal',
          label: t('chat.inbox.showAll'),
          onPress: () => setNeedsReply(false),
        },
      }
    : {
        illustration: 'inbox',
        title: t('chat.inbox.emptyTitle'),
        message: t(subjectId ? 'chat.inbox.emptySubjectBody' : 'chat.inbox.emptyBody'),
        action: subjectId
          ? undefined
          : { label: t('chat.inbox.browse'), onPress: () => openBrowse() },
      }

  const toolbar = (
    <>
      {subjectId ? (
        <SubjectHeader subjectId={subjectId} />
      ) : (
        <SegmentedControl
          label={t('chat.inbox.layout')}
          options={[
            { value: 'recent', label: t('chat.inbox.recent') },
            { value: 'byPet', label: t('chat.inbox.byPet') },
          ]}
          value={layout}
          onChange={setLayout}
        />
      )}
      <Carousel>
        <ChipGroup
          label={t('chat.inbox.filter')}
          options={[
            { value: false, label: t('chat.inbox.all') },
            { value: true, label: t('chat.inbox.needsReply'), icon: Reply },
          ]}
          value={needsReply}
          onChange={setNeedsReply}
        />
      </Carousel>
      {!subjectId && <UnsentEnquiryNotice />}
    </>
  )

  return (
    <Screen
      title={t(subjectId ? 'chat.inbox.subjectTitle' : 'chat.inbox.title')}
      actions={<InboxMenu />}
      toolbar={toolbar}
    >
      <List subjectId={subjectId} needsReply={needsReply} empty={empty} />
    </Screen>
  )
}
