import {
  EMPTY_LISTING_FIELDS,
  listingFieldsSchema,
  type ListingFields,
} from '@pulang/shared/contracts/listings'
import { createTextSchema } from '@pulang/shared/contracts/fields'
import { MAX_AGE_MONTHS } from '@pulang/shared/rules/age'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { formatRinggit, parseRinggit } from '@pulang/shared/rules/money'
import { t } from 'i18next'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import type { DraftPhoto } from './draft-photo'

const MONTHS_PER_YEAR = 12

const ageSchema = z
  .object({ years: z.string().trim(), months: z.string().trim() })
  .refine(({ years, months }) => /^\d*$/.test(years + months), {
    error: () => t('listingEditor.age.notWhole'),
  })
  .transform(({ years, months }) =>
    years || months ? Number(years) * MONTHS_PER_YEAR + Number(months) : null,
  )
  .refine((ageMonths) => listingFieldsSchema.shape.ageMonths.safeParse(ageMonths).success, {
    error: () => t('listingEditor.age.tooOld', { limit: MAX_AGE_MONTHS / MONTHS_PER_YEAR }),
  })

const feeSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? 0 : (parseRinggit(text) ?? NaN)))
  .refine((feeSen) => listingFieldsSchema.shape.feeSen.safeParse(feeSen).success, {
    error: () => t('listingEditor.fee.invalid', { limit: formatRinggit(LISTING_LIMITS.maxFeeSen) }),
  })

/** The server's schema, with the age and fee as typed text and the photos as objects. */
export const listingFormSchema = listingFieldsSchema
  .omit({ ageMonths: true, feeSen: true, photoIds: true })
  .extend({
    age: ageSchema,
    fee: feeSchema,
    photos: z.array(z.custom<DraftPhoto>()),
    summaryPoints: z.array(createTextSchema(0, LISTING_LIMITS.maxSummaryPointLength)),
  })
  .transform(({ age, fee, photos, ...fields }): ListingFields => ({
    ...fields,
    breed: fields.breed || null,
    summaryPoints: fields.summaryPoints.filter(Boolean),
    ageMonths: age,
    feeSen: fee,
    photoIds: photos.map(({ id }) => id),
  }))

export type ListingFormValues = z.input<typeof listingFormSchema>
export type ListingForm = UseFormReturn<ListingFormValues, unknown, ListingFields>

function toAgeValues(ageMonths: number | null): ListingFormValues['age'] {
  if (ageMonths === null) return { years: '', months: '' }
  const years = Math.floor(ageMonths / MONTHS_PER_YEAR)
  const months = ageMonths % MONTHS_PER_YEAR
  return { years: years > 0 ? String(years) : '', months: String(months) }
}

export function toListingFormValues(
  listing: Partial<ListingFields> & { photos?: DraftPhoto[] },
): ListingFormValues {
  const { ageMonths, feeSen, photoIds, ...fields } = listingFieldsSchema.parse({
    ...EMPTY_LISTING_FIELDS,
    ...listing,
  })
  return {
    ...fields,
    age: toAgeValues(ageMonths),
    fee: feeSen > 0 ? (feeSen / 100).toFixed(feeSen % 100 === 0 ? 0 : 2) : '',
    photos: listing.photos ?? [],
  }
}
