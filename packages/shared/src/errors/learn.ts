export const learnErrors = {
  GUIDE_IS_BUNDLED: { status: 409, message: 'A bundled guide can be unpublished but not deleted.' },
  GUIDE_LIMIT_REACHED: { status: 422, message: 'There can be at most 50 guides.' },
  ARTICLE_IS_IMPORTED: {
    status: 409,
    message: 'An imported article can be unpublished but not deleted.',
  },
  FEED_ALREADY_ADDED: { status: 409, message: 'A feed with this url exists.' },
  FEED_LIMIT_REACHED: { status: 422, message: 'There can be at most 50 feeds.' },
  FEED_ADDRESS_BLOCKED: { status: 422, message: 'The feed url resolves to a private address.' },
  FEED_UNREACHABLE: { status: 422, message: 'The feed request failed or timed out.' },
  FEED_TOO_LARGE: { status: 422, message: 'The feed exceeds 5 MB.' },
  FEED_UNREADABLE: { status: 422, message: 'The response is not a valid RSS or Atom feed.' },
} as const
