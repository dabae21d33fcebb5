import Camera from 'lucide-react-native/icons/camera'
import Lock from 'lucide-react-native/icons/lock'
import type { JSX } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DateTimeField } from '@/components/form/DateTimeField'
import { FormTextField } from '@/components/form/FormTextField'
import { PinField } from '@/components/map/PinField'
import { PhotoField } from '@/components/photos/PhotoField'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { useReport } from '@/hooks/api/use-reports'
import { useCreateSighting } from '@/hooks/api/use-sightings'
import { useDevicePoint } from '@/hooks/use-device-point'
import { useDiscardGuard } from '@/hooks/use-discard-guard'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { useZodForm } from '@/hooks/use-zod-form'
import type { ScreenProps } from '@/lib/navigation'
import { sightingFormSchema } from '@/lib/report-form'
import { translateError } from '@/lib/request-error'
import { showToast } from '@/store/overlay-store'
import { useCurrentUser } from '@/store/session-store'

export function SightingEditorScreen({
  route,
  navigation,
}: ScreenProps<'SightingEditor'>): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const requireSignIn = useRequireSignIn()
  const { data: report } = useReport(route.params.id)
  const form = useZodForm(sightingFormSchema, {
    point: null,
    placeLabel: '',
    seenAt: new Date().toISOString(),
    note: '',
    photos: [],
  })
  const { control } = form
  const point = useController({ control, name: 'point' })
  const seenAt = useController({ control, name: 'seenAt' })
  const photos = useController({ control, name: 'photos' })
  const devicePoint = useDevicePoint(point.field.value === null)
  const leaveWithoutPrompt = useDiscardGuard(form.formState.isDirty)
  const { mutate, isPending, error } = useCreateSighting(route.params.id)

  function handleSent(): void {
    showToast(t('reports.sightings.sent'))
    leaveWithoutPrompt(navigation.goBack)
  }

  function submitSighting(): void {
    if (point.field.value === null) form.setValue('point', devicePoint)
    void form.handleSubmit((values) => {
      const startSending = (): void => mutate(values, { onSuccess: handleSent })
      if (report?.allowsAnonymousSightings === false) requireSignIn(startSending)
      else startSending()
    })()
  }

  const footer = (
    <>
      {error && <Notice tone="danger" message={translateError(error)} />}
      <Button label={t('reports.sightings.send')} loading={isPending} onPress={submitSighting} />
    </>
  )

  return (
    <ScrollScreen title={t('reports.sightings.add')} footer={footer}>
      <Notice icon={Lock} message={t('reports.sightings.privacy')} />
      <PinField
        label={t('reports.sightings.pin')}
        error={point.fieldState.error && t('reports.editor.pinError')}
        value={point.field.value ?? devicePoint}
        initialCenter={report}
        onChange={point.field.onChange}
      />
      <FormTextField control={control} name="placeLabel" label={t('reports.editor.placeLabel')} />
      <DateTimeField
        mode="datetime"
        label={t('reports.editor.time')}
        error={seenAt.fieldState.error && t('reports.editor.timeError')}
        maximumDate={new Date()}
        value={seenAt.field.value}
        onChange={seenAt.field.onChange}
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('reports.sightings.note')}
        placeholder={t('reports.sightings.noteExample')}
      />
      {user ? (
        <PhotoField
          label={t('reports.sightings.photo')}
          maxCount={1}
          value={photos.field.value}
          onChange={photos.field.onChange}
        />
      ) : (
        <Button
          variant="outline"
          icon={Camera}
          label={t('reports.sightings.signInForPhoto')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </ScrollScreen>
  )
}
