import { newSightingSchema, type NewSighting } from '@pulang/shared/contracts/sightings'
import type { Locale } from '@pulang/shared/rules/locale'
import { REPORT_LIMITS } from '@pulang/shared/rules/reports'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { z } from 'zod'
import { translateReportPage } from '../i18n/report-page'
import { parseInput } from '../lib/api-error'
import { IN_MALAYSIA } from '../lib/malaysia-date'
import { html, type Markup } from './html'

/** The refusals that a visitor can act on, which are shown in the form with their input kept. */
export const FORM_PROBLEMS = [
  'VALIDATION_FAILED',
  'TIME_IN_FUTURE',
  'OUTSIDE_MALAYSIA',
  'RATE_LIMITED',
] as const

export const sightingFormSchema = z
  .object({
    id: z.string(),
    seenAt: z.string().max(30),
    placeLabel: z.string(),
    note: z.string(),
    lat: z.string(),
    lng: z.string(),
  })
  .partial()
type SightingFormValues = z.output<typeof sightingFormSchema>

export interface SightingFormState {
  values: SightingFormValues
  problem?: (typeof FORM_PROBLEMS)[number]
}

/** The id makes a double tap on the button, or a reload, add one sighting. */
export function buildInitialFormValues(now: Date): SightingFormValues {
  return { id: crypto.randomUUID(), seenAt: format(now, "yyyy-MM-dd'T'HH:mm", IN_MALAYSIA) }
}

export function parseSightingForm({ seenAt, lat, lng, ...texts }: SightingFormValues): NewSighting {
  return parseInput(newSightingSchema, {
    ...texts,
    // A browser counts a line break as one character, but sends two.
    note: texts.note?.replaceAll('\r\n', '\n'),
    seenAt: new Date(parseISO(seenAt ?? '', IN_MALAYSIA).getTime()).toJSON(),
    ...(lat && { lat: Number(lat), lng: Number(lng) }),
  })
}

export function renderSightingForm(
  locale: Locale,
  authorName: string,
  { values, problem }: SightingFormState,
): Markup {
  const translate = (key: Parameters<typeof translateReportPage>[1]): string =>
    translateReportPage(locale, key, { name: authorName })

  return html`
    <form id="sighting" method="post" action="?locale=${locale}#sighting">
      <h2>${translate('formTitle')}</h2>
      <p class="secondary">${translate('formIntro')}</p>
      ${problem && html`<p class="error" role="alert">${translate(problem)}</p>`}
      <input type="hidden" name="id" value=${values.id} />
      <input type="hidden" name="lat" />
      <input type="hidden" name="lng" />
      <label for="placeLabel">${translate('placeLabel')}</label>
      <input
        id="placeLabel"
        name="placeLabel"
        required
        maxlength=${REPORT_LIMITS.maxPlaceLabelLength}
        placeholder=${translate('placeExample')}
        value=${values.placeLabel}
      />
      <button
        id="locate"
        type="button"
        class="outline"
        style="display: none"
        aria-live="polite"
        data-located=${translate('located')}
        data-failed=${translate('locateFailed')}
      >
        ${translate('locate')}
      </button>
      <label for="seenAt">${translate('seenAt')}</label>
      <input id="seenAt" name="seenAt" type="datetime-local" required value=${values.seenAt} />
      <label for="note">${translate('note')}</label>
      <textarea
        id="note"
        name="note"
        rows="3"
        maxlength=${REPORT_LIMITS.maxSightingNoteLength}
        placeholder=${translate('noteExample')}
        value=${values.note}
      ></textarea>
      <button>${translate('send')}</button>
    </form>
    <script type="module" src="/brand/sighting-form.js"></script>
  `
}
