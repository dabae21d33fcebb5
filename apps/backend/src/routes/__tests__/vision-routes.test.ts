import { randomUUID } from 'node:crypto'
import { assistantApi } from '@pulang/shared/contracts/assistant'
import { photosApi } from '@pulang/shared/contracts/photos'
import { showcasesApi } from '@pulang/shared/contracts/showcases'
import sharp from 'sharp'
import sql from 'sql-template-tag'
import { describe, expect } from 'vitest'
import { test } from '../../../test/api-test'
import {
  createShowcase,
  darkenImage,
  exhaustQuota,
  getRemainingQuota,
  uploadCatPhoto,
  zoomImageOut,
} from '../../../test/builders/assistant'
import { readFixture, uploadPhoto } from '../../../test/builders/photos'
import {
  enqueuePhotoDescriptions,
  findAppearanceSimilarities,
} from '../../services/appearance-service'

function scoreCuteness(client, photo: { id: string }, petId?: string) {
  return client.call(assistantApi.scoreCuteness, { body: { photoId: photo.id, petId } })
}

async function listHistory(client, petId?: string) {
  return (await client.call(assistantApi.listCutenessHistory, { query: { petId } })).data
}

function enhancePhoto(client, { id }: { id: string }, allowsCrop = false) {
  return client.call(assistantApi.enhancePhoto, { params: { id }, body: { allowsCrop } })
}

async function fetchMeanLevel({ url }: { url: string }) {
  const { channels } = await sharp(await (await fetch(url)).arrayBuffer()).stats()
  return channels[1].mean
}

describe('the Cuteness Meter', () => {
  test("stores the score and tips on the photo, in the user's language", async ({ server }) => {
    const user = await server.createUser({ locale: 'ms' })
    const { id, score } = await scoreCuteness(user, await uploadCatPhoto(user, darkenImage))
    expect(await user.call(photosApi.getPhoto, { params: { id } })).toMatchObject({
      cutenessScore: score,
      cutenessTips: expect.arrayContaining([expect.stringContaining('Foto ini gelap')]),
    })
  })

  test('refuses a photo with no animal, and counts the call', async ({ user }) => {
    const photo = await uploadPhoto(user, await readFixture('coffee.jpg'))
    await expect(scoreCuteness(user, photo)).rejects.toMatchObject({
      status: 422,
      message: 'No pet found in this photo',
    })
    expect(await getRemainingQuota(user)).toBe(19)
  })

  test("refuses another user's photo without counting the call", async ({ user, stranger }) => {
    const photo = await uploadPhoto(stranger)
    await expect(scoreCuteness(user, photo)).rejects.toMatchObject({ status: 404 })
    expect(await getRemainingQuota(user)).toBe(20)
  })

  test('gives the same result for the same photo', async ({ user }) => {
    const photo = await uploadCatPhoto(user)
    const { score, tips } = await scoreCuteness(user, photo)
    expect(await scoreCuteness(user, photo)).toMatchObject({ score, tips })
  })

  test('keeps a separate history for each pet and user', async ({ user, stranger }) => {
    const petId = randomUUID()
    const result = await scoreCuteness(user, await uploadCatPhoto(user), petId)
    expect(await listHistory(user, petId)).toEqual([result])
    expect(await listHistory(user, randomUUID())).toEqual([])
    expect(await listHistory(stranger, petId)).toEqual([])
  })

  test('lets only the owner remove a result', async ({ user, stranger }) => {
    const { id } = await scoreCuteness(user, await uploadCatPhoto(user))
    await stranger.call(assistantApi.deleteCutenessResult, { params: { id } })
    expect(await listHistory(user)).toHaveLength(1)
    await user.call(assistantApi.deleteCutenessResult, { params: { id } })
    expect(await listHistory(user)).toEqual([])
  })

  test("removes a pet's history with its profile", async ({ user }) => {
    const result = await scoreCuteness(user, await uploadCatPhoto(user))
    const { id } = await createShowcase(user, { photoIds: [result.id] })
    await user.call(showcasesApi.deleteShowcase, { params: { id } })
    expect(await listHistory(user)).toEqual([])
  })
})

describe('enhancement', () => {
  test('returns a brighter copy of a dark photo', async ({ user }) => {
    const original = await uploadCatPhoto(user, darkenImage)
    const { photo } = await enhancePhoto(user, original)
    expect(photo.enhanced).toBe(true)
    expect(await fetchMeanLevel(photo)).toBeGreaterThan(2 * (await fetchMeanLevel(original)))
  })

  test('crops around a distant animal', async ({ user }) => {
    const original = await uploadCatPhoto(user, zoomImageOut)
    const { photo } = await enhancePhoto(user, original, true)
    expect(photo.width).toBeLessThan(0.7 * original.width)
  })

  test('keeps the original', async ({ user }) => {
    const original = await uploadPhoto(user)
    const params = { id: (await enhancePhoto(user, original)).photo.id }
    expect(await user.call(assistantApi.getOriginalPhoto, { params })).toEqual(original)
  })

  test('releases the original when the copy is deleted', async ({ server, user }) => {
    const original = await uploadPhoto(user)
    const { photo } = await enhancePhoto(user, original)
    await server.database.execute(sql`DELETE FROM photos WHERE id = ${photo.id}`)
    const query = sql`SELECT FROM photo_attachments WHERE photo_id = ${original.id}`
    expect(await server.database.queryRows(query)).toEqual([])
  })

  test('needs no quota', async ({ user }) => {
    await exhaustQuota(user)
    await expect(enhancePhoto(user, await uploadPhoto(user))).resolves.toBeDefined()
  })

  test("refuses another user's photo", async ({ user, stranger }) => {
    const request = enhancePhoto(user, await uploadPhoto(stranger))
    await expect(request).rejects.toMatchObject({ status: 404 })
  })
})

describe('appearance', () => {
  test('ranks the same coat above another colour', async ({ server, user }) => {
    const photos = await Promise.all([
      uploadCatPhoto(user),
      uploadCatPhoto(user, (image) => image.flop().linear(0.9)),
      uploadCatPhoto(user, (image) => image.greyscale()),
    ])
    const [subjectId, sameId, greyId] = photos.map(({ id }) => id)
    await enqueuePhotoDescriptions(server.database, [subjectId, sameId, greyId])
    await server.waitForJobs()

    const candidates = [sameId, greyId].map((id) => ({ id, photoIds: [id] }))
    const similarities = await findAppearanceSimilarities(server.database, [subjectId], candidates)
    expect(similarities.get(sameId)).toBeGreaterThan(0.75)
    expect(similarities.get(greyId)).toBeLessThan(0.3)
  })

  test('is not described for a tiny photo', async ({ server, user }) => {
    const { id } = await uploadPhoto(user)
    await enqueuePhotoDescriptions(server.database, [id])
    await server.waitForJobs()
    const candidates = [{ id, photoIds: [id] }]
    expect(await findAppearanceSimilarities(server.database, [id], candidates)).toEqual(new Map())
  })
})
