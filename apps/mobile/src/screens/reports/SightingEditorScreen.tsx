import Camera from 'lucide-react-native/icons/camera'
import Lock from 'lucide-react-native/icons/lock'
import type { JSX } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DateTimeField } from '@/components/form/DateTimeField'
import { FormTextField } from '@/components/form/FormTextField'
import { PinField } from '@/components/map/PinField'
import { PhotoField } from '@/components/photos/PhotoField'
import { PinnedReport } from '@/components/reports/PinnedReport'
import { ReportOutcome } from '@/components/reports/ReportOutcome'
import { RestoredDraftNotice } from '@/components/sync/RestoredDraftNotice'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { ScrollScreen } from '@/components/ui/Screen'
import { useReport } from '@/hooks/api/use-reports'
import { useSightingEditor } from '@/hooks/use-sighting-editor'
import type { ScreenProps } from '@/lib/navigation'
import { useCurrentUser } from '@/store/session-store'

export function SightingEditorScreen({
  route,
  navigation,
}: ScreenProps<'SightingEditor'>): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const { id } = route.params
  const { data: report } = useReport(id)
  const { draft, devicePoint, isSending, submitSighting } = useSightingEditor(id, report)
  const { control } = draft.form
  const point = useController({ control, name: 'point', rules: { deps: 'placeLabel' } })
  const seenAt = useController({ control, name: 'seenAt' })
  const photos = useController({ control, name: 'photos' })

  if (report && report.status !== 'open') {
    return (
      <ScrollScreen title={t('reports.sightings.add')}>
        <ReportOutcome status={report.status} isAuthor={report.authorId === user?.id} />
      </ScrollScreen>
    )
  }

  const sendButton = (
    <Button label={t('reports.sightings.send')} loading={isSending} onPress={submitSighting} />
  )

  return (
    <ScrollScreen title={t('reports.sightings.add')} footer={sendButton}>
      <PinnedReport report={report} />
      <RestoredDraftNotice draft={draft} />
      <Notice icon={Lock} message={t('reports.sightings.privacy')} />
      <PinField
        label={t('reports.sightings.pin')}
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
