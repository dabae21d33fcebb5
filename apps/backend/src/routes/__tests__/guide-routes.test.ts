import { randomUUID } from 'node:crypto'
import { guidesApi } from '@pulang/shared/contracts/guides'
import { buildGuidePicturePath, GUIDE_LIMITS } from '@pulang/shared/rules/guides'
import sql from 'sql-template-tag'
import { afterAll, afterEach, expect, test } from 'vitest'
import { startTestServer } from '../../../test/test-server'
import { GuideService } from '../../services/guide-service'

const TEXT = { title: 'Rabbits', summary: 'Hay first.', body: 'Offer hay all day.' }
const EMPTY_TEXT = { title: '', summary: '', body: '' }
const translations = { en: TEXT, ms: EMPTY_TEXT, zh: EMPTY_TEXT }

const server = await startTestServer()
const admin = await server.createUser({ role: 'admin' })
afterAll(server.stop)
afterEach(async () => {
  await server.database.execute(sql`DELETE FROM guides`)
  await loadBundledGuides()
})

function loadBundledGuides() {
  return new GuideService(server.core.context).loadBundledGuides()
}

async function findGuide(slug: string, locale = 'en') {
  const guides = await server.visitor.call(guidesApi.listGuides, { query: { locale } })
  return guides.find((guide) => guide.slug === slug)
}

function createGuide(overrides = {}) {
  const fields = { category: 'care', picture: 'neutering', isPublished: true, translations }
  return admin.call(guidesApi.createGuide, { body: { ...fields, ...overrides } })
}

async function updateHeatstroke(body) {
  return admin.call(guidesApi.updateGuide, { params: await findGuide('heatstroke'), body })
}

test.each([
  ['en', 'Heatstroke'],
  ['ms', 'Strok haba'],
  ['zh', '中暑'],
])('bundled guides are served in %s', async (locale, title) => {
  expect(await findGuide('heatstroke', locale)).toMatchObject({
    title,
    locale,
    category: 'first_aid',
  })
})

test("a guide's picture is served", async () => {
  const { picture } = await findGuide('neutering')
  const response = await fetch(`${server.url}${buildGuidePicturePath(picture)}`, { method: 'HEAD' })
  expect(response.headers.get('Content-Type')).toBe('image/webp')
})

test('loading unchanged files changes nothing', async () => {
  const guide = await findGuide('heatstroke')
  await loadBundledGuides()
  expect(await findGuide('heatstroke')).toEqual(guide)
})

test('loading replaces the text of an earlier release, even if it was unpublished', async () => {
  const params = await updateHeatstroke({ isPublished: false })
  await server.database.execute(
    sql`UPDATE guides SET translations = ${JSON.stringify(translations)}`,
  )
  await loadBundledGuides()
  expect(await admin.call(guidesApi.getManagedGuide, { params })).toMatchObject({
    isPublished: false,
    translations: { en: { title: 'Heatstroke' } },
  })
})

test('loading deletes a guide that is no longer bundled', async () => {
  await server.database.execute(sql`UPDATE guides SET slug = 'obsolete' WHERE slug = 'heatstroke'`)
  await loadBundledGuides()
  expect(await findGuide('obsolete')).toBeUndefined()
})

test("loading keeps an admin's edit", async () => {
  await updateHeatstroke({ translations })
  await loadBundledGuides()
  expect(await findGuide('heatstroke')).toMatchObject(TEXT)
})

test('restoring discards the edit', async () => {
  await admin.call(guidesApi.restoreGuide, { params: await updateHeatstroke({ translations }) })
  expect(await findGuide('heatstroke')).toMatchObject({ title: 'Heatstroke' })
})

test('an unpublished guide is not public', async () => {
  await updateHeatstroke({ isPublished: false })
  expect(await findGuide('heatstroke')).toBeUndefined()
})

test('an edit based on a stale version is refused', async () => {
  await updateHeatstroke({ category: 'care', baseVersion: 1 })
  await expect(updateHeatstroke({ translations, baseVersion: 1 })).rejects.toMatchObject({
    code: 'VERSION_CONFLICT',
  })
})

test('an untranslated guide falls back to English', async () => {
  const { slug } = await createGuide()
  expect(await findGuide(slug, 'zh')).toMatchObject({ ...TEXT, locale: 'en' })
})

test.each([
  ['translations.ms.body', { translations: { ...translations, ms: { ...TEXT, body: '' } } }],
  ['translations.en.title', { translations: { ...translations, en: EMPTY_TEXT } }],
  ['picture', { picture: '../unknown' }],
])('an invalid %s is reported', async (fieldName, overrides) => {
  await expect(createGuide(overrides)).rejects.toMatchObject({
    fields: { [fieldName]: expect.any(String) },
  })
})

test('creating twice with one id returns the same guide', async () => {
  const id = randomUUID()
  expect(await createGuide({ id })).toEqual(await createGuide({ id }))
})

test('the number of guides is limited', async () => {
  await Promise.allSettled(Array.from({ length: GUIDE_LIMITS.maxGuideCount }, () => createGuide()))
  expect(await admin.call(guidesApi.listManagedGuides)).toHaveLength(GUIDE_LIMITS.maxGuideCount)
})

test('a custom guide can be deleted', async () => {
  const guide = await createGuide()
  await admin.call(guidesApi.deleteGuide, { params: guide })
  expect(await findGuide(guide.slug)).toBeUndefined()
})

test('a bundled guide cannot be deleted', async () => {
  const params = await findGuide('heatstroke')
  await expect(admin.call(guidesApi.deleteGuide, { params })).rejects.toMatchObject({
    code: 'GUIDE_IS_BUNDLED',
  })
})

test('a moderator cannot edit a guide', async () => {
  const moderator = await server.createUser({ role: 'moderator' })
  const input = { params: await findGuide('heatstroke'), body: { translations } }
  await expect(moderator.call(guidesApi.updateGuide, input)).rejects.toMatchObject({ status: 403 })
})
