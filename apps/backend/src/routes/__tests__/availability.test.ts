import { listingsApi } from '@pulang/shared/contracts/listings'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import { startConversation } from '../../../test/builders/chat'
import { changeListingStatus, createDraft, publishListing } from '../../../test/builders/listings'

async function runRemindersAfter(server, days: number) {
  // The extra hour covers a daylight-saving change in the machine's time zone.
  server.clock.advance({ days, hours: 1 })
  await server.runScheduledJob('send_availability_reminders')
}

function listReminderTitles(owner) {
  const titles = owner.listPushes().map(({ title }) => title)
  return titles.filter((title) => title.endsWith('still available?'))
}

async function countQuietListings(owner) {
  return (await owner.call(listingsApi.countOwnListings, { query: {} })).quiet ?? 0
}

function confirmAvailability(owner, ids: string[]) {
  return owner.call(listingsApi.confirmAvailability, { body: { selection: { ids } } })
}

test('nobody is asked before 30 days', async ({ server, user }) => {
  await publishListing(user)
  await runRemindersAfter(server, 29)
  expect(listReminderTitles(user)).toEqual([])
})

test('quiet pets are asked about together, once', async ({ server, user }) => {
  await publishListing(user)
  await publishListing(user)
  for (const days of [30, 0, 30]) await runRemindersAfter(server, days)
  expect(listReminderTitles(user)).toEqual(['Are 2 of your pets still available?'])
})

test('drafts and reserved pets are not asked about', async ({ server, user }) => {
  await createDraft(user)
  await changeListingStatus(user, (await publishListing(user)).id, 'reserved')
  await runRemindersAfter(server, 30)
  expect(listReminderTitles(user)).toEqual([])
})

test('a message restarts the quiet period', async ({ server, user, stranger }) => {
  const listing = await publishListing(user)
  server.clock.advance({ days: 10 })
  await startConversation(stranger, listing)
  await runRemindersAfter(server, 25)
  expect(listReminderTitles(user)).toEqual([])
})

test('an owner is asked at most once a week', async ({ server, user }) => {
  await publishListing(user, { name: 'Milo' })
  server.clock.advance({ days: 1 })
  await publishListing(user, { name: 'Oyen' })
  for (const days of [29, 6]) await runRemindersAfter(server, days)
  expect(listReminderTitles(user)).toEqual(['Is Milo still available?'])
  await runRemindersAfter(server, 1)
  expect(listReminderTitles(user)).toEqual(['Is Milo still available?', 'Is Oyen still available?'])
})

test('confirming answers the question for the selected pets only', async ({ server, user }) => {
  const { id } = await publishListing(user)
  await publishListing(user)
  await runRemindersAfter(server, 30)
  await confirmAvailability(user, [id])
  expect(await countQuietListings(user)).toBe(1)
})

test('an edit answers the question', async ({ server, user }) => {
  const { id } = await publishListing(user)
  await runRemindersAfter(server, 30)
  await user.call(listingsApi.updateListing, { params: { id }, body: { vaccinated: true } })
  expect(await countQuietListings(user)).toBe(0)
})

test('a confirmed pet is asked about again after 30 more days', async ({ server, user }) => {
  const { id } = await publishListing(user)
  await runRemindersAfter(server, 30)
  await confirmAvailability(user, [id])
  await runRemindersAfter(server, 30)
  expect(listReminderTitles(user)).toHaveLength(2)
})
