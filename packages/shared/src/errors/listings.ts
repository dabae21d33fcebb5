export const listingErrors = {
  LISTING_INCOMPLETE: { status: 422, message: 'The listing is not ready to publish.' },
  ADOPTER_NOT_ENQUIRER: { status: 422, message: 'The adopter has not enquired about this pet.' },
  FAVOURITE_LIMIT_REACHED: { status: 422, message: 'An account can have at most 500 favourites.' },
  SAVED_SEARCH_LIMIT_REACHED: {
    status: 422,
    message: 'An account can have at most 10 saved searches.',
  },
} as const
