import type { PublishRequirement } from '@pulang/shared/rules/listing-lifecycle'
import { t } from 'i18next'

export function formatMissingRequirements(requirements: readonly PublishRequirement[]): string {
  const labels = requirements.map((requirement) => t(`myPets.requirements.${requirement}`))
  return t('myPets.needs', { requirements: labels.join(', ') })
}
