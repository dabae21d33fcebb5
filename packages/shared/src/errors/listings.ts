export const listingErrors = {
  LISTING_INCOMPLETE: { status: 422, message: 'The listing is not ready to publish.' },
  FAVOURITE_LIMIT_REACHED: { status: 422, message: 'An account can have at most 500 favourites.' },
} as const
