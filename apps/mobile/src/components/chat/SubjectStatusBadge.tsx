import type { SubjectSummary } from '@pulang/shared/contracts/conversations'
import Archive from 'lucide-react-native/icons/archive'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ListingStatusBadge } from '../listings/ListingStatusBadge'
import { ReportBadge } from '../reports/ReportBadge'
import { Badge } from '../ui/Badge'

export function SubjectStatusBadge({ status }: Pick<SubjectSummary, 'status'>): JSX.Element {
  const { t } = useTranslation()
  switch (status) {
    case 'lost':
    case 'found':
      return <ReportBadge kind={status} status="open" />
    case 'reunited':
      return <ReportBadge kind="lost" status={status} />
    case 'unavailable':
      return <Badge icon={Archive} label={t('chat.notListed')} />
    default:
      return <ListingStatusBadge status={status} />
  }
}
