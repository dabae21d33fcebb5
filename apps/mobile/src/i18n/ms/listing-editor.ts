export const listingEditor = {}
