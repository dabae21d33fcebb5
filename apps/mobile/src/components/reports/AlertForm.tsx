import { alertSettingsSchema, type AlertSubscription } from '@pulang/shared/contracts/alerts'
import { pointSchema } from '@pulang/shared/contracts/fields'
import { DEFAULT_RADIUS_KM, REPORT_LIMITS } from '@pulang/shared/rules/reports'
import BellRing from 'lucide-react-native/icons/bell-ring'
import type { JSX } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDeleteAlertSubscription, useSaveAlertSubscription } from '@/hooks/api/use-alerts'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useZodForm } from '@/hooks/use-zod-form'
import { showToast } from '@/store/overlay-store'
import { useUserLocation } from '@/store/preferences-store'
import { ChoiceField, MultiChoiceField } from '../form/ChoiceField'
import { buildSpeciesOptions } from '../listings/pet-options'
import { PinField } from '../map/PinField'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Notice } from '../ui/Notice'
import { ScrollScreen } from '../ui/Screen'
import { buildRadiusOptions } from './report-options'

const formSchema = alertSettingsSchema.omit({ lat: true, lng: true }).extend({ point: pointSchema })

interface AlertFormProps {
  readonly subscription: AlertSubscription | null
  readonly onDone: () => void
}

export function AlertForm({ subscription, onDone }: AlertFormProps): JSX.Element {
  const { t } = useTranslation()
  const userLocation = useUserLocation()
  const { lat, lng } = subscription ?? userLocation
  const { control, formState, handleSubmit } = useZodForm(formSchema, {
    point: { lat, lng },
    radiusKm: subscription?.radiusKm ?? DEFAULT_RADIUS_KM,
    species: subscription?.species ?? ['cat', 'dog'],
  })
  const point = useController({ control, name: 'point' })
  const radius = useController({ control, name: 'radiusKm' })
  const species = useController({ control, name: 'species' })
  const leaveWithoutPrompt = useDiscardGuard(formState.isDirty)

  function finishEditing(message: string): void {
    showToast(message)
    leaveWithoutPrompt(onDone)
  }

  const saving = useSaveAlertSubscription(() => finishEditing(t('reports.alerts.turnedOn')))
  const deletion = useDeleteAlertSubscription(() => finishEditing(t('reports.alerts.turnedOff')))
  const footer = (
    <ButtonRow>
      {subscription && (
        <Button
          variant="outline"
          label={t('reports.alerts.turnOff')}
          loading={deletion.isPending}
          onPress={() => deletion.mutate({})}
        />
      )}
      <Button
        label={t(subscription ? 'common.save' : 'reports.alerts.turnOn')}
        loading={saving.isPending}
        onPress={handleSubmit(({ point, ...values }) =>
          saving.mutate({ body: { ...point, ...values } }),
        )}
      />
    </ButtonRow>
  )

  return (
    <ScrollScreen title={t('reports.alerts.title')} footer={footer}>
      <Notice
        icon={BellRing}
        message={t('reports.alerts.intro', { limit: REPORT_LIMITS.maxAlertsPerSubscriberPerDay })}
      />
      <MultiChoiceField
        label={t('reports.alerts.species')}
        error={species.fieldState.error && t('reports.alerts.speciesError')}
        options={buildSpeciesOptions()}
        values={species.field.value}
        onChange={species.field.onChange}
      />
      <ChoiceField
        label={t('reports.filters.radius')}
        options={buildRadiusOptions()}
        value={radius.field.value}
        onChange={radius.field.onChange}
      />
      <PinField
        label={t('reports.alerts.area')}
        hint={t('reports.alerts.areaHint')}
        radiusKm={radius.field.value}
        value={point.field.value}
        onChange={point.field.onChange}
      />
    </ScrollScreen>
  )
}
