import { useRef, type JSX } from 'react'
import type { FieldErrors } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View, type ScrollView } from 'react-native'
import { useReportEditor, type ReportEditorSource } from '@/hooks/use-report-editor'
import type { ReportFormValues } from '@/lib/report-form'
import { RestoredDraftNotice } from '../sync/RestoredDraftNotice'
import { Button } from '../ui/Button'
import { ScrollScreen } from '../ui/Screen'
import { Section } from '../ui/Section'
import { AnimalFields, DetailFields, PlaceFields } from './ReportFields'

export function ReportEditor(source: ReportEditorSource): JSX.Element {
  const { t } = useTranslation()
  const { draft, devicePoint, isSending, submitReport } = useReportEditor(source)
  const scrollRef = useRef<ScrollView>(null)
  const placeOffset = useRef(0)
  const { kind, report } = source
  const fieldsProps = { control: draft.form.control, kind }

  // An invalid text field takes the focus, which scrolls to it; the other controls cannot.
  function revealError({
    photos,
    species,
    point,
    lastSeenAt,
  }: FieldErrors<ReportFormValues>): void {
    if (photos ?? species) scrollRef.current?.scrollTo({ y: 0 })
    else if (point ?? lastSeenAt) scrollRef.current?.scrollTo({ y: placeOffset.current })
  }

  return (
    <ScrollScreen
      title={t(report ? 'reports.editor.editTitle' : `reports.start.${kind}`)}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t('reports.editor.save')}
          loading={isSending}
          onPress={() => submitReport(revealError)}
        />
      }
    >
      <RestoredDraftNotice draft={draft} />
      <AnimalFields {...fieldsProps} />
      <View onLayout={({ nativeEvent }) => (placeOffset.current = nativeEvent.layout.y)}>
        <Section title={t('reports.editor.placeSection')}>
          <PlaceFields {...fieldsProps} devicePoint={devicePoint} />
        </Section>
      </View>
      <Section title={t('reports.editor.detailsSection')}>
        <DetailFields {...fieldsProps} />
      </Section>
    </ScrollScreen>
  )
}
