import type { ConversationGroup } from '@pulang/shared/contracts/conversations'
import { StackActions, useNavigation } from '@react-navigation/native'
import Reply from 'lucide-react-native/icons/reply'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { formatSubjectName } from '@/lib/chat/format'
import { spacing } from '@/theme/tokens'
import { Badge } from '../ui/Badge'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { InboxCard } from './InboxCard'
import { SubjectStatusBadge } from './SubjectStatusBadge'

export function ConversationGroupCard({
  group,
}: {
  readonly group: ConversationGroup
}): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { subjectId, subject, conversationCount, needsReplyCount } = group
  return (
    <InboxCard
      item={group}
      title={formatSubjectName(subject)}
      onPress={() => navigation.dispatch(StackActions.push('Inbox', { subjectId }))}
    >
      <Row wrap style={styles.facts}>
        <Text variant="small" tone="secondary">
          {t('chat.inbox.chatCount', { count: conversationCount })}
        </Text>
        {needsReplyCount > 0 && (
          <Badge
            tone="warning"
            icon={Reply}
            label={t('chat.inbox.waitingCount', { total: needsReplyCount })}
          />
        )}
        {subject.status !== 'available' && <SubjectStatusBadge status={subject.status} />}
      </Row>
    </InboxCard>
  )
}

const styles = StyleSheet.create({
  facts: { marginTop: spacing.xs, rowGap: spacing.xs },
})
