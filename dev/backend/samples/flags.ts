import { accountApi } from '@pulang/shared/contracts/account'
import { conversationsApi } from '@pulang/shared/contracts/conversations'
import { flagsApi } from '@pulang/shared/contracts/flags'
import { listingsApi } from '@pulang/shared/contracts/listings'
import { moderationApi } from '@pulang/shared/contracts/moderation'
import { renderPetPicture } from '../drawings/pet-picture'
import { SocketClient } from '../socket-client'
import { uploadPicture, type SampleContext } from './sample-context'

type Clients = SampleContext['clients']

const SCAM_FLAGS = [
  { accountName: 'adopter', reason: 'scam', note: 'Wants payment first and refuses a visit.' },
  { accountName: 'rescuer', reason: 'scam', note: '' },
  { accountName: 'owner', reason: 'wrong_info', note: 'Gambar ini diambil dari laman lain.' },
] as const

async function publishScamListing({ scammer }: Clients): Promise<string> {
  const picture = await renderPetPicture({
    species: 'cat',
    colours: ['grey'],
    seed: 700,
    isYoung: true,
  })
  const { id } = await scammer.call(listingsApi.createListing, {
    body: {
      name: 'Prince',
      species: 'cat',
      breed: 'British Shorthair',
      ageMonths: 2,
      feeSen: 45_000,
      description:
        'Imported pedigree kitten, last one! Pay the RM450 courier fee today and we deliver anywhere. No visits.',
      photoIds: [await uploadPicture(scammer, picture)],
    },
  })
  await scammer.call(listingsApi.changeListingStatus, {
    params: { id },
    body: { status: 'available' },
  })
  return id
}

async function flagScamConversation({ owner, scammer }: Clients, listingId: string): Promise<void> {
  const { id } = await owner.call(conversationsApi.startConversation, {
    body: { subjectType: 'listing', subjectId: listingId, text: 'May I come and see Prince?' },
  })
  const socket = await SocketClient.connect(scammer)
  const text = 'No viewing, dear. Transfer a RM200 deposit now or he goes to the next person.'
  await socket.sendMessage({ conversationId: id, text })
  await socket.close()
  await owner.call(flagsApi.createFlag, {
    body: { targetType: 'conversation', targetId: id, reason: 'scam' },
  })
}

async function flagOutdatedListing({ adopter }: Clients): Promise<void> {
  const { data } = await adopter.call(listingsApi.browseListings, { query: { q: 'Duke' } })
  const note = 'A Facebook post says he has already found a home.'
  for (const { id } of data) {
    await adopter.call(flagsApi.createFlag, {
      body: { targetType: 'listing', targetId: id, reason: 'wrong_info', note },
    })
  }
}

export async function loadSampleFlags({ clients }: SampleContext): Promise<void> {
  const shelter = await clients.shelter.call(accountApi.getAccount)
  await clients.moderator.call(moderationApi.setVerification, {
    params: { id: shelter.id },
    body: { isVerified: true },
  })

  await flagOutdatedListing(clients)
  const targetId = await publishScamListing(clients)
  await flagScamConversation(clients, targetId)
  for (const { accountName, ...flag } of SCAM_FLAGS) {
    const body = { targetType: 'listing', targetId, ...flag } as const
    await clients[accountName].call(flagsApi.createFlag, { body })
  }
}
