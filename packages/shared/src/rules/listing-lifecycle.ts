import { countCodePoints } from './text'

/** `hidden` is a moderation flag, not a lifecycle status, so restoring returns the earlier status. */
export const LIFECYCLE_STATUSES = ['draft', 'available', 'reserved', 'adopted', 'archived'] as const
export type LifecycleStatus = (typeof LIFECYCLE_STATUSES)[number]

export const LISTING_STATUSES = [...LIFECYCLE_STATUSES, 'hidden'] as const
export type ListingStatus = (typeof LISTING_STATUSES)[number]

const NEXT_STATUSES: Record<ListingStatus, readonly LifecycleStatus[]> = {
  draft: ['available', 'archived'],
  available: ['reserved', 'adopted', 'archived'],
  reserved: ['available', 'adopted', 'archived'],
  adopted: ['archived'],
  archived: [],
  hidden: [],
}

export function canChangeStatus(from: ListingStatus, to: LifecycleStatus): boolean {
  return NEXT_STATUSES[from].includes(to)
}

/** Whether users other than the owner may open the listing. */
export function isPublicStatus(status: ListingStatus): boolean {
  return status === 'available' || status === 'reserved' || status === 'adopted'
}

export function acceptsEnquiries(status: ListingStatus): boolean {
  return status === 'available' || status === 'reserved'
}

export const JUST_ADOPTED_DAYS = 7

export const LISTING_LIMITS = {
  maxNameLength: 30,
  maxBreedLength: 60,
  maxCityLength: 60,
  minDescriptionLength: 50,
  maxDescriptionLength: 3000,
  maxSummaryPointCount: 5,
  maxSummaryPointLength: 160,
  maxPhotoCount: 10,
  maxGroupSize: 20,
  maxFeeSen: 500_000,
} as const

export type PublishRequirement = 'name' | 'species' | 'photo' | 'description' | 'location'

interface PublishCandidate {
  name: string
  species: string | null
  description: string
  state: string | null
  photoIds: readonly string[]
}

export function findMissingRequirements(listing: PublishCandidate): PublishRequirement[] {
  const missing: PublishRequirement[] = []
  if (listing.photoIds.length === 0) missing.push('photo')
  if (listing.name.trim() === '') missing.push('name')
  if (listing.species === null) missing.push('species')
  if (countCodePoints(listing.description.trim()) < LISTING_LIMITS.minDescriptionLength) {
    missing.push('description')
  }
  if (listing.state === null) missing.push('location')
  return missing
}
