import type { OwnReport } from '@pulang/shared/contracts/reports'
import { useNavigation } from '@react-navigation/native'
import { isPast } from 'date-fns/isPast'
import { subDays } from 'date-fns/subDays'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Eye from 'lucide-react-native/icons/eye'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { extendReport } from '@/hooks/api/report-writes'
import { useConversations } from '@/hooks/api/use-conversations'
import { useSightings } from '@/hooks/api/use-sightings'
import { formatDate, formatTimeAgo, joinFacts } from '@/lib/format'
import { ListGroup } from '../ui/ListGroup'
import { ListRow } from '../ui/ListRow'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'
import { MatchesRow } from './MatchesRow'
import { PosterRow } from './PosterRow'

const EXTENSION_PROMPT_DAYS = 7

function SightingsRow({ reportId }: { readonly reportId: string }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: sightings } = useSightings(reportId)
  const [latest] = sightings ?? []
  const summary = latest
    ? joinFacts([latest.placeLabel, formatTimeAgo(latest.seenAt)])
    : t('reports.detail.noneYet')
  return (
    <ListRow
      icon={Eye}
      iconTone={latest ? 'success' : 'action'}
      title={t('reports.sightings.title')}
      subtitle={sightings && summary}
      onPress={() => navigation.navigate('ReportSightings', { id: reportId })}
    />
  )
}

function MessagesRow({ reportId }: { readonly reportId: string }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: conversations } = useConversations({ subjectId: reportId, needsReply: false })
  const [latest] = conversations ?? []
  const summary = latest
    ? joinFacts([latest.peer.displayName, formatTimeAgo(latest.lastMessageAt)])
    : t('reports.detail.noneYet')
  return (
    <ListRow
      icon={MessageCircle}
      iconTone={latest ? 'success' : 'action'}
      title={t('chat.message.list')}
      subtitle={conversations && summary}
      onPress={() => navigation.navigate('Inbox', { subjectId: reportId })}
    />
  )
}

/** What the author of an open report uses to search. */
export function AuthorTools({ report }: { readonly report: OwnReport }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, kind, alertedCount } = report
  const closingText = t('reports.detail.openUntil', { date: formatDate(report.closesAt) })
  const isClosingSoon = isPast(subDays(report.closesAt, EXTENSION_PROMPT_DAYS))

  return (
    <>
      {isClosingSoon && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          message={t('reports.extend.prompt', { date: formatDate(report.closesAt) })}
          action={{ label: t(`reports.extend.${kind}`), onPress: () => extendReport(report) }}
        />
      )}
      <ListGroup>
        <MatchesRow reportId={id} />
        <SightingsRow reportId={id} />
        <MessagesRow reportId={id} />
        <PosterRow reportId={id} />
        <ListRow
          icon={ListChecks}
          title={t('reports.checklist.title')}
          subtitle={t('reports.checklist.subtitle')}
          onPress={() => navigation.navigate('ReportChecklist', { id, kind })}
        />
      </ListGroup>
      <Text variant="small" tone="secondary" centered>
        {joinFacts([
          alertedCount > 0 && t('reports.detail.alerted', { count: alertedCount }),
          report.alertStatus === 'skipped' && t('reports.detail.notAlerted'),
          closingText,
        ])}
      </Text>
    </>
  )
}
