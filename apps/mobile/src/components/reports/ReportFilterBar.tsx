import type { Species } from '@pulang/shared/rules/pets'
import { REPORT_KINDS, type RadiusKm, type ReportKind } from '@pulang/shared/rules/reports'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/tokens'
import { SelectChip } from '../form/SelectChip'
import { buildSpeciesOptions } from '../listings/pet-options'
import { LocationChip } from '../location/LocationChip'
import { Carousel } from '../ui/Carousel'
import { Row } from '../ui/Layout'
import { buildOptions } from '../ui/option'
import { SegmentedControl } from '../ui/SegmentedControl'
import { buildRadiusOptions } from './report-options'

export interface ReportFilters {
  radiusKm: RadiusKm
  kind?: ReportKind
  species?: Species
}

interface ReportFilterBarProps {
  readonly filters: ReportFilters
  readonly onChange: (filters: ReportFilters) => void
}

export function ReportFilterBar({ filters, onChange }: ReportFilterBarProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <Row wrap align="flex-start" style={styles.bar}>
      <View style={styles.kinds}>
        <SegmentedControl
          label={t('reports.filters.kind')}
          options={buildOptions(['all', ...REPORT_KINDS] as const, (kind) =>
            t(kind === 'all' ? 'reports.filters.all' : `reports.badge.${kind}`),
          )}
          value={filters.kind ?? 'all'}
          onChange={(kind) => onChange({ ...filters, kind: kind === 'all' ? undefined : kind })}
        />
      </View>
      <View style={styles.chips}>
        <Carousel gap="sm">
          <SelectChip
            title={t('reports.filters.radius')}
            options={buildRadiusOptions()}
            value={filters.radiusKm}
            onChange={(radiusKm) => onChange({ ...filters, radiusKm })}
          />
          <SelectChip
            title={t('pets.fields.species')}
            placeholder={t('pets.fields.species')}
            options={[{ value: undefined, label: t('common.any') }, ...buildSpeciesOptions()]}
            value={filters.species}
            onChange={(species) => onChange({ ...filters, species })}
          />
          <LocationChip />
        </Carousel>
      </View>
    </Row>
  )
}

// The two parts share a row in a wide window, and take one each on a phone.
const styles = StyleSheet.create({
  bar: { columnGap: spacing.lg },
  kinds: { flexGrow: 1, flexBasis: 280 },
  chips: { flexGrow: 5, flexShrink: 1, flexBasis: 400 },
})
