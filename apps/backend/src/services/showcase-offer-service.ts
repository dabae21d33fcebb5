import { randomUUID } from 'node:crypto'
import {
  DEFAULT_SHOWCASE_FIELDS,
  type Showcase,
  type ShowcaseFields,
  type ShowcaseOffer,
} from '@pulang/shared/contracts/showcases'
import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import { findListing, type ListingRow } from '../db/listings'
import { acquireLock } from '../db/locks'
import { findPhotoVisibility } from '../db/photos'
import { findShowcaseBySource, isRecordedAdopter } from '../db/showcases'
import { ApiError } from '../lib/api-error'
import { formatEpochDay } from '../lib/malaysia-date'
import { addPhotoUrl } from '../lib/photos/photo-url'
import type { Actor, Context } from './context'
import type { PhotoService } from './photo-service'
import type { ShowcaseService } from './showcase-service'
import { toShowcase } from './showcase-views'

// The description is not copied: it is the lister's appeal, and may hold their contact details.
function buildShowcaseFields(listing: ListingRow, photoIds: string[]): ShowcaseFields {
  const { name, species, breed, gender, colours, birthDay } = listing
  return {
    ...DEFAULT_SHOWCASE_FIELDS,
    name,
    species: species ?? 'other',
    breed: breed ?? '',
    gender,
    colours,
    birthday: birthDay === null ? null : formatEpochDay(birthDay),
    photoIds,
  }
}

/** Lets the recorded adopter of a listing turn it into a showcase profile of their own. */
export class ShowcaseOfferService {
  constructor(
    private readonly context: Context,
    private readonly photos: PhotoService,
    private readonly showcases: ShowcaseService,
  ) {}

  async getOffer(actor: Actor, listingId: string): Promise<ShowcaseOffer> {
    const { database, settings } = this.context
    const showcase = await findShowcaseBySource(database, actor.id, listingId)
    const { name, photos } = showcase ?? (await this.getAdoptedListing(actor, listingId))
    return {
      name,
      photos: photos.map((photo) => addPhotoUrl(settings.PUBLIC_URL, photo)),
      showcaseId: showcase?.id ?? null,
    }
  }

  async acceptOffer(actor: Actor, listingId: string): Promise<Showcase> {
    const { database } = this.context
    const existingRow = await findShowcaseBySource(database, actor.id, listingId)
    if (existingRow) return toShowcase(existingRow, this.context)

    const listing = await this.getAdoptedListing(actor, listingId)
    const fields = buildShowcaseFields(listing, await this.copyPhotos(actor, listing))
    return database.runTransaction(async (transaction) => {
      await acquireLock(transaction, `showcase-offer:${listingId}`)
      // A concurrent request may have finished first; the sweep then removes these photo copies.
      const concurrentRow = await findShowcaseBySource(transaction, actor.id, listingId)
      if (concurrentRow) return toShowcase(concurrentRow, this.context)
      const record = { id: randomUUID(), sourceListingId: listingId, ...fields }
      return this.showcases.storeShowcase(transaction, actor, record)
    })
  }

  private async getAdoptedListing(actor: Actor, listingId: string): Promise<ListingRow> {
    const { database } = this.context
    const isAdopter = await isRecordedAdopter(database, actor.id, listingId)
    const listing = isAdopter ? await findListing(database, listingId) : undefined
    if (!listing || listing.visibleStatus === 'hidden') throw new ApiError('NOT_FOUND')
    return listing
  }

  /** The adopter owns the copies, so they outlive the listing and the lister's account. */
  private async copyPhotos(adopter: Actor, listing: ListingRow): Promise<string[]> {
    const { database, mediaStore } = this.context
    const copyIds: string[] = []
    for (const { key } of listing.photos) {
      if ((await findPhotoVisibility(database, key)) === 'hidden') continue
      const content = await mediaStore.readFile(key, PHOTO_FILE_NAMES.full)
      copyIds.push((await this.photos.createPhoto(adopter, content)).id)
    }
    return copyIds
  }
}
