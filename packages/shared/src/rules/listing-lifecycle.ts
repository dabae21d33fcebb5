import { countCodePoints } from './text'

/** `hidden` is a moderation flag, not a lifecycle status, so restoring returns the earlier status. */
export const LIFECYCLE_STATUSES = ['draft', 'available', 'reserved', 'adopted', 'archived'] as const
export type LifecycleStatus = (typeof LIFECYCLE_STATUSES)[number]

export const LISTING_STATUSES = [...LIFECYCLE_STATUSES, 'hidden'] as const
export type ListingStatus = (typeof LISTING_STATUSES)[number]

/** `quiet` is the subset of `available` whose owner has yet to answer "still available?". */
export const OWN_LISTING_GROUPS = [...LISTING_STATUSES, 'quiet'] as const
export type OwnListingGroup = (typeof OWN_LISTING_GROUPS)[number]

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

// "Select all, publish" must not release a pet that is reserved for someone.
export function canChangeInBulk(from: ListingStatus, to: LifecycleStatus): boolean {
  return to === 'available' ? from === 'draft' : canChangeStatus(from, to)
}

/** Whether users other than the owner may open the listing. */
export function isPublicStatus(status: ListingStatus): boolean {
  return status === 'available' || status === 'reserved' || status === 'adopted'
}

export function getPhotoVisibility(status: ListingStatus): 'public' | 'private' {
  return isPublicStatus(status) ? 'public' : 'private'
}

export function acceptsEnquiries(status: ListingStatus): boolean {
  return status === 'available' || status === 'reserved'
}

export const JUST_ADOPTED_DAYS = 7

/** The days without an edit, status change or message after which the owner is asked to confirm. */
export const QUIET_DAYS = 30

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

export const PUBLISH_REQUIREMENTS = ['photo', 'name', 'species', 'description', 'location'] as const
export type PublishRequirement = (typeof PUBLISH_REQUIREMENTS)[number]

/** What publish readiness depends on. Lists query these instead of the full description. */
export interface ListingCompleteness {
  name: string
  species: string | null
  state: string | null
  photoCount: number
  descriptionLength: number
}

export function checkCompleteness(listing: ListingCompleteness): PublishRequirement[] {
  const isMet: Record<PublishRequirement, boolean> = {
    photo: listing.photoCount > 0,
    name: listing.name.trim() !== '',
    species: listing.species !== null,
    description: listing.descriptionLength >= LISTING_LIMITS.minDescriptionLength,
    location: listing.state !== null,
  }
  return PUBLISH_REQUIREMENTS.filter((requirement) => !isMet[requirement])
}

interface PublishCandidate extends Pick<ListingCompleteness, 'name' | 'species' | 'state'> {
  description: string
  photoIds: readonly string[]
}

export function findMissingRequirements(listing: PublishCandidate): PublishRequirement[] {
  return checkCompleteness({
    ...listing,
    photoCount: listing.photoIds.length,
    descriptionLength: countCodePoints(listing.description.trim()),
  })
}
