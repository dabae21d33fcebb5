export const REPORT_KINDS = ['lost', 'found'] as const
export type ReportKind = (typeof REPORT_KINDS)[number]

/** The statuses that end a report. `hidden` is set by moderation, apart from the lifecycle. */
export const REPORT_OUTCOMES = ['reunited', 'closed'] as const
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number]

export const REPORT_STATUSES = ['open', ...REPORT_OUTCOMES, 'hidden'] as const
export type ReportStatus = (typeof REPORT_STATUSES)[number]

/** Where a found animal is now. */
export const CUSTODIES = ['with_finder', 'roaming'] as const

export const RADII_KM = [1, 5, 10, 25] as const
export type RadiusKm = (typeof RADII_KM)[number]
export const DEFAULT_RADIUS_KM = 5
export const MAX_RADIUS_KM = 25

export const REPORT_LIMITS = {
  maxNameLength: 30,
  maxDescriptionLength: 1500,
  maxPlaceLabelLength: 80,
  maxPhotoCount: 5,
  maxSightingNoteLength: 500,
  openDays: 90,
  closingNoticeDays: 3,
  maxAlertsPerSubscriberPerDay: 5,
  // Below the subscriber's cap, so that one account cannot use up a neighbour's alerts.
  maxAlertsPerAuthorPerDay: 2,
} as const

/** Closing is how an author takes a report down, so only the author sees a closed one. */
export function isPublicReportStatus(status: ReportStatus): boolean {
  return status === 'open' || status === 'reunited'
}

const MAX_CLOCK_SKEW_MS = 5 * 60_000

/** Allows for a phone's clock and the server's being a few minutes apart. */
export function isFutureTime(timestamp: string, now: Date): boolean {
  return Date.parse(timestamp) > now.getTime() + MAX_CLOCK_SKEW_MS
}
