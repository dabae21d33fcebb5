import type { PublicReport } from '@pulang/shared/contracts/reports'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { UserSummary } from '../account/UserSummary'
import { FlagButton } from '../trust/FlagButton'
import { Card } from '../ui/Card'
import { ListGroup } from '../ui/ListGroup'
import { Notice } from '../ui/Notice'
import { Section } from '../ui/Section'
import { PosterRow } from './PosterRow'

/** For everyone but the author: who posted the report, and how to help. */
export function VisitorTools({ report }: { readonly report: PublicReport }): JSX.Element {
  const { t } = useTranslation()
  return (
    <>
      <Section title={t('reports.detail.author')}>
        <Card>
          <UserSummary user={report.author} />
        </Card>
      </Section>
      {report.status === 'open' && (
        <>
          <ListGroup>
            <PosterRow reportId={report.id} />
          </ListGroup>
          <Notice icon={ShieldCheck} message={t(`reports.detail.safety.${report.kind}`)} />
        </>
      )}
      <FlagButton targetType="report" targetId={report.id} />
    </>
  )
}
