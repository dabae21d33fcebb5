import { MIN_SUMMARY_POINT_COUNT } from '@pulang/shared/rules/assistant'
import { LISTING_LIMITS } from '@pulang/shared/rules/listing-lifecycle'
import { truncateText } from '@pulang/shared/rules/text'

const SENTENCE_SEPARATOR = /[.!?](?:\s+|$)|[。！？\n]/
const CLAUSE_SEPARATOR = /[,;]\s|[，、；]|\s(?:and|but|dan|tetapi)\s/
const LEAD_IN_PATTERN = /^.*(?:so far:|setakat ini:|了解到：)/
const INVITATION_PATTERN =
  /^meet |^kenali |^来认识|looking for|message|contact|to visit|mencari|mesej|hubungi|melawat|寻找|消息|联系|探望/i
const CARE_PATTERN =
  /vaccin|neuter|spay|deworm|health|medic|litter|child|friendly|playful|gentle|shy|\bold\b|vaksin|mandul|sihat|ubat|manja|jinak|umur|疫苗|绝育|健康|亲人|个月|岁/i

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

/** Returns the coarsest split of `description` that has enough points. */
function listCandidatePoints(description: string): string[] {
  const sentences = description.split(SENTENCE_SEPARATOR)
  const facts = sentences
    .filter((sentence) => !INVITATION_PATTERN.test(sentence) || CARE_PATTERN.test(sentence))
    .map((sentence) => sentence.replace(LEAD_IN_PATTERN, ''))
  const splits = [facts, sentences].flatMap((texts) => [
    texts,
    texts.flatMap((text) => text.split(CLAUSE_SEPARATOR)),
  ])
  return (
    splits.map(formatPoints).find((points) => points.length >= MIN_SUMMARY_POINT_COUNT) ??
    formatPoints(splitEvenly(description))
  )
}

/** Selects the description's own sentences, preferring those about health and temperament. */
export function composeSummary(description: string): string[] {
  const points = listCandidatePoints(description)
  const selectedPoints = points
    .toSorted(
      (first, second) => Number(CARE_PATTERN.test(second)) - Number(CARE_PATTERN.test(first)),
    )
    .slice(0, LISTING_LIMITS.maxSummaryPointCount)
  return points.filter((point) => selectedPoints.includes(point))
}
