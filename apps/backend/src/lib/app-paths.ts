// The deep-link paths of the app's screens, for notifications and share pages.

export function buildListingPath(listingId: string): string {
  return `/pets/${listingId}`
}

export function buildListerPath(listerId: string): string {
  return `/listers/${listerId}`
}

export function buildShowcasePath(showcaseId: string): string {
  return `/showcases/${showcaseId}`
}

export function buildReportPath(reportId: string): string {
  return `/reports/${reportId}`
}

export function buildOrderPath(orderId: string): string {
  return `/orders/${orderId}`
}
