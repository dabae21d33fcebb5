import { GENDERS, SPECIES, type Gender, type Species } from '@pulang/shared/rules/pets'
import { t } from 'i18next'
import type { LucideIcon } from 'lucide-react-native'
import Bird from 'lucide-react-native/icons/bird'
import Cat from 'lucide-react-native/icons/cat'
import Dog from 'lucide-react-native/icons/dog'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Rabbit from 'lucide-react-native/icons/rabbit'
import { buildOptions, type Option } from '../ui/option'

export const SPECIES_ICONS: Record<Species, LucideIcon> = {
  cat: Cat,
  dog: Dog,
  rabbit: Rabbit,
  bird: Bird,
  other: PawPrint,
}

export function buildSpeciesOptions(): Option<Species>[] {
  return SPECIES.map((value) => ({
    value,
    label: t(`pets.species.${value}`),
    icon: SPECIES_ICONS[value],
  }))
}

export function buildGenderOptions(): Option<Gender>[] {
  return buildOptions(GENDERS, (gender) => t(`pets.gender.${gender}`))
}
