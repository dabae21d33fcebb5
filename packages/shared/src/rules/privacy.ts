/** The date of the current terms. An account records it at its next sign-in. */
export const TERMS_VERSION = '2027-01-08'

/** The jobs enforce these periods, and the privacy notice quotes them. */
export const RETENTION = {
  signInRecordHours: 24,
  sessionDays: 180,
  notificationDays: 90,
  /** Long enough for a draft that waits offline with photos that exist only on the server. */
  unattachedPhotoDays: 60,
  /** Well short of the promised 30 days, so that downtime cannot make an erasure late. */
  deletionWaitDays: 14,
} as const

export const PUBLIC_PAGE_PATHS = {
  privacy: '/privacy',
  terms: '/terms',
  deletion: '/delete-account',
} as const

/** Keeps an archive small enough for a phone's memory. */
export const PHOTOS_PER_ARCHIVE = 40
