import type { ListingFilters } from '@pulang/shared/contracts/listings'
import { AGE_BANDS } from '@pulang/shared/rules/age'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceField } from '../form/ChoiceField'
import { SelectField } from '../form/SelectField'
import { SwitchField } from '../form/SwitchField'
import { buildStateOptions } from '../form/common-options'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Column } from '../ui/Layout'
import { buildOptions } from '../ui/option'
import { Sheet } from '../ui/Sheet'
import { buildGenderOptions, buildSpeciesOptions } from './pet-options'

interface FilterSheetProps {
  readonly visible: boolean
  readonly filters: ListingFilters
  readonly onChange: (changes: ListingFilters) => void
  readonly onClear: () => void
  readonly onClose: () => void
}

export function FilterSheet({
  visible,
  filters,
  onChange,
  onClear,
  onClose,
}: FilterSheetProps): JSX.Element {
  const { t } = useTranslation()
  const anyOption = { value: undefined, label: t('common.any') }
  const ageOptions = buildOptions(AGE_BANDS, (band) => t(`pets.ageBands.${band}`))
  const footer = (
    <ButtonRow>
      <Button variant="outline" label={t('listings.browse.clearFilters')} onPress={onClear} />
      <Button label={t('listings.browse.showPets')} onPress={onClose} />
    </ButtonRow>
  )

  return (
    <Sheet visible={visible} title={t('listings.browse.filters')} footer={footer} onClose={onClose}>
      <ChoiceField
        label={t('pets.fields.species')}
        options={[anyOption, ...buildSpeciesOptions()]}
        value={filters.species}
        onChange={(species) => onChange({ species })}
      />
      <ChoiceField
        label={t('pets.fields.gender')}
        options={[anyOption, ...buildGenderOptions()]}
        value={filters.gender}
        onChange={(gender) => onChange({ gender })}
      />
      <ChoiceField
        label={t('pets.fields.age')}
        options={[anyOption, ...ageOptions]}
        value={filters.ageBand}
        onChange={(ageBand) => onChange({ ageBand })}
      />
      <SelectField
        label={t('pets.fields.state')}
        options={[anyOption, ...buildStateOptions()]}
        value={filters.state}
        onChange={(state) => onChange({ state })}
      />
      <Column gap="none">
        {(['vaccinated', 'spayed'] as const).map((name) => (
          <SwitchField
            key={name}
            label={t(`pets.fields.${name}`)}
            value={filters[name] ?? false}
            onChange={(isRequired) => onChange({ [name]: isRequired || undefined })}
          />
        ))}
      </Column>
    </Sheet>
  )
}
