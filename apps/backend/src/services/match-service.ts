import type { ReportMatch } from '@pulang/shared/contracts/reports'
import { computeDistanceKm } from '@pulang/shared/geo/distance'
import type { Locale } from '@pulang/shared/rules/locale'
import { MAX_RADIUS_KM } from '@pulang/shared/rules/reports'
import { subDays } from 'date-fns/subDays'
import { findRestriction } from '../db/blocks'
import type { Transaction } from '../db/database'
import type { JobType } from '../db/job-queue'
import { acquireLock } from '../db/locks'
import {
  countAnnouncedMatches,
  findMatchSubject,
  insertAnnouncedMatch,
  listListingCandidates,
  listReportCandidates,
  type MatchRow,
} from '../db/matches'
import { findReport } from '../db/reports'
import { translateReport } from '../i18n/reports'
import { buildReportPath } from '../lib/app-paths'
import { rankMatches, type RankedMatch } from '../lib/reports/match-ranking'
import { formatMatchReason } from '../lib/reports/match-text'
import { formatReportTitle } from '../lib/reports/report-text'
import { enqueuePhotoDescriptions, findAppearanceSimilarities } from './appearance-service'
import type { Actor, Context } from './context'
import type { NotificationService } from './notification-service'
import { requireOwnReport } from './report-access'

/** Announces the strong matches of newly published or edited reports and listings. */
export const ANNOUNCE_MATCHES_JOB: JobType<{ subjectIds: string[] }> = { name: 'announce_matches' }

const REPORT_CANDIDATE_COUNT = 200
const LISTING_CANDIDATE_COUNT = 60
const RECENT_LISTING_DAYS = 30
const MAX_MATCH_COUNT = 20
const MAX_ANNOUNCEMENTS_PER_SUBJECT = 3
const MAX_ANNOUNCEMENTS_PER_ACCOUNT_PER_DAY = 10

function toReportMatch(locale: Locale, match: RankedMatch<MatchRow>): ReportMatch {
  const { id, type, name, placeLabel, coverKey, coverPlaceholder } = match.candidate
  return {
    id,
    type,
    name,
    placeLabel,
    cover: { key: coverKey, placeholder: coverPlaceholder },
    isStrong: match.isStrong,
    reasons: match.reasons.map((reason) => ({
      code: reason.code,
      text: formatMatchReason(locale, reason),
    })),
  }
}

function renderMatchTitle(locale: Locale, own: MatchRow, isMicrochipMatch: boolean): string {
  const { type, species, name } = own
  if (type === 'listing') return translateReport(locale, 'match.listingTitle', { name: name ?? '' })
  const title = formatReportTitle(locale, { kind: type, species, petName: name })
  return translateReport(locale, isMicrochipMatch ? 'match.microchipTitle' : 'match.title', {
    title,
  })
}

export class MatchService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationService,
  ) {}

  /** Ranks on each call, so new reports and newly described photos count at once. */
  async listMatches(actor: Actor, reportId: string, locale: Locale): Promise<ReportMatch[]> {
    const { database } = this.context
    requireOwnReport(await findReport(database, reportId), actor)
    const subject = await findMatchSubject(database, reportId)
    if (!subject) return []

    const candidates = await this.listCandidates(subject)
    const similarities = await findAppearanceSimilarities(database, subject.photoIds, candidates)
    return rankMatches(subject, candidates, similarities)
      .slice(0, MAX_MATCH_COUNT)
      .map((match) => toReportMatch(locale, match))
  }

  async announceMatches(subjectId: string): Promise<void> {
    const { database } = this.context
    const subject = await findMatchSubject(database, subjectId)
    if (!subject) return
    const strongMatches = rankMatches(subject, await this.listCandidates(subject))
      .filter(({ isStrong, candidate }) => isStrong && candidate.ownerId !== subject.ownerId)
      .slice(0, MAX_ANNOUNCEMENTS_PER_SUBJECT)
    for (const match of strongMatches) {
      await database.runTransaction((transaction) =>
        this.announceMatch(transaction, subject, match),
      )
    }
  }

  private async listCandidates(subject: MatchRow): Promise<MatchRow[]> {
    const { database, clock } = this.context
    const publishedSince = subDays(clock.now(), RECENT_LISTING_DAYS)
    const candidates = await Promise.all([
      listReportCandidates(database, subject, REPORT_CANDIDATE_COUNT),
      subject.type === 'listing'
        ? []
        : listListingCandidates(database, subject, publishedSince, LISTING_CANDIDATE_COUNT),
    ])
    return candidates
      .flat()
      .filter(
        (candidate) =>
          computeDistanceKm(subject, candidate) <= MAX_RADIUS_KM ||
          (subject.microchip !== null && candidate.microchip === subject.microchip),
      )
  }

  private async announceMatch(
    transaction: Transaction,
    subject: MatchRow,
    match: RankedMatch<MatchRow>,
  ): Promise<void> {
    const { candidate, isMicrochipMatch } = match
    const now = this.context.clock.now()
    await acquireLock(transaction, `match-announcements:${subject.ownerId}`)
    const announcedCount = await countAnnouncedMatches(
      transaction,
      subject.ownerId,
      subDays(now, 1),
    )
    if (announcedCount >= MAX_ANNOUNCEMENTS_PER_ACCOUNT_PER_DAY && !isMicrochipMatch) return
    if (await findRestriction(transaction, subject.ownerId, candidate.ownerId)) return
    if (!(await insertAnnouncedMatch(transaction, subject, match, now))) return

    await this.notifyAuthor(transaction, subject, candidate, isMicrochipMatch)
    await this.notifyAuthor(transaction, candidate, subject, isMicrochipMatch)
    // Describing every listing would cost too much, so a cover waits until it is a strong match.
    const listing = [subject, candidate].find(({ type }) => type === 'listing')
    if (listing) await enqueuePhotoDescriptions(transaction, listing.photoIds.slice(0, 1))
  }

  private notifyAuthor(
    transaction: Transaction,
    own: MatchRow,
    other: MatchRow,
    isMicrochipMatch: boolean,
  ): Promise<void> {
    return this.notifications.notifyUsers(transaction, {
      userIds: [own.ownerId],
      category: 'lostFound',
      path:
        own.type === 'listing' ? buildReportPath(other.id) : `${buildReportPath(own.id)}/matches`,
      collapseKey: `matches:${own.id}:${isMicrochipMatch}`,
      renderText: (locale) => ({
        title: renderMatchTitle(locale, own, isMicrochipMatch),
        body: translateReport(locale, `match.${other.type}`),
      }),
    })
  }
}
