import { PLACE_LIMITS } from '@pulang/shared/rules/places'
import type { JSX } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useHoursPreview } from '@/hooks/api/use-places'
import { useDebouncedValue } from '@/hooks/use-debounced-value'
import type { PlaceFormState } from '@/hooks/use-place-form'
import { WeeklyHours } from '../directory/WeeklyHours'
import { FormTextField } from '../form/FormTextField'
import { Card } from '../ui/Card'
import { Notice } from '../ui/Notice'

/** The opening_hours text, and the week that the server reads from it. */
export function PlaceHoursField({
  form: { control },
}: {
  readonly form: PlaceFormState
}): JSX.Element {
  const { t } = useTranslation()
  const [text, state = 'Kuala Lumpur'] = useWatch({ control, name: ['hours', 'state'] })
  const hours = useDebouncedValue(text.trim())
  const preview = useHoursPreview(hours, state)
  const schedule = hours === '' ? undefined : preview.data
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="hours"
          label={t('directory.hours.title')}
          hint={t('manage.places.hoursHint')}
          maxLength={PLACE_LIMITS.maxHoursLength}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      {schedule && <WeeklyHours schedule={schedule} />}
      {schedule === null && <Notice tone="warning" message={t('errors.HOURS_UNREADABLE')} />}
    </>
  )
}
