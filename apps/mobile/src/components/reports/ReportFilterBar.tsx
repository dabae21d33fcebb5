import type { Species } from '@pulang/shared/rules/pets'
import { REPORT_KINDS, type RadiusKm, type ReportKind } from '@pulang/shared/rules/reports'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { SelectChip } from '../form/SelectChip'
import { buildSpeciesOptions } from '../listings/pet-options'
import { LocationChip } from '../location/LocationChip'
import { Carousel } from '../ui/Carousel'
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
    <>
      <SegmentedControl
        label={t('reports.filters.kind')}
        options={buildOptions(['all', ...REPORT_KINDS] as const, (kind) =>
          t(kind === 'all' ? 'reports.filters.all' : `reports.badge.${kind}`),
        )}
        value={filters.kind ?? 'all'}
        onChange={(kind) => onChange({ ...filters, kind: kind === 'all' ? undefined : kind })}
      />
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
    </>
  )
}
