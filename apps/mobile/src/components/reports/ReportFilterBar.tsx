import type { Species } from '@pulang/shared/rules/pets'
import { REPORT_KINDS, type RadiusKm, type ReportKind } from '@pulang/shared/rules/reports'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { OptionSheet, type SingleChoiceProps } from '../form/OptionSheet'
import { buildSpeciesOptions } from '../listings/pet-options'
import { LocationChip } from '../location/LocationChip'
import { Carousel } from '../ui/Carousel'
import { Chip } from '../ui/Chip'
import { buildOptions } from '../ui/option'
import { SegmentedControl } from '../ui/SegmentedControl'
import { buildRadiusOptions } from './report-options'

export interface ReportFilters {
  radiusKm: RadiusKm
  kind?: ReportKind
  species?: Species
}

function SelectChip<Value>({
  title,
  ...choiceProps
}: SingleChoiceProps<Value> & { readonly title: string }): JSX.Element {
  const [isOpen, setIsOpen] = useState(false)
  const label = choiceProps.options.find(({ value }) => value === choiceProps.value)?.label ?? title
  return (
    <>
      <Chip
        label={choiceProps.value === undefined ? title : label}
        aria-label={`${title}: ${label}`}
        selected={choiceProps.value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
        {...choiceProps}
      />
    </>
  )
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
          options={[{ value: undefined, label: t('common.any') }, ...buildSpeciesOptions()]}
          value={filters.species}
          onChange={(species) => onChange({ ...filters, species })}
        />
        <LocationChip />
      </Carousel>
    </>
  )
}
