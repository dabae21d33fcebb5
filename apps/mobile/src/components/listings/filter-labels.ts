import type { ListingFilters } from '@pulang/shared/contracts/listings'
import { t } from 'i18next'

interface FilterLabel {
  name: keyof ListingFilters
  label: string
}

/** Returns a label for each filter in use, except the search text. */
export function listFilterLabels(filters: ListingFilters): FilterLabel[] {
  const { species, gender, ageBand, state, vaccinated, spayed } = filters
  const labels: (FilterLabel | false | undefined)[] = [
    species && { name: 'species', label: t(`pets.species.${species}`) },
    gender && { name: 'gender', label: t(`pets.gender.${gender}`) },
    ageBand && { name: 'ageBand', label: t(`pets.ageBands.${ageBand}`) },
    state && { name: 'state', label: t(`common.states.${state}`) },
    vaccinated && { name: 'vaccinated', label: t('pets.fields.vaccinated') },
    spayed && { name: 'spayed', label: t('pets.fields.spayed') },
  ]
  return labels.filter((label): label is FilterLabel => Boolean(label))
}
