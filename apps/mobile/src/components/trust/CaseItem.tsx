import type { ModerationCase } from '@pulang/shared/contracts/moderation'
import { formatRinggit } from '@pulang/shared/rules/money'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { joinFacts } from '@/lib/format'
import { PhotoCarousel } from '../photos/PhotoCarousel'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'

/** The flagged listing, report or showcase profile. */
export function CaseItem({ item }: { readonly item: ModerationCase }): JSX.Element {
  const { t } = useTranslation()
  const { name, description, flaggedDescription, feeSen } = item
  const facts = joinFacts([
    feeSen > 0 && t('trust.case.fee', { amount: formatRinggit(feeSen) }),
    ...item.details,
  ])
  return (
    <Section title={t(`trust.targets.${item.targetType}`)}>
      {item.isDeleted && <Notice message={t('trust.case.deleted')} />}
      <Card>
        {name !== '' && <Text variant="title">{name}</Text>}
        {facts !== '' && (
          <Text variant="small" tone="secondary">
            {facts}
          </Text>
        )}
        {description !== '' && <Text selectable>{description}</Text>}
      </Card>
      {flaggedDescription !== '' && flaggedDescription !== description && (
        <Card>
          <Text variant="label" tone="warning">
            {t('trust.case.flaggedDescription')}
          </Text>
          <Text selectable>{flaggedDescription}</Text>
        </Card>
      )}
      {item.photos.length > 0 && <PhotoCarousel photos={item.photos} />}
    </Section>
  )
}
