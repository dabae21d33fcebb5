import type { Point } from '@pulang/shared/geo/distance'
import { CUSTODIES, REPORT_LIMITS, type ReportKind } from '@pulang/shared/rules/reports'
import type { JSX } from 'react'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ReportFormValues, ValidReportForm } from '@/lib/report-form'
import { DateTimeField } from '../form/DateTimeField'
import { FormChoiceField } from '../form/FormChoiceField'
import { FormTextField } from '../form/FormTextField'
import { buildGenderOptions } from '../listings/pet-options'
import { PinField } from '../map/PinField'
import { ColoursField } from '../pet-fields/ColoursField'
import { SpeciesField } from '../pet-fields/SpeciesField'
import { PhotoField } from '../photos/PhotoField'
import { buildOptions } from '../ui/option'

interface FieldsProps {
  readonly control: Control<ReportFormValues, unknown, ValidReportForm>
  readonly kind: ReportKind
}

export function AnimalFields({ control, kind }: FieldsProps): JSX.Element {
  const { t } = useTranslation()
  const photos = useController({ control, name: 'photos' })
  const species = useController({ control, name: 'species' })
  const colours = useController({ control, name: 'colours' })
  return (
    <>
      <PhotoField
        label={t('reports.editor.photos')}
        hint={t('reports.editor.photosHint', { limit: REPORT_LIMITS.maxPhotoCount })}
        error={photos.fieldState.error && t('reports.editor.photosError')}
        maxCount={REPORT_LIMITS.maxPhotoCount}
        value={photos.field.value}
        onChange={photos.field.onChange}
      />
      <SpeciesField
        error={species.fieldState.error && t('reports.editor.speciesError')}
        value={species.field.value}
        onChange={species.field.onChange}
      />
      <ColoursField values={colours.field.value} onChange={colours.field.onChange} />
      <FormChoiceField
        control={control}
        name="gender"
        label={t('pets.fields.gender')}
        options={buildGenderOptions()}
      />
      <FormTextField
        control={control}
        name="petName"
        label={t(`reports.editor.name.${kind}`)}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  )
}

export function PlaceFields({
  control,
  kind,
  devicePoint,
}: FieldsProps & { readonly devicePoint: Point | null }): JSX.Element {
  const { t } = useTranslation()
  const point = useController({ control, name: 'point' })
  const lastSeenAt = useController({ control, name: 'lastSeenAt' })
  return (
    <>
      <PinField
        label={t(`reports.editor.pin.${kind}`)}
        hint={t('reports.editor.pinHint')}
        error={point.fieldState.error && t('reports.editor.pinError')}
        value={point.field.value ?? devicePoint}
        onChange={point.field.onChange}
      />
      <FormTextField
        control={control}
        name="placeLabel"
        label={t('reports.editor.placeLabel')}
        hint={t('reports.editor.placeLabelHint')}
        autoComplete="off"
      />
      <DateTimeField
        mode="datetime"
        label={t('reports.editor.time')}
        error={lastSeenAt.fieldState.error && t('reports.editor.timeError')}
        maximumDate={new Date()}
        value={lastSeenAt.field.value}
        onChange={lastSeenAt.field.onChange}
      />
      {kind === 'found' && (
        <FormChoiceField
          control={control}
          name="custody"
          label={t('reports.editor.custody.label')}
          options={buildOptions(CUSTODIES, (value) => t(`reports.editor.custody.${value}`))}
        />
      )}
    </>
  )
}

export function DetailFields({ control, kind }: FieldsProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <>
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('reports.editor.description')}
        placeholder={t('reports.editor.descriptionExample')}
        hint={t(`reports.editor.descriptionHint.${kind}`)}
      />
      <FormTextField
        control={control}
        name="microchip"
        label={t('reports.editor.microchip')}
        hint={t(`reports.editor.microchipHint.${kind}`)}
        invalidMessage={t('reports.editor.microchipError')}
        // Older chips have letters, so the keyboard only starts on its digits.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  )
}
