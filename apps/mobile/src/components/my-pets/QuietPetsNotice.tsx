import { QUIET_DAYS } from '@pulang/shared/rules/listing-lifecycle'
import Clock from 'lucide-react-native/icons/clock'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfirmAvailability } from '@/hooks/api/use-own-listings'
import { Notice } from '../ui/Notice'

interface QuietPetsNoticeProps {
  readonly count: number
  /** The search text that `count` is limited to. */
  readonly q: string | undefined
  readonly onConfirmed: () => void
}

export function QuietPetsNotice({ count, q, onConfirmed }: QuietPetsNoticeProps): JSX.Element {
  const { t } = useTranslation()
  const { mutate, isPending } = useConfirmAvailability()

  function confirmAll(): void {
    mutate({ body: { selection: { filters: { q }, excludedIds: [] } } }, { onSuccess: onConfirmed })
  }

  return (
    <Notice
      tone="warning"
      icon={Clock}
      message={t('myPets.quiet.notice', { count, days: QUIET_DAYS })}
      action={{ label: t('myPets.quiet.confirm'), loading: isPending, onPress: confirmAll }}
    />
  )
}
