import { reportsApi, type PublicReport } from '@pulang/shared/contracts/reports'
import { sightingsApi } from '@pulang/shared/contracts/sightings'
import type { Point } from '@pulang/shared/geo/distance'
import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { generateId } from '@/lib/id'
import { buildRequest } from '@/lib/queued-write'
import {
  buildNewSightingValues,
  sightingFormSchema,
  type SightingFormValues,
  type ValidSightingForm,
} from '@/lib/report-form'
import { formatReportName } from '@/lib/report-text'
import { waitForWrite } from '@/services/queue/draft-queue'
import { showToast } from '@/store/overlay-store'
import { useSessionStore } from '@/store/session-store'
import { useDevicePoint } from './use-device-point'
import { useDraftForm, type DraftForm } from './use-draft-form'
import { useRequireSignIn } from './use-require-sign-in'

interface SightingEditor {
  draft: DraftForm<SightingFormValues, ValidSightingForm>
  /** Stands for the pin until the user sets one. It is kept out of the autosave. */
  devicePoint: Point | null
  isSending: boolean
  submitSighting: () => void
}

/** `report` is undefined until it has loaded, which a sighting does not wait for. */
export function useSightingEditor(reportId: string, report?: PublicReport): SightingEditor {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const requireSignIn = useRequireSignIn()
  const [isSending, setIsSending] = useState(false)
  const draft = useDraftForm({
    kind: 'sighting',
    schema: sightingFormSchema,
    defaultValues: buildNewSightingValues(),
    variant: reportId,
  })
  const { form } = draft
  const hasPoint = useWatch({ control: form.control, name: 'point' }) !== null
  const devicePoint = useDevicePoint(!hasPoint)

  async function sendSighting({ photos, point, ...values }: ValidSightingForm): Promise<void> {
    // The server ignores a repeated id, so a correction to a queued sighting needs its own.
    const body = { id: generateId(), ...values, ...point, photoId: photos[0]?.id }
    setIsSending(true)
    const writeId = await draft.enqueueDraft({
      title: report ? formatReportName(report) : t('reports.sightings.report'),
      photos,
      cover: report?.cover,
      preview: reportId,
      isAnonymous: useSessionStore.getState().token === null,
      // A refusal usually means that the report has ended, or no longer accepts visitors.
      invalidates: [sightingsApi.listSightings, reportsApi.getReport],
      create: buildRequest(sightingsApi.createSighting, { params: { id: reportId }, body }),
    })
    const outcome = writeId ? await waitForWrite(writeId) : 'refused'
    setIsSending(false)

    if (outcome === 'refused') return
    showToast(t(`reports.sightings.${outcome}`))
    if (navigation.isFocused()) navigation.goBack()
  }

  function submitSighting(): void {
    if (!hasPoint) form.setValue('point', devicePoint)
    void form.handleSubmit((values) => {
      const needsAccount = report?.allowsAnonymousSightings === false || values.photos.length > 0
      if (needsAccount) requireSignIn(() => void sendSighting(values))
      else void sendSighting(values)
    })()
  }

  return { draft, devicePoint, isSending, submitSighting }
}
