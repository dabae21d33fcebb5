import { importsApi } from '@pulang/shared/contracts/imports'
import { listingsApi, type ListingFields } from '@pulang/shared/contracts/listings'
import { LOCALES } from '@pulang/shared/rules/locale'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import { buildPetsCsv, importCsv, importPet } from '../../../test/builders/imports'
import {
  changeListingStatus,
  createDraft,
  LISTING_DESCRIPTION,
  publishListing,
} from '../../../test/builders/listings'
import { createPhotoFile, createSolidImage } from '../../../test/builders/photos'
import type { TestUser } from '../../../test/test-server'

function getListing(user: TestUser, id: string) {
  return user.call(listingsApi.getListing, { params: { id } })
}

function editListing(user: TestUser, id: string, body: Partial<ListingFields>) {
  return user.call(listingsApi.updateListing, { params: { id }, body })
}

async function countListings(user: TestUser) {
  return (await user.call(listingsApi.listOwnListings, { query: {} })).data.length
}

async function exportCsv(user: TestUser, part?: number) {
  return (await user.sendRequest(importsApi.exportListings, { query: { part } })).text()
}

/** Photos of different widths are different files. */
async function addPhoto(user: TestUser, id: string, width = 64) {
  const file = new File([await createSolidImage(width).jpeg().toBuffer()], 'C1.jpg')
  await user.call(importsApi.addPhoto, { params: { id }, file })
}

describe('a first import', () => {
  test('saves a row as a draft', async ({ user }) => {
    const { listing } = await importPet(user)
    expect(await getListing(user, listing.id)).toMatchObject({
      status: 'draft',
      name: 'Oyen 1',
      species: 'cat',
      ageMonths: 3,
      feeSen: 5000,
    })
  })

  test('saves nothing in a dry run', async ({ user }) => {
    const row = await importPet(user, {}, { dryRun: true })
    expect(row).toMatchObject({ row: 2, action: 'created', listing: { id: null }, problems: [] })
    expect(await countListings(user)).toBe(0)
  })

  test.for([
    ['name', 'missing', ''],
    ['name', 'shortened', '🐱'.repeat(31)],
    ['description', 'missing', ''],
    ['description', 'too_short', 'Shy'],
    ['description', 'shortened', 'a'.repeat(3001)],
  ])('keeps a row whose %s is %s', async ([column, code, text], { user }) => {
    const row = await importPet(user, { [column]: text })
    expect(row).toMatchObject({ action: 'created', problems: [{ column, code }] })
  })

  test("uses the account's state for a row without one", async ({ server }) => {
    const { listing } = await importPet(await server.createUser({ state: 'Sabah' }), { state: '' })
    expect(listing.state).toBe('Sabah')
  })

  test('does not replace an unrecognised state with the default', async ({ user }) => {
    const { listing } = await importPet(user, { state: 'Singapore' }, { defaultState: 'Johor' })
    expect(listing.state).toBeNull()
  })

  test('skips a repeated code and names the first row', async ({ user }) => {
    const { rows } = await importCsv(user, buildPetsCsv([{}, { code: 'c1' }]))
    expect(rows[1]).toMatchObject({
      listing: null,
      problems: [{ code: 'duplicate_code', value: '2' }],
    })
  })

  test('refuses more than 5,000 animals', async ({ user }) => {
    await expect(importCsv(user, `name\n${'Oyen\n'.repeat(5001)}`)).rejects.toMatchObject({
      status: 413,
      code: 'TABLE_TOO_MANY_ROWS',
    })
  })

  test('refuses an unknown name in columns', async ({ user }) => {
    await expect(importPet(user, {}, { columns: 'owner' })).rejects.toMatchObject({ status: 400 })
  })
})

describe('importing again', () => {
  test('changes nothing for the same file', async ({ user }) => {
    const { listing } = await importPet(user)
    expect(await importPet(user)).toMatchObject({ action: 'unchanged', listing, problems: [] })
  })

  test('updates by code, even after a spreadsheet dropped its zeros', async ({ user }) => {
    const { listing } = await importPet(user, { code: '007' })
    const row = await importPet(user, { code: '7', fee: '80' })
    expect(row).toMatchObject({ action: 'updated', changedColumns: ['fee'] })
    expect(await getListing(user, listing.id)).toMatchObject({ feeSen: 8000 })
  })

  test('creates each pet once when two imports run together', async ({ user }) => {
    await Promise.all([importPet(user), importPet(user)])
    expect(await countListings(user)).toBe(1)
  })

  test('does not erase a value for a blank cell', async ({ user }) => {
    await importPet(user)
    expect(await importPet(user, { description: '' })).toMatchObject({ action: 'unchanged' })
  })

  test('keeps an edit made in the app while its cell is unchanged', async ({ user }) => {
    const { listing } = await importPet(user)
    await editListing(user, listing.id, { name: 'Milo' })
    expect(await importPet(user, { fee: '80' })).toMatchObject({
      listing: { name: 'Milo', feeSen: 8000 },
      problems: [{ code: 'edited_in_app', column: 'name' }],
    })
  })

  test('keeps the photos and status of a published pet', async ({ user }) => {
    const { id, photoIds } = await publishListing(user)
    await importPet(user, { code: id })
    expect(await getListing(user, id)).toMatchObject({
      name: 'Oyen 1',
      status: 'available',
      photoIds,
    })
  })

  test('keeps the description that a published pet needs', async ({ user }) => {
    const { id } = await publishListing(user)
    expect(await importPet(user, { code: id, description: 'Shy' })).toMatchObject({
      listing: { description: LISTING_DESCRIPTION },
      problems: [{ code: 'too_short_to_stay_published' }],
    })
  })

  test('reports a listed pet that the file marks as adopted', async ({ user }) => {
    await importPet(user)
    const { problems } = await importPet(user, { status: 'Adopted' })
    expect(problems).toMatchObject([{ code: 'still_listed' }])
  })

  test('neither changes nor un-hides a hidden listing', async ({ server, user }) => {
    const { listing } = await importPet(user)
    await server.database.execute(
      sql`UPDATE listings SET is_hidden = true WHERE id = ${listing.id}`,
    )
    expect(await importPet(user, { name: 'Milo' })).toMatchObject({
      problems: [{ code: 'hidden' }],
    })
    expect(await getListing(user, listing.id)).toMatchObject({ name: 'Oyen 1', status: 'hidden' })
  })

  test("never touches another lister's pet, by code or by id", async ({ user, stranger }) => {
    const { listing } = await importPet(stranger, { name: 'Milo' })
    await importCsv(user, buildPetsCsv([{}, { code: listing.id }]))
    expect(await getListing(stranger, listing.id)).toMatchObject({ name: 'Milo', version: 1 })
  })

  test('creates a new draft for the code of a deleted pet', async ({ user }) => {
    const { listing } = await importPet(user)
    await user.call(listingsApi.deleteListing, { params: { id: listing.id } })
    expect(await importPet(user)).toMatchObject({ action: 'created' })
  })

  test('does not duplicate identical rows without a code', async ({ user }) => {
    const csv = 'name,species\nKitten,cat\nKitten,cat'
    await importCsv(user, csv)
    await importCsv(user, csv)
    expect(await countListings(user)).toBe(2)
  })

  test('asks about a changed row without a code', async ({ user }) => {
    await importCsv(user, 'name,fee\nTam,50')
    const { questions } = await importCsv(user, 'name,fee\nTam,80', { dryRun: true })
    expect(questions).toContain('sameName')
  })

  test('updates a row without a code by name when told to', async ({ user }) => {
    const { listing } = await importPet(user, { code: '' })
    const row = await importPet(user, { code: '', fee: '80' }, { sameName: 'update' })
    expect(row).toMatchObject({ action: 'updated', listing: { id: listing.id, feeSen: 8000 } })
  })
})

describe('downloads', () => {
  test.for(LOCALES)('the %s template imports without a problem', async (locale, { user }) => {
    const response = await user.sendRequest(importsApi.downloadTemplate, { query: { locale } })
    const { rows, columns } = await importCsv(user, await response.text())
    expect(rows).toMatchObject([{ problems: [] }, { problems: [] }])
    expect(columns.filter(({ column }) => column === null)).toEqual([])
  })

  test('an export imports back unchanged', async ({ user }) => {
    await importPet(user)
    await user.call(listingsApi.createListing, { body: {} })
    await changeListingStatus(user, (await publishListing(user)).id, 'adopted')
    await createDraft(user, { name: '2.0', breed: 'N/A' })
    await createDraft(user, {
      name: '=1+1',
      city: 'pj',
      colours: ['other', 'grey'],
      feeSen: 1205,
      description: '- Says "meow",\u00A0often\r\n- 很乖; 🐱',
    })
    const { rows } = await importCsv(user, await exportCsv(user))
    expect(rows.map(({ action }) => action)).toEqual(Array(5).fill('unchanged'))
  })

  test('neither an old export nor the original file resets an age', async () => {
    const server = await startIsolatedServer()
    const firstSession = await server.createUser()
    await importPet(firstSession)
    const exportedCsv = await exportCsv(firstSession)
    server.clock.advance({ days: 70 })

    const user = await server.createUser({ email: firstSession.email })
    for (const csv of [buildPetsCsv(), exportedCsv]) {
      const { rows } = await importCsv(user, csv)
      expect(rows).toMatchObject([{ action: 'unchanged', listing: { ageMonths: 5 } }])
    }
  })
})

describe('photos', () => {
  test("file names match only the caller's pets", async ({ user, stranger }) => {
    const { listing } = await importPet(user)
    await importPet(stranger, { code: 'D1' })
    const matches = await user.call(importsApi.matchPhotos, {
      body: { fileNames: ['C1.jpg', 'D1.jpg'] },
    })
    expect(matches).toMatchObject([{ listing: { id: listing.id } }, { listing: null }])
  })

  test('the same file is added once', async ({ user }) => {
    const { listing } = await importPet(user)
    await Promise.all([addPhoto(user, listing.id), addPhoto(user, listing.id)])
    expect((await getListing(user, listing.id)).photos).toHaveLength(1)
  })

  test('an eleventh photo is refused', async ({ user }) => {
    const { listing } = await importPet(user)
    await Promise.all(
      Array.from({ length: 10 }, (_unused, index) => addPhoto(user, listing.id, 10 + index)),
    )
    await expect(addPhoto(user, listing.id)).rejects.toMatchObject({ code: 'PHOTO_LIMIT_REACHED' })
  })

  test("another lister's pet accepts no photo", async ({ user, stranger }) => {
    const { listing } = await importPet(stranger)
    await expect(addPhoto(user, listing.id)).rejects.toMatchObject({ status: 404 })
  })
})

test('a description that is too short gives the same problem on each import', async ({ user }) => {
  const { id } = (await importPet(user)).listing
  await user.call(importsApi.addPhoto, { params: { id }, file: await createPhotoFile() })
  await changeListingStatus(user, id, 'available')
  await importPet(user, { description: 'Shy.' })

  const { problems } = await importPet(user, { description: 'Shy.' })

  expect(problems).toMatchObject([{ code: 'too_short_to_stay_published' }])
})

test('an export of over 5,000 pets imports back in parts', async ({ user }) => {
  await importCsv(user, `name\n${'Oyen\n'.repeat(5000)}`)
  await importCsv(user, 'name\nTam')

  const { count } = await user.call(importsApi.countExportParts, {})
  const unchangedCounts = []
  for (let part = 1; part <= count; part += 1) {
    const { rows } = await importCsv(user, await exportCsv(user, part))
    unchangedCounts.push(rows.filter(({ action }) => action === 'unchanged').length)
  }

  expect(unchangedCounts).toEqual([5000, 1])
})
