import type { ReportMatch } from '@pulang/shared/contracts/reports'
import { computeDistanceKm, type Point } from '@pulang/shared/geo/distance'
import type { Colour, Gender } from '@pulang/shared/rules/pets'
import { millisecondsInDay } from 'date-fns/constants'

const POINTS = {
  distance: 40,
  time: 20,
  timeConflict: -15,
  anyColour: 10,
  allColours: 20,
  colourConflict: -25,
  gender: 10,
  // Finders often misjudge gender, and owners mistype numbers, so a conflict only lowers the rank.
  genderConflict: -20,
  microchipConflict: -50,
  looks: 30,
}
const DISTANCE_DECAY_KM = 3
const TIME_DECAY_DAYS = 14
// An owner may notice a day late that the pet has gone.
const TIME_TOLERANCE_DAYS = 1
const MAX_RECENT_DAYS = 14
const NEUTRAL_LOOKS_SIMILARITY = 0.5
const MIN_NOTABLE_LOOKS_SIMILARITY = 0.75
const MIN_STRONG_SCORE = 50
const MAX_STRONG_DISTANCE_KM = 5

/** A report or a listing. The point is the public one, since ranks are visible to other users. */
export interface MatchProfile extends Point {
  id: string
  type: ReportMatch['type']
  gender: Gender
  colours: Colour[]
  microchip: string | null
  /** When the animal was last seen, found or listed. */
  seenAt: string
}

export type MatchReason =
  | { code: 'microchip' | 'looks' }
  | { code: 'distance'; distanceKm: number }
  | { code: 'time'; dayCount: number }
  | { code: 'colours'; colours: Colour[] }
  | { code: 'gender'; gender: Gender }

/** Negative points are a conflict. */
interface Comparison {
  points: number
  reason?: MatchReason
}

export interface RankedMatch<Candidate> {
  candidate: Candidate
  score: number
  isMicrochipMatch: boolean
  /** Likely enough to notify both authors. */
  isStrong: boolean
  reasons: MatchReason[]
}

function compareMicrochips(first: MatchProfile, second: MatchProfile): Comparison {
  if (!first.microchip || !second.microchip) return { points: 0 }
  if (first.microchip !== second.microchip) return { points: POINTS.microchipConflict }
  return { points: 0, reason: { code: 'microchip' } }
}

function compareLocations(first: MatchProfile, second: MatchProfile): Comparison {
  const distanceKm = computeDistanceKm(first, second)
  return {
    points: POINTS.distance * Math.exp(-distanceKm / DISTANCE_DECAY_KM),
    reason: { code: 'distance', distanceKm: Math.max(1, Math.ceil(distanceKm)) },
  }
}

function compareTimes(first: MatchProfile, second: MatchProfile): Comparison {
  const gapMs = Date.parse(second.seenAt) - Date.parse(first.seenAt)
  const gapDays = Math.abs(gapMs) / millisecondsInDay
  const isFoundBeforeLost = (gapMs > 0 ? second : first).type === 'lost'
  if (isFoundBeforeLost && gapDays > TIME_TOLERANCE_DAYS) return { points: POINTS.timeConflict }

  const points = POINTS.time * Math.exp(-gapDays / TIME_DECAY_DAYS)
  if (gapDays > MAX_RECENT_DAYS) return { points }
  return { points, reason: { code: 'time', dayCount: Math.max(1, Math.ceil(gapDays)) } }
}

function compareColours(first: MatchProfile, second: MatchProfile): Comparison {
  const allColours = new Set([...first.colours, ...second.colours])
  const colours = first.colours.filter(
    (colour) => colour !== 'other' && second.colours.includes(colour),
  )
  if (colours.length > 0) {
    const points = POINTS.anyColour + (POINTS.allColours * colours.length) / allColours.size
    return { points, reason: { code: 'colours', colours } }
  }
  const isUnknown = !first.colours.length || !second.colours.length || allColours.has('other')
  return { points: isUnknown ? 0 : POINTS.colourConflict }
}

function compareGenders({ gender }: MatchProfile, second: MatchProfile): Comparison {
  if (gender === 'unknown' || second.gender === 'unknown') return { points: 0 }
  if (gender !== second.gender) return { points: POINTS.genderConflict }
  return { points: POINTS.gender, reason: { code: 'gender', gender } }
}

const COMPARATORS = [
  compareMicrochips,
  compareLocations,
  compareTimes,
  compareColours,
  compareGenders,
]

function scoreMatch<Candidate extends MatchProfile>(
  subject: MatchProfile,
  candidate: Candidate,
  looksSimilarity = NEUTRAL_LOOKS_SIMILARITY,
): RankedMatch<Candidate> {
  const comparisons = COMPARATORS.map((compare) => compare(subject, candidate))
  const fieldScore = comparisons.reduce((sum, { points }) => sum + points, 0)
  const reasons = comparisons.flatMap(({ reason }) => reason ?? [])
  if (looksSimilarity >= MIN_NOTABLE_LOOKS_SIMILARITY) reasons.push({ code: 'looks' })

  const isMicrochipMatch = reasons.some(({ code }) => code === 'microchip')
  // No similarity of photos separates true pairs from false ones, so looks affect the rank alone.
  const isLikely =
    (subject.type === 'lost' || candidate.type === 'lost') &&
    fieldScore >= MIN_STRONG_SCORE &&
    comparisons.every(({ points }) => points >= 0) &&
    computeDistanceKm(subject, candidate) <= MAX_STRONG_DISTANCE_KM
  const score = fieldScore + POINTS.looks * (looksSimilarity - NEUTRAL_LOOKS_SIMILARITY)
  return { candidate, score, isMicrochipMatch, isStrong: isMicrochipMatch || isLikely, reasons }
}

/** Returns the plausible candidates, best first. `looksSimilarities` holds 0 to 1 by candidate id. */
export function rankMatches<Candidate extends MatchProfile>(
  subject: MatchProfile,
  candidates: Candidate[],
  looksSimilarities?: Map<string, number>,
): RankedMatch<Candidate>[] {
  return candidates
    .map((candidate) => scoreMatch(subject, candidate, looksSimilarities?.get(candidate.id)))
    .filter(({ score, isMicrochipMatch }) => isMicrochipMatch || score > 0)
    .sort(
      (first, second) =>
        Number(second.isMicrochipMatch) - Number(first.isMicrochipMatch) ||
        second.score - first.score,
    )
}
