import type { PublishRequirement } from '@pulang/shared/rules/listing-lifecycle'
import { t } from 'i18next'

/** `requirements` must not be empty. */
export function formatRequirementList(requirements: readonly PublishRequirement[]): string {
  const labels = requirements.map((requirement) => t(`myPets.requirements.${requirement}`))
  return labels.reduce((list, item) => t('myPets.requirementList', { list, item }))
}

export function formatMissingRequirements(requirements: readonly PublishRequirement[]): string {
  return t('myPets.needs', { requirements: formatRequirementList(requirements) })
}
