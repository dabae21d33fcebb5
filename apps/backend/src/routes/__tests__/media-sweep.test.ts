import { randomBytes } from 'node:crypto'
import { assistantApi } from '@pulang/shared/contracts/assistant'
import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import { RETENTION } from '@pulang/shared/rules/privacy'
import { expect } from 'vitest'
import { startIsolatedServer, test } from '../../../test/api-test'
import { darkenImage, uploadCatPhoto } from '../../../test/builders/assistant'
import { createDraft } from '../../../test/builders/listings'
import { uploadPhoto } from '../../../test/builders/photos'
import type { TestServer, TestUser } from '../../../test/test-server'

function hasFiles(server: TestServer, { key }: { key: string }) {
  return server.core.context.mediaStore.hasFile(key, PHOTO_FILE_NAMES.full)
}

async function writeOrphanedFile(server: TestServer) {
  const key = randomBytes(16).toString('hex')
  await server.core.context.mediaStore.writeFile(key, PHOTO_FILE_NAMES.full, Buffer.from('photo'))
  return { key }
}

async function sweepPhotosAfter(server: TestServer, days: number) {
  server.clock.advance({ days })
  await server.runScheduledJob('sweep_photos')
}

async function createEnhancement(user: TestUser) {
  const original = await uploadCatPhoto(user, darkenImage)
  const { photo } = await user.call(assistantApi.enhancePhoto, {
    params: { id: original.id },
    body: {},
  })
  return { original, copy: photo }
}

test('an unattached photo is kept for the retention period, then deleted', async ({
  server,
  user,
}) => {
  const photo = await uploadPhoto(user)
  await sweepPhotosAfter(server, RETENTION.unattachedPhotoDays - 1)
  expect(hasFiles(server, photo)).toBe(true)
  await sweepPhotosAfter(server, 2)
  expect(hasFiles(server, photo)).toBe(false)
})

test("a draft's enhanced photo is kept with its original", async ({ server, user }) => {
  const { original, copy } = await createEnhancement(user)
  await createDraft(user, { photoIds: [copy.id] })
  await sweepPhotosAfter(server, RETENTION.unattachedPhotoDays + 1)
  expect([hasFiles(server, original), hasFiles(server, copy)]).toEqual([true, true])
})

test('an unattached enhanced photo is deleted with its original', async ({ server, user }) => {
  const { original, copy } = await createEnhancement(user)
  await sweepPhotosAfter(server, RETENTION.unattachedPhotoDays + 1)
  expect([hasFiles(server, original), hasFiles(server, copy)]).toEqual([false, false])
})

test('only files that have had no row for a day are deleted', async () => {
  const server = await startIsolatedServer()
  const photo = await uploadPhoto(await server.createUser())
  const orphan = await writeOrphanedFile(server)
  await server.runScheduledJob('sweep_files')
  expect(hasFiles(server, orphan)).toBe(true)

  server.clock.advance({ days: 2 })
  await server.runScheduledJob('sweep_files')
  expect([hasFiles(server, photo), hasFiles(server, orphan)]).toEqual([true, false])
})

test('no file is deleted when most files have no row', async () => {
  const server = await startIsolatedServer({ environment: { LOG_LEVEL: 'silent' } })
  const orphans = await Promise.all(Array.from({ length: 20 }, () => writeOrphanedFile(server)))
  server.clock.advance({ days: 2 })
  await server.runScheduledJob('sweep_files')
  expect(orphans.every((orphan) => hasFiles(server, orphan))).toBe(true)
})
