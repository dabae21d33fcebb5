import { SAMPLE_SHIPPING } from '@pulang/dev-backend/samples/products'
import { extractCode, SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { adopterCardApi } from '@pulang/shared/contracts/adopter-card'
import { assistantApi } from '@pulang/shared/contracts/assistant'
import { blocksApi } from '@pulang/shared/contracts/blocks'
import { favouritesApi } from '@pulang/shared/contracts/favourites'
import { importsApi } from '@pulang/shared/contracts/imports'
import { savedRepliesApi } from '@pulang/shared/contracts/saved-replies'
import { savedSearchesApi } from '@pulang/shared/contracts/saved-searches'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import { LINK_PREVIEW } from '../../src/lib/photos/encode-photo'
import type { TestServer, TestUser } from '../test-server'
import {
  createAdoption,
  createPublicShowcase,
  createShowcase,
  darkenImage,
  uploadCatPhoto,
} from './assistant'
import { sendMessage, startConversation } from './chat'
import { LISTING_DESCRIPTION, publishListing } from './listings'
import { uploadPhoto } from './photos'
import { createReport, createSighting, subscribeToAlerts } from './reports'
import { createPaidOrder, createProduct, shipOrder } from './shop'
import { createFlag, hideItem } from './trust'

/** Every text that the account enters contains this word. */
export const TEXT_MARKER = 'Zulaikha'
export const PHONE_DIGITS = '198765432'

interface Participants {
  server: TestServer
  user: TestUser
  peer: TestUser
}

async function addListings({ server, user, peer }: Participants) {
  const original = await uploadCatPhoto(user, darkenImage)
  await user.call(assistantApi.scoreCuteness, { body: { photoId: original.id } })
  const { photo } = await user.call(assistantApi.enhancePhoto, {
    params: { id: original.id },
    body: {},
  })
  const listing = await publishListing(user, {
    name: TEXT_MARKER,
    description: `${LISTING_DESCRIPTION} ${TEXT_MARKER} 0${PHONE_DIGITS}`,
    photoIds: [photo.id],
  })
  await fetch(`${server.url}/media/${photo.key}/${LINK_PREVIEW.fileName}`, { method: 'HEAD' })
  await peer.call(favouritesApi.addFavourite, { body: { listingId: listing.id } })

  const file = new File([`Code,Name,Species\n${TEXT_MARKER}1,${TEXT_MARKER},Cat`], 'pets.csv')
  await user.call(importsApi.importListings, { query: {}, body: {}, file })
  await createShowcase(user, { name: TEXT_MARKER, photoIds: [original.id] })
  await createAdoption(user, peer)
  return listing
}

async function addAdopterActivity({ server, user, peer }: Participants) {
  for (const filters of [{ q: TEXT_MARKER }, { species: 'cat' }] as const) {
    await user.call(savedSearchesApi.createSavedSearch, { body: { filters } })
  }
  await user.call(adopterCardApi.saveAdopterCard, {
    body: { home: 'landed', otherPets: [], experience: 'some', willNeuter: true },
  })
  const listing = await publishListing(peer)
  await user.call(favouritesApi.addFavourite, { body: { listingId: listing.id } })
  await createAdoption(peer, user)
  server.clock.advance({ hours: 1 })
  await server.runScheduledJob('send_search_digests')
  return listing
}

async function addChat({ user, peer }: Participants, peerListing: { id: string }) {
  const { id: conversationId } = await startConversation(user, peerListing, { text: TEXT_MARKER })
  for (const sender of [peer, user]) {
    await sendMessage(sender, { conversationId, photoId: (await uploadPhoto(sender)).id })
  }
  await sendMessage(user, { conversationId, text: TEXT_MARKER })
  await user.call(savedRepliesApi.createSavedReply, { body: { text: TEXT_MARKER } })
  await createFlag(user, { id: conversationId }, { targetType: 'conversation', note: TEXT_MARKER })
}

async function addReports({ server, user, peer }: Participants) {
  await Promise.all([subscribeToAlerts(user), subscribeToAlerts(peer)])
  const microchip = '458000000000001'
  const foundReport = await createReport(peer, { kind: 'found', custody: 'roaming', microchip })
  await server.waitForJobs()
  const lostReport = await createReport(user, {
    petName: TEXT_MARKER,
    placeLabel: TEXT_MARKER,
    microchip,
  })
  await createSighting(peer, lostReport.id, { photoId: (await uploadPhoto(peer)).id })
  await createSighting(user, foundReport.id, {
    placeLabel: TEXT_MARKER,
    note: TEXT_MARKER,
    photoId: (await uploadPhoto(user)).id,
  })
}

async function addHiddenShowcase({ user, peer }: Participants) {
  const showcase = await createPublicShowcase(user, { name: TEXT_MARKER, story: TEXT_MARKER })
  await hideItem(peer, showcase, 'showcase')
  await user.call(showcasesApi.deleteShowcase, { params: { id: showcase.id } })
}

async function addOrder({ user, peer }: Participants) {
  const shipping = { ...SAMPLE_SHIPPING, name: TEXT_MARKER, phone: `0${PHONE_DIGITS}` }
  const order = await createPaidOrder(user, await createProduct(peer), {
    shipping,
    receiptEmail: user.email,
  })
  await shipOrder(peer, order)
}

/** Creates a moderator who has used every feature, with an admin as the other party. */
export async function createFullAccount(server: TestServer) {
  const email = `${TEXT_MARKER.toLowerCase()}@example.com`
  const user = await server.createUser({ email, displayName: TEXT_MARKER, role: 'moderator' })
  const peer = await server.createUser({ role: 'admin' })
  const participants = { server, user, peer }

  const ownListing = await addListings(participants)
  const peerListing = await addAdopterActivity(participants)
  await addChat(participants, peerListing)
  await addReports(participants)
  await addHiddenShowcase(participants)
  await addOrder(participants)
  await server.waitForJobs()

  await createFlag(peer, ownListing)
  await hideItem(user, peerListing)
  await user.call(blocksApi.blockUser, { body: { userId: peer.id } })
  await peer.call(blocksApi.blockUser, { body: { userId: user.id } })

  const unfinishedSignIn = new SignInFlow(server.url, email)
  await unfinishedSignIn.requestCode()
  await unfinishedSignIn.submitCode(extractCode(server.outbox.listMessages(email).at(-1)?.text))
  return { user, peer }
}
