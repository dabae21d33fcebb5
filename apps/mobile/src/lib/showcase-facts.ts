import type { Showcase } from '@pulang/shared/contracts/showcases'
import { differenceInMonths } from 'date-fns/differenceInMonths'
import { parseISO } from 'date-fns/parseISO'
import { t } from 'i18next'
import { formatAge, joinFacts } from './format'

/** For example "Domestic Short Hair · 3 years". */
export function formatBreedAndAge({ breed, species, birthday }: Showcase): string {
  return joinFacts([
    breed || t(`pets.species.${species}`),
    birthday && formatAge(differenceInMonths(new Date(), parseISO(birthday))),
  ])
}
