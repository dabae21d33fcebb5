import type { Message } from '@pulang/shared/contracts/conversations'
import type { ModerationCase } from '@pulang/shared/contracts/moderation'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCaseMessages } from '@/hooks/api/use-moderation'
import { formatDateTime, joinFacts } from '@/lib/format'
import { Bubble } from '../chat/Bubble'
import { MessagePhoto } from '../chat/MessagePhoto'
import { Button } from '../ui/Button'
import { Column } from '../ui/Layout'
import { QueryView } from '../ui/QueryView'
import { Section } from '../ui/Section'
import { RowsSkeleton } from '../ui/Skeleton'
import { Text } from '../ui/Text'

/** The flagged conversation, as its reporter sees it. */
export function CaseMessages({ item }: { readonly item: ModerationCase }): JSX.Element {
  const { t } = useTranslation()
  const query = useCaseMessages(item.id)

  function renderMessage({ id, senderId, text, photo, createdAt }: Message): JSX.Element {
    const isFromReporter = senderId !== item.user.id
    const sender = isFromReporter ? item.flags[0]?.reporter : item.user
    return (
      <Column key={id} gap="xs" align={isFromReporter ? 'flex-end' : 'flex-start'}>
        <Text variant="caption" tone="secondary">
          {joinFacts([sender?.displayName, formatDateTime(createdAt)])}
        </Text>
        <Bubble isOwn={isFromReporter} text={text}>
          {photo && <MessagePhoto photo={photo} />}
        </Bubble>
      </Column>
    )
  }

  return (
    <Section title={t('trust.case.messages')}>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('trust.case.earlierMessages')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <QueryView isInline query={query} skeleton={<RowsSkeleton />}>
        {(messages) => messages.map(renderMessage).reverse()}
      </QueryView>
    </Section>
  )
}
