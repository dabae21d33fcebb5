export const NEWS_LIMITS = {
  maxOrganisationLength: 100,
  maxTitleLength: 200,
  maxExcerptLength: 160,
  maxBodyLength: 20_000,
  maxFeedCount: 50,
} as const

/** The reasons for which reading a feed can fail. */
export const FEED_ERROR_CODES = [
  'FEED_ADDRESS_BLOCKED',
  'FEED_UNREACHABLE',
  'FEED_TOO_LARGE',
  'FEED_UNREADABLE',
] as const
export type FeedErrorCode = (typeof FEED_ERROR_CODES)[number]
