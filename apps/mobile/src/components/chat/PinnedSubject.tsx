import type { Enquiry } from '@pulang/shared/contracts/conversations'
import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { JSX } from 'react'
import { StyleSheet } from 'react-native'
import { formatSubjectName } from '@/lib/chat/format'
import { radii, spacing } from '@/theme/tokens'
import { PhotoImage } from '../photos/PhotoImage'
import { Card, PressableCard } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { SubjectStatusBadge } from './SubjectStatusBadge'

interface PinnedSubjectProps {
  readonly chat: Pick<Enquiry, 'subjectType' | 'subjectId' | 'subject'>
}

/** The pet that a chat is about. It opens the listing or report while that is public. */
export function PinnedSubject({
  chat: { subjectType, subjectId, subject },
}: PinnedSubjectProps): JSX.Element {
  const navigation = useNavigation()
  const isPublic = subject.status !== 'unavailable'
  const screenName = subjectType === 'listing' ? 'PetDetail' : 'ReportDetail'
  const content = (
    <Row gap="md" style={styles.row}>
      <PhotoImage photo={subject.cover} style={styles.photo} />
      <Row fill wrap justify="space-between" style={styles.summary}>
        <Text variant="strong" numberOfLines={1}>
          {formatSubjectName(subject)}
        </Text>
        <SubjectStatusBadge status={subject.status} />
      </Row>
      {isPublic && <Icon source={ChevronRight} tone="secondary" />}
    </Row>
  )
  if (!isPublic) return <Card flush>{content}</Card>
  return (
    <PressableCard
      flush
      onPress={() => navigation.navigate(screenName, { id: subjectId }, { pop: true })}
    >
      {content}
    </PressableCard>
  )
}

const styles = StyleSheet.create({
  row: { padding: spacing.sm },
  photo: { width: 44, height: 44, borderRadius: radii.control },
  summary: { rowGap: 0 },
})
