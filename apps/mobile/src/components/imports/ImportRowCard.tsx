import type { ImportRow } from '@pulang/shared/contracts/imports'
import { formatRinggit } from '@pulang/shared/rules/money'
import Ban from 'lucide-react-native/icons/ban'
import Check from 'lucide-react-native/icons/check'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { JSX, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatAge, formatLocality, joinFacts } from '@/lib/format'
import { Badge } from '../ui/Badge'
import { Card } from '../ui/Card'
import { Icon } from '../ui/Icon'
import { Column, Row } from '../ui/Layout'
import { Text } from '../ui/Text'

const ACTION_BADGES = {
  created: { tone: 'success', icon: Plus },
  updated: { tone: 'found', icon: Pencil },
  unchanged: { tone: 'neutral', icon: Check },
  skipped: { tone: 'danger', icon: Ban },
} as const

function ListingFacts({ listing }: Pick<ImportRow, 'listing'>): ReactNode {
  const { t } = useTranslation()
  if (!listing) return null
  const { species, breed, ageMonths, gender, groupSize, feeSen } = listing
  return (
    <Text variant="small" tone="secondary">
      {joinFacts([
        species && t(`pets.species.${species}`),
        groupSize > 1 && t('imports.petCount', { count: groupSize }),
        breed,
        ageMonths !== null && formatAge(ageMonths),
        gender !== 'unknown' && t(`pets.gender.${gender}`),
        listing.vaccinated && t('pets.fields.vaccinated'),
        listing.spayed && t('pets.fields.spayed'),
        formatLocality(listing),
        feeSen > 0 && formatRinggit(feeSen),
      ])}
    </Text>
  )
}

export function ImportRowCard({ row }: { readonly row: ImportRow }): JSX.Element {
  const { t } = useTranslation()
  const changedColumns = joinFacts(
    row.changedColumns.map((column) => t(`imports.columns.${column}`)),
  )
  return (
    <Card accessible>
      <Column gap="xs">
        <Row align="flex-start">
          <Column gap="xs" fill>
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {joinFacts([t('imports.preview.row', { row: row.row }), row.code])}
            </Text>
            <Text variant="strong" tone={row.name ? 'neutral' : 'secondary'}>
              {row.name || t('imports.preview.unnamed')}
            </Text>
          </Column>
          <Badge label={t(`imports.groups.${row.action}`)} {...ACTION_BADGES[row.action]} />
        </Row>
        <ListingFacts listing={row.listing} />
        {changedColumns !== '' && (
          <Text variant="small" tone="found">
            {t('imports.preview.changes', { columns: changedColumns })}
          </Text>
        )}
      </Column>
      {row.problems.map(({ code, column, value }) => (
        <Row key={`${code}/${column}`} align="flex-start">
          <Icon source={TriangleAlert} tone="warning" size={18} />
          <Text variant="small">
            {t(`imports.problems.${code}`, {
              column: column ? t(`imports.columns.${column}`) : '',
              value,
            })}
          </Text>
        </Row>
      ))}
    </Card>
  )
}
