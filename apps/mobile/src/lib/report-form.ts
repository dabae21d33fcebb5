import { pointSchema, timestampSchema } from '@pulang/shared/contracts/fields'
import { reportFieldsSchema, type OwnReport } from '@pulang/shared/contracts/reports'
import type { Showcase } from '@pulang/shared/contracts/showcases'
import { newSightingSchema } from '@pulang/shared/contracts/sightings'
import { isFutureTime, REPORT_LIMITS, type ReportKind } from '@pulang/shared/rules/reports'
import { truncateText } from '@pulang/shared/rules/text'
import { t } from 'i18next'
import { z } from 'zod'
import type { DraftPhoto } from './draft-photo'

/** A field that is null until the user fills it in. */
function createRequiredSchema<Value>(
  schema: z.ZodType<Value, Value>,
): z.ZodType<Value, Value | null> {
  return z.custom<Value | null>().pipe(schema)
}

const seenTimeSchema = createRequiredSchema(
  timestampSchema.refine((timestamp) => !isFutureTime(timestamp, new Date())),
)
const photosSchema = z.array(z.custom<DraftPhoto>())

export const reportFormSchema = reportFieldsSchema
  .omit({ lat: true, lng: true, photoIds: true })
  .extend({
    photos: photosSchema.min(1).max(REPORT_LIMITS.maxPhotoCount),
    species: createRequiredSchema(reportFieldsSchema.shape.species),
    point: createRequiredSchema(pointSchema),
    lastSeenAt: seenTimeSchema,
  })
export type ReportFormValues = z.input<typeof reportFormSchema>
export type ValidReportForm = z.output<typeof reportFormSchema>

export const sightingFormSchema = newSightingSchema
  .pick({ placeLabel: true, note: true })
  .extend({
    photos: photosSchema,
    point: pointSchema.nullable(),
    seenAt: seenTimeSchema,
  })
  // Without a signal there is no map, so a witness without GPS can only name the place.
  .refine(({ point, placeLabel }) => point !== null || placeLabel !== '', {
    path: ['placeLabel'],
    error: () => t('reports.sightings.placeError'),
  })
export type SightingFormValues = z.input<typeof sightingFormSchema>
export type ValidSightingForm = z.output<typeof sightingFormSchema>

export function buildNewSightingValues(): SightingFormValues {
  return { point: null, placeLabel: '', seenAt: new Date().toISOString(), note: '', photos: [] }
}

export function buildNewReportValues(kind: ReportKind, pet?: Showcase): ReportFormValues {
  const description = [pet?.breed, pet?.story].filter(Boolean).join('\n')
  return {
    kind,
    photos: pet?.photos.slice(0, REPORT_LIMITS.maxPhotoCount) ?? [],
    species: pet?.species ?? null,
    petName: pet?.name ?? null,
    gender: pet?.gender ?? 'unknown',
    colours: pet?.colours ?? [],
    description: truncateText(description, REPORT_LIMITS.maxDescriptionLength),
    point: null,
    placeLabel: '',
    lastSeenAt: new Date().toISOString(),
    custody: null,
    microchip: null,
  }
}

export function toReportFormValues(report: OwnReport): ReportFormValues {
  const { kind, photos, species, petName, gender, colours, description } = report
  const { lat, lng, placeLabel, city, lastSeenAt, custody, microchip } = report
  return {
    kind,
    photos,
    species,
    petName,
    gender,
    colours,
    description,
    lastSeenAt,
    custody,
    microchip,
    point: { lat, lng },
    placeLabel: placeLabel === city ? '' : placeLabel,
  }
}
