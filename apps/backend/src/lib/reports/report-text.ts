import type { ReportFields } from '@pulang/shared/contracts/reports'
import { MALAYSIA_TIME_ZONE, type Locale } from '@pulang/shared/rules/locale'
import { translatePet } from '../../i18n/pets'
import { translateReport } from '../../i18n/reports'

type ReportSubject = Pick<ReportFields, 'kind' | 'species' | 'petName'>

/** For example, "Lost cat". */
export function formatReportHeadline(locale: Locale, { kind, species }: ReportSubject): string {
  const speciesName = translatePet(locale, `species.${species}`).toLowerCase()
  const headline = translateReport(locale, `headline.${kind}`, { species: speciesName })
  return headline.charAt(0).toUpperCase() + headline.slice(1)
}

/** For example, "Lost cat: Oyen". */
export function formatReportTitle(locale: Locale, report: ReportSubject): string {
  const headline = formatReportHeadline(locale, report)
  const name = report.petName
  return name ? translateReport(locale, 'title', { headline, name }) : headline
}

export function listReportFacts(
  locale: Locale,
  { colours, gender, custody }: Pick<ReportFields, 'colours' | 'gender' | 'custody'>,
): string[] {
  const facts = colours.map((colour) => translatePet(locale, `colour.${colour}`))
  if (gender !== 'unknown') facts.push(translatePet(locale, `gender.${gender}`))
  if (custody) facts.push(translateReport(locale, `custody.${custody}`))
  return facts
}

export function formatSeenTime(locale: Locale, timestamp: string): string {
  return new Date(timestamp).toLocaleString(`${locale}-MY`, {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: MALAYSIA_TIME_ZONE,
  })
}

export function formatReportPlace({
  placeLabel,
  city,
}: {
  placeLabel: string
  city: string
}): string {
  return placeLabel.includes(city) ? placeLabel : `${placeLabel}, ${city}`
}

/** For example, "Last seen 8 Jan 2027, 7:30 pm". */
export function formatReportTime(
  locale: Locale,
  { kind, lastSeenAt }: Pick<ReportFields, 'kind' | 'lastSeenAt'>,
): string {
  return translateReport(locale, `seen.${kind}`, { time: formatSeenTime(locale, lastSeenAt) })
}
