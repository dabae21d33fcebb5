import type { OwnListingCounts } from '@pulang/shared/contracts/listings'
import { LISTING_STATUSES, type OwnListingGroup } from '@pulang/shared/rules/listing-lifecycle'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Carousel } from '../ui/Carousel'
import { ChipGroup } from '../ui/ChipGroup'
import { buildOptions } from '../ui/option'

const GROUP_ORDER = [
  undefined,
  'quiet',
  'hidden',
  'draft',
  'available',
  'reserved',
  'adopted',
  'archived',
] as const

/** An undefined `group` counts every listing. */
export function countGroup(counts: OwnListingCounts, group: OwnListingGroup | undefined): number {
  const groups = group ? [group] : LISTING_STATUSES
  return groups.reduce((total, name) => total + (counts[name] ?? 0), 0)
}

interface GroupChipsProps {
  readonly counts: OwnListingCounts
  readonly value: OwnListingGroup | undefined
  readonly onChange: (group: OwnListingGroup | undefined) => void
}

export function GroupChips({ counts, value, onChange }: GroupChipsProps): JSX.Element {
  const { t } = useTranslation()
  const groups = GROUP_ORDER.filter((group) => !group || group === value || counts[group])
  return (
    <Carousel gap="sm">
      <ChipGroup
        label={t('myPets.statusFilter')}
        options={buildOptions(
          groups,
          (group) => `${t(`myPets.groups.${group ?? 'all'}`)} ${countGroup(counts, group)}`,
        )}
        value={value}
        onChange={onChange}
      />
    </Carousel>
  )
}
