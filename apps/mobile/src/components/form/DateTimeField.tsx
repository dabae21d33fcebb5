import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import Calendar from 'lucide-react-native/icons/calendar'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { formatDate, formatDateTime } from '@/lib/format'
import { useLocale } from '@/store/preferences-store'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import type { DateTimeFieldProps } from './date-time-field-props'
import { PickerField } from './PickerField'

export function DateTimeField(props: DateTimeFieldProps): JSX.Element {
  const { mode, value, maximumDate, onChange, ...fieldProps } = props
  const { t } = useTranslation()
  const locale = useLocale()
  // The date on the iOS wheels while their sheet is open.
  const [wheelDate, setWheelDate] = useState<Date>()
  const formatValue = mode === 'date' ? formatDate : formatDateTime

  function commitDate(date: Date): void {
    setWheelDate(undefined)
    onChange(mode === 'date' ? format(date, 'yyyy-MM-dd') : date.toISOString())
  }

  // Android has no combined dialog, so the time dialog follows the date dialog.
  function handleAndroidDate(date: Date): void {
    if (mode === 'date') return commitDate(date)
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (_event, dateTime) => commitDate(dateTime),
    })
  }

  function openPicker(): void {
    const initialDate = value ? parseISO(value) : new Date()
    if (Platform.OS === 'ios') return setWheelDate(initialDate)
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      maximumDate,
      onValueChange: (_event, date) => handleAndroidDate(date),
    })
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueText={value ? formatValue(parseISO(value)) : undefined}
        onPress={openPicker}
      />
      {wheelDate && (
        <Sheet
          visible
          title={fieldProps.label}
          onClose={() => setWheelDate(undefined)}
          footer={<Button label={t('common.choose')} onPress={() => commitDate(wheelDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={locale}
            value={wheelDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setWheelDate(date)}
            style={styles.wheels}
          />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
})
