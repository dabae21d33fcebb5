import { REPORT_KINDS } from '@pulang/shared/rules/reports'
import { useRef, type JSX } from 'react'
import { useController, type FieldErrors } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View, type ScrollView } from 'react-native'
import { useReportEditor, type ReportEditorSource } from '@/hooks/use-report-editor'
import type { ReportFormValues } from '@/lib/report-form'
import { RestoredDraftNotice } from '../sync/RestoredDraftNotice'
import { Button } from '../ui/Button'
import { ScrollScreen } from '../ui/Screen'
import { Section } from '../ui/Section'
import { SegmentedControl } from '../ui/SegmentedControl'
import { KIND_ICONS } from './report-options'
import { AnimalFields, DetailFields, PlaceFields } from './ReportFields'

export function ReportEditor(source: ReportEditorSource): JSX.Element {
  const { t } = useTranslation()
  const { draft, devicePoint, isSending, submitReport } = useReportEditor(source)
  const scrollRef = useRef<ScrollView>(null)
  const placeSectionRef = useRef<View>(null)
  const { report, showcaseId } = source
  const { control } = draft.form
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field
  const fieldsProps = { control, kind }

  // An invalid text field takes the focus, which scrolls to it; the other controls cannot.
  function revealError({
    photos,
    species,
    point,
    lastSeenAt,
  }: FieldErrors<ReportFormValues>): void {
    if (photos ?? species) scrollRef.current?.scrollTo({ y: 0 })
    else if (point ?? lastSeenAt) {
      placeSectionRef.current?.measure((_x, y) => scrollRef.current?.scrollTo({ y }))
    }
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
      {!report && !showcaseId && (
        <SegmentedControl
          label={t('reports.filters.kind')}
          options={REPORT_KINDS.map((value) => ({
            value,
            label: t(`reports.badge.${value}`),
            icon: KIND_ICONS[value],
          }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <AnimalFields {...fieldsProps} />
      <View ref={placeSectionRef} collapsable={false}>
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
