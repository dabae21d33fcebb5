import type { PlaceFilters } from '@pulang/shared/contracts/places'
import { STATE_NAMES } from '@pulang/shared/geo/states'
import { PLACE_TYPES } from '@pulang/shared/rules/places'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Clock from 'lucide-react-native/icons/clock'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { OptionSheet } from '../form/OptionSheet'
import { Carousel } from '../ui/Carousel'
import { Chip } from '../ui/Chip'
import { buildOptions } from '../ui/option'
import { PLACE_APPEARANCES } from './place-appearance'

interface PlaceFilterChipsProps {
  readonly filters: PlaceFilters
  readonly onChange: (changes: PlaceFilters) => void
}

export function PlaceFilterChips({ filters, onChange }: PlaceFilterChipsProps): JSX.Element {
  const { t } = useTranslation()
  const [isStateSheetOpen, setIsStateSheetOpen] = useState(false)
  const allStatesLabel = t('directory.filters.allStates')
  const stateLabel = filters.state ? t(`common.states.${filters.state}`) : allStatesLabel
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
      <Chip
        label={stateLabel}
        aria-label={`${t('pets.fields.state')}: ${stateLabel}`}
        trailingIcon={ChevronDown}
        selected={filters.state !== undefined}
        onPress={() => setIsStateSheetOpen(true)}
      />
      <OptionSheet
        visible={isStateSheetOpen}
        title={t('pets.fields.state')}
        options={[
          { value: undefined, label: allStatesLabel },
          ...buildOptions(STATE_NAMES, (state) => t(`common.states.${state}`)),
        ]}
        value={filters.state}
        onChange={(state) => onChange({ state })}
        onClose={() => setIsStateSheetOpen(false)}
      />
    </Carousel>
  )
}
