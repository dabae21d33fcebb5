import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { listingsApi, type ListingFields } from '@pulang/shared/contracts/listings'
import { savedSearchesApi } from '@pulang/shared/contracts/saved-searches'
import type { LifecycleStatus } from '@pulang/shared/rules/listing-lifecycle'
import type { Colour, Species } from '@pulang/shared/rules/pets'
import Papa from 'papaparse'
import sql from 'sql-template-tag'
import { renderPetPicture } from '../drawings/pet-picture'
import type { SampleAccountName } from './accounts'
import { uploadPicture, type SampleContext } from './sample-context'

// The last rows are published last, so they open Browse; only they get several pictures.
const GALLERY_PET_COUNT = 8
const GALLERY_PICTURE_COUNT = 3
const FAVOURITE_COUNT = 3
const QUIET_PET_COUNT = 3

const SAMPLE_DRAFTS: Partial<ListingFields>[] = [
  { name: 'Kaya', species: 'cat', ageMonths: 2, description: 'Found at the pasar malam.' },
  {
    name: 'Bandung',
    species: 'dog',
    ageMonths: 9,
    description: 'Recovering well from a skin infection, and ready for visitors from next week.',
  },
]

interface SamplePet extends Pick<
  ListingFields,
  'name' | 'breed' | 'gender' | 'city' | 'state' | 'groupSize'
> {
  species: Species
  ageMonths: number
  colours: string
  owner: SampleAccountName
  feeRinggit: number
  status: LifecycleStatus
  story: string
}

const TRAITS: Record<Species, string[]> = {
  cat: [
    'Litter trained',
    'Gets on with other cats',
    'Purrs as soon as you sit down',
    'Gentle with children',
    'Needs an indoor home',
  ],
  dog: [
    'Loves an evening walk',
    'Friendly with other dogs',
    'Will do anything for chicken',
    'Gentle with children',
    'Needs a fenced yard',
  ],
  rabbit: ['Uses a litter tray', 'Loves coriander', 'Needs hay every day', 'Enjoys a forehead rub'],
  bird: [
    'Sings in the morning',
    'Needs daily time to fly',
    'Eats pellets and greens',
    'Used to people',
  ],
  other: ['Most active at night', 'Takes seeds from your hand', 'Must live alone'],
}

function buildDescription(
  pet: SamplePet,
  index: number,
): Pick<ListingFields, 'description' | 'summaryPoints'> {
  // The Malay and Chinese stories are complete descriptions; the English ones are one sentence.
  if (/[.。]./.test(pet.story)) return { description: pet.story, summaryPoints: [] }
  const traits = TRAITS[pet.species]
  const offset = index % traits.length
  const summaryPoints = [...traits, ...traits].slice(offset, offset + 3)
  const invitation = `Send a message to arrange a visit in ${pet.city}. We would love to hear about your home.`
  return {
    description: `${pet.story} ${summaryPoints.join('. ')}.\n\n${invitation}`,
    summaryPoints,
  }
}

async function publishSamplePets({ clients }: SampleContext): Promise<void> {
  const csv = await readFile(path.join(import.meta.dirname, 'pets.csv'), 'utf8')
  const pets = Papa.parse<SamplePet>(csv, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data

  for (const [index, pet] of pets.entries()) {
    const client = clients[pet.owner]
    const colours = pet.colours.split(' ') as Colour[]
    const pictureOptions = { ...pet, colours, seed: index, isYoung: pet.ageMonths < 6 }
    const pictureCount = index >= pets.length - GALLERY_PET_COUNT ? GALLERY_PICTURE_COUNT : 1
    const photoIds = await Promise.all(
      Array.from({ length: pictureCount }, async (_unused, variant) =>
        uploadPicture(client, await renderPetPicture({ ...pictureOptions, variant })),
      ),
    )

    const isCatOrDog = pet.species === 'cat' || pet.species === 'dog'
    const { id } = await client.call(listingsApi.createListing, {
      body: {
        ...pet,
        ...buildDescription(pet, index),
        colours,
        photoIds,
        feeSen: pet.feeRinggit * 100,
        vaccinated: isCatOrDog && index % 8 !== 0 ? pet.ageMonths > 2 : null,
        spayed: isCatOrDog ? pet.ageMonths > 6 : null,
      },
    })
    for (const status of new Set<LifecycleStatus>(['available', pet.status])) {
      await client.call(listingsApi.changeListingStatus, { params: { id }, body: { status } })
    }
  }
}

async function addSampleFavourites({ clients }: SampleContext): Promise<void> {
  const { data: listings } = await clients.rescuer.call(listingsApi.listOwnListings, {
    query: { status: 'available' },
  })
  for (const { id } of listings.slice(-FAVOURITE_COUNT)) {
    await clients.adopter.call(favouritesApi.addFavourite, { body: { listingId: id } })
  }
}

/** Backdates a few of the shelter's listings, so that its My Pets asks "still available?". */
async function markSamplePetsQuiet({ clients, core }: SampleContext): Promise<void> {
  const { data: listings } = await clients.shelter.call(listingsApi.listOwnListings, {
    query: { status: 'available' },
  })
  const listingIds = listings.slice(-QUIET_PET_COUNT).map((listing) => listing.id)
  await core.context.database.execute(sql`
    UPDATE listings SET availability_asked_at = now(),
      updated_at = now() - interval '35 days', published_at = now() - interval '35 days'
    WHERE id = ANY(${listingIds}::uuid[])`)
}

export async function loadSampleListings(context: SampleContext): Promise<void> {
  const { adopter, rescuer } = context.clients
  // Saved first, so that the sample pets count as new matches.
  await adopter.call(savedSearchesApi.createSavedSearch, {
    body: { filters: { species: 'cat', state: 'Selangor' } },
  })
  await publishSamplePets(context)
  for (const body of SAMPLE_DRAFTS) await rescuer.call(listingsApi.createListing, { body })
  await addSampleFavourites(context)
  await markSamplePetsQuiet(context)
}
