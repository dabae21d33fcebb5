import type { PlaceFilters } from '@pulang/shared/contracts/places'
import { PLACE_TYPES } from '@pulang/shared/rules/places'
import Clock from 'lucide-react-native/icons/clock'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { SelectChip } from '../form/SelectChip'
import { buildStateOptions } from '../form/common-options'
import { Carousel } from '../ui/Carousel'
import { Chip } from '../ui/Chip'
import { PLACE_APPEARANCES } from './place-appearance'

interface PlaceFilterChipsProps {
  readonly filters: PlaceFilters
  readonly onChange: (changes: PlaceFilters) => void
}

export function PlaceFilterChips({ filters, onChange }: PlaceFilterChipsProps): JSX.Element {
  const { t } = useTranslation()

  return (
    <Carousel gap="sm">
      {PLACE_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          icon={PLACE_APPEARANCES[type].icon}
          label={t(`directory.filters.${type}`)}
          selected={filters.type === type}
          onPress={() => onChange({ type: filters.type === type ? undefined : type })}
        />
      ))}
      <Chip
        role="checkbox"
        icon={Clock}
        label={t('directory.filters.openNow')}
        selected={filters.openNow}
        onPress={() => onChange({ openNow: filters.openNow ? undefined : true })}
      />
      <SelectChip
        title={t('pets.fields.state')}
        options={[
          { value: undefined, label: t('directory.filters.allStates') },
          ...buildStateOptions(),
        ]}
        value={filters.state}
        onChange={(state) => onChange({ state })}
      />
    </Carousel>
  )
}
