import {
  DAYS_PER_WEEK,
  getWeekday,
  type WeeklySchedule,
} from '@pulang/shared/rules/weekly-schedule'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useMinuteOfWeek } from '@/hooks/use-minute-of-week'
import { formatDayHours, formatWeekday } from '@/lib/format-hours'
import { Card } from '../ui/Card'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'

/** The hours of the seven days from today. */
export function WeeklyHours({ schedule }: { readonly schedule: WeeklySchedule }): JSX.Element {
  const { t } = useTranslation()
  const today = getWeekday(useMinuteOfWeek())
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_unused, offset) => (today + offset) % DAYS_PER_WEEK,
  )
  return (
    <Card>
      {weekdays.map((weekday) => {
        const lines = formatDayHours(schedule, weekday)
        const variant = weekday === today ? 'strong' : 'body'
        return (
          <Row key={weekday} accessible gap="lg" align="flex-start">
            <Text variant={variant}>
              {weekday === today ? t('directory.hours.today') : formatWeekday(weekday)}
            </Text>
            <Text
              variant={variant}
              tone={lines.length > 0 ? 'neutral' : 'secondary'}
              style={styles.periods}
            >
              {lines.join('\n') || t('directory.status.closed')}
            </Text>
          </Row>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({
  periods: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
})
