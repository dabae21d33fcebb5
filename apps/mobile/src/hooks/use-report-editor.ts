import { reportsApi, type OwnReport } from '@pulang/shared/contracts/reports'
import type { Showcase } from '@pulang/shared/contracts/showcases'
import type { Point } from '@pulang/shared/geo/distance'
import type { ReportKind } from '@pulang/shared/rules/reports'
import { StackActions, useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useWatch, type FieldErrors } from 'react-hook-form'
import { buildRequest } from '@/lib/queued-write'
import {
  buildNewReportValues,
  reportFormSchema,
  toReportFormValues,
  type ReportFormValues,
  type ValidReportForm,
} from '@/lib/report-form'
import { formatReportName } from '@/lib/report-text'
import { waitForWrite } from '@/services/queue/draft-queue'
import { REPORT_READ_ENDPOINTS } from './api/use-reports'
import { useDevicePoint } from './use-device-point'
import { useDraftForm, type DraftForm } from './use-draft-form'
import { useRequireSignIn } from './use-require-sign-in'

export interface ReportEditorSource {
  readonly kind: ReportKind
  /** The report to edit. */
  readonly report?: OwnReport
  /** The pet that a new report is about, and its profile if that has loaded. */
  readonly showcaseId?: string
  readonly showcase?: Showcase
}

interface ReportEditor {
  draft: DraftForm<ReportFormValues, ValidReportForm>
  /** Stands for the pin until the user sets one. It is kept out of the autosave. */
  devicePoint: Point | null
  isSending: boolean
  submitReport: (onInvalid: (errors: FieldErrors<ReportFormValues>) => void) => void
}

export function useReportEditor({
  kind,
  report,
  showcaseId,
  showcase,
}: ReportEditorSource): ReportEditor {
  const navigation = useNavigation()
  const requireSignIn = useRequireSignIn()
  const [isSending, setIsSending] = useState(false)
  const draft = useDraftForm({
    kind: 'report',
    schema: reportFormSchema,
    defaultValues: report ? toReportFormValues(report) : buildNewReportValues(kind, showcase),
    record: report,
    variant: showcaseId ?? kind,
  })
  const { form, recordId: id } = draft
  const hasPoint = useWatch({ control: form.control, name: 'point' }) !== null
  const devicePoint = useDevicePoint(!hasPoint)

  async function sendReport({ photos, point, ...values }: ValidReportForm): Promise<void> {
    const fields = { ...values, ...point, photoIds: photos.map((photo) => photo.id) }
    setIsSending(true)
    const writeId = await draft.enqueueDraft({
      title: formatReportName(fields),
      photos,
      invalidates: REPORT_READ_ENDPOINTS,
      create: buildRequest(reportsApi.createReport, { body: { id, ...fields } }),
      update: buildRequest(reportsApi.updateReport, { params: { id }, body: fields }),
    })
    const isRefused = !writeId || (await waitForWrite(writeId)) === 'refused'
    setIsSending(false)

    if (isRefused || !navigation.isFocused()) return
    if (report) navigation.goBack()
    else navigation.dispatch(StackActions.replace('ReportChecklist', { id, kind: fields.kind }))
  }

  function submitReport(onInvalid: (errors: FieldErrors<ReportFormValues>) => void): void {
    if (!hasPoint) form.setValue('point', devicePoint)
    void form.handleSubmit((values) => requireSignIn(() => void sendReport(values)), onInvalid)()
  }

  return { draft, devicePoint, isSending, submitReport }
}
