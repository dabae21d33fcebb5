import { MIN_SUMMARY_POINT_COUNT } from '@pulang/shared/rules/assistant'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { truncateText } from '@pulang/shared/rules/text'

// Sentences, then clauses: the first level that gives enough points is used.
const SEPARATORS = [
  /[.!?](?:\s|$)|[。！？\n]/,
  /[.!?,;](?:\s|$)|[。！？，、；\n]|\s(?:and|but|who|dan|tetapi|yang)\s/,
]
const CARE_PATTERN =
  /vaccin|neuter|spay|deworm|health|medic|litter|child|friendly|playful|gentle|shy|\bold\b|vaksin|mandul|sihat|ubat|manja|jinak|umur|疫苗|绝育|健康|亲人|个月|岁/i
const INVITATION_PATTERN =
  /^meet |message|contact|visit|^kenali |mesej|hubungi|melawat|认识|消息|联系|探望/i

function splitEvenly(text: string): string[] {
  const units = text.match(/[\p{Script=Latin}\d]{1,15}\s*|./gsu) ?? []
  const partLength = units.length / MIN_SUMMARY_POINT_COUNT
  return Array.from({ length: MIN_SUMMARY_POINT_COUNT }, (_unused, index) =>
    units.slice(Math.round(index * partLength), Math.round((index + 1) * partLength)).join(''),
  )
}

function formatPoints(fragments: string[]): string[] {
  const points = fragments
    .map((fragment) => truncateText(fragment.trim(), LISTING_LIMITS.maxSummaryPointLength))
    .map((point) => point.replace(/^[a-z]/, (letter) => letter.toUpperCase()))
  return [...new Set(points.filter(Boolean))]
}

function rateImportance(point: string): number {
  return Number(CARE_PATTERN.test(point)) - Number(INVITATION_PATTERN.test(point))
}

/** Selects the description's own sentences, preferring those about health and temperament. */
export function composeSummary(description: string): string[] {
  const points =
    SEPARATORS.map((separator) => formatPoints(description.split(separator))).find(
      (candidates) => candidates.length >= MIN_SUMMARY_POINT_COUNT,
    ) ?? formatPoints(splitEvenly(description))
  const selectedPoints = points
    .toSorted((first, second) => rateImportance(second) - rateImportance(first))
    .filter((point, index) => index < MIN_SUMMARY_POINT_COUNT || rateImportance(point) >= 0)
    .slice(0, LISTING_LIMITS.maxSummaryPointCount)
  return points.filter((point) => selectedPoints.includes(point))
}
