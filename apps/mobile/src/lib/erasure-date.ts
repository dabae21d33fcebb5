import { RETENTION } from '@pulang/shared/rules/privacy'
import { addDays } from 'date-fns/addDays'
import { formatDate } from './format'

export function formatErasureDate(deletionRequestedAt: string | Date = new Date()): string {
  return formatDate(addDays(deletionRequestedAt, RETENTION.deletionWaitDays))
}
