import { getOpenStatus, type WeeklySchedule } from '@pulang/shared/rules/weekly-schedule'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Clock from 'lucide-react-native/icons/clock'
import Moon from 'lucide-react-native/icons/moon'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useMinuteOfWeek } from '@/hooks/use-minute-of-week'
import { formatNextChange } from '@/lib/format-hours'
import { Badge } from '../ui/Badge'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

const STATUS_BADGES = {
  open: { tone: 'success', icon: CircleCheck },
  closed: { tone: 'danger', icon: Moon },
  unknown: { tone: 'neutral', icon: Clock },
} as const

export function OpenStatusLine({
  schedule,
}: {
  readonly schedule: WeeklySchedule | null
}): JSX.Element {
  const { t } = useTranslation()
  const minuteOfWeek = useMinuteOfWeek()
  const status = getOpenStatus(schedule, minuteOfWeek)
  const nextChange = formatNextChange(schedule, minuteOfWeek)
  return (
    <Row wrap>
      <Badge label={t(`directory.status.${status}`)} {...STATUS_BADGES[status]} />
      {nextChange !== undefined && (
        <Text variant="small" tone="secondary">
          {nextChange}
        </Text>
      )}
    </Row>
  )
}
