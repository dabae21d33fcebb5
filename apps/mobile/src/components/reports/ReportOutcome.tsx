import type { ReportStatus } from '@pulang/shared/rules/reports'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '../ui/Card'
import { Illustration } from '../ui/Illustration'
import { Column } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { Text } from '../ui/Text'

interface ReportOutcomeProps {
  readonly status: Exclude<ReportStatus, 'open'>
  readonly isAuthor: boolean
}

export function ReportOutcome({ status, isAuthor }: ReportOutcomeProps): JSX.Element {
  const { t } = useTranslation()
  if (status === 'closed') return <Notice message={t('reports.detail.closed')} />
  if (status === 'hidden') return <Notice tone="warning" message={t('errors.ITEM_HIDDEN')} />
  return (
    <Card>
      <Column gap="xs" align="center">
        <Illustration name="reunited" width={160} />
        <Text variant="title" role="heading" aria-level={2} centered>
          {t('reports.detail.reunitedTitle')}
        </Text>
        <Text tone="secondary" centered>
          {t(isAuthor ? 'reports.detail.reunitedAuthor' : 'reports.detail.reunitedVisitor')}
        </Text>
      </Column>
    </Card>
  )
}
