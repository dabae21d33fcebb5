import type { Page } from '@playwright/test'
import {
  buildRss,
  createArticle,
  LOOPBACK_FEEDS,
  startFeedServer,
} from '@pulang/backend/test/builders/learn'
import { guidesApi } from '@pulang/shared/contracts/guides'
import { newsApi } from '@pulang/shared/contracts/news'
import { downloadFile, getButton, getVisibleText } from './support/actions'
import { expect, test } from './support/fixtures'
import { disconnectFromServer, readStoredData } from './support/network'

const WEEK_MS = 7 * 24 * 3_600_000

test.use({ serverOptions: LOOPBACK_FEEDS })

async function expectPictureLoaded(page: Page, pictureName: string) {
  const picture = page.locator(`img[src*="${pictureName}"]`).last()
  await expect(picture).toHaveJSProperty('naturalWidth', 800)
}

test('check 9: a first-aid guide that was read opens in airplane mode', async ({
  page,
  context,
  openApp,
}) => {
  await openApp('/learn')
  await getButton(page, 'Heatstroke').click()
  await getButton(page, 'Back').click()

  await context.setOffline(true)
  await getButton(page, 'Heatstroke').click()
  await expect(getVisibleText(page, 'Soak a young, healthy dog in cold water.')).toBeVisible()
  await expect(getVisibleText(page, 'Go to a vet now if')).toBeVisible()
  await expect(getButton(page, 'Nearest open vet')).toBeInViewport()
  await expectPictureLoaded(page, 'heatstroke')
})

test('check 9: guides and a read article open offline after a restart a week later', async ({
  page,
  server,
  openApp,
}) => {
  const admin = await server.createUser({ role: 'admin' })
  const article = await createArticle(admin, { body: 'Bring a **carrier**.' })
  await openApp('/learn')
  await expectPictureLoaded(page, 'found-kittens')
  await page.getByRole('radio', { name: 'News' }).click()
  await getButton(page, /Adoption day/).click()
  await expect.poll(() => readStoredData(page)).toContain(article.body)

  await disconnectFromServer(page)
  await page.clock.setSystemTime(Date.now() + WEEK_MS)
  await page.reload()
  await expect(getVisibleText(page, 'carrier')).toBeVisible()
  await getButton(page, 'Back').click()
  await page.getByRole('tab', { name: 'Learn' }).click()
  await getButton(page, 'Poisoning').click()
  await expect(getVisibleText(page, 'Do not make it vomit.')).toBeVisible()
  await getButton(page, 'Back').click()
  await getButton(page, /I found kittens/).click()
  await expect(getVisibleText(page, 'Buy kitten milk replacer')).toBeVisible()
})

test('first aid opens on a device that has never reached the server', async ({ page, openApp }) => {
  await page.route(/\/api\/v1\/|:\d+\/content\//, (route) => route.abort())
  await openApp('/guides/poisoning', { preferences: { locale: 'ms' } })
  await expect(getVisibleText(page, 'Jangan paksa ia muntah.')).toBeVisible()
  await expectPictureLoaded(page, 'poisoning')
})

test('a sticker pack and a single sticker are handed over as files', async ({ page, openApp }) => {
  await openApp('/stickers')
  await getButton(page, 'Pick me!').click()
  const sticker = await downloadFile(page, 'Share this sticker')
  expect(sticker.suggestedFilename()).toBe('02-pick-me.webp')
  await getButton(page, 'Add to messenger').first().click()
  const pack = await downloadFile(page, /WhatsApp/)
  expect(pack.suggestedFilename()).toBe('pulang-adopt.wastickers')
})

test('an admin previews and saves an edit to a guide', async ({ page, server, openApp }) => {
  await openApp('/manage/guides', { user: await server.createUser({ role: 'admin' }) })
  await getButton(page, /Poisoning/).click()
  await page.getByRole('radio', { name: 'Bahasa Melayu' }).click()
  await page.getByRole('textbox', { name: 'Text' }).fill('Telefon')
  await getButton(page, 'Heading').click()
  await page.keyboard.type(' klinik')
  await getButton(page, 'Preview').click()
  await expect(page.getByRole('heading', { name: 'Telefon klinik' })).toBeVisible()
  await getButton(page, 'Close').click()
  await getButton(page, 'Save').click()

  await expect(getButton(page, /Poisoning.*Edited/)).toBeVisible()
  expect(
    await server.visitor.call(guidesApi.listGuides, { query: { locale: 'ms' } }),
  ).toContainEqual(expect.objectContaining({ title: 'Keracunan', body: '## Telefon klinik' }))
})

test("an admin adds a feed and saves its article over another admin's edit", async ({
  page,
  server,
  openApp,
}) => {
  const admin = await server.createUser({ role: 'admin' })
  const publisher = await startFeedServer(buildRss({ title: 'Fosters needed' }))
  await openApp('/manage/news', { user: admin })
  await page.getByRole('radio', { name: 'Feeds' }).click()
  await getButton(page, 'Add a feed').click()
  await page.getByLabel('Feed address').fill(publisher.url)
  await page.getByLabel('Organisation').fill('Sample Paws')
  await getButton(page, 'Add and import').click()
  await page.getByRole('radio', { name: 'Articles' }).click()
  publisher.stop()

  await getButton(page, /Fosters needed/).click()
  await page.getByLabel('Title').fill('Fosters found')
  const { data: articles } = await admin.call(newsApi.listArticles, { query: {} })
  await admin.call(newsApi.updateArticle, { params: articles[0], body: { title: 'Other edit' } })
  await getButton(page, 'Save').click()
  await getButton(page, 'Save mine').click()
  await expect(getButton(page, /Sample Paws.*Fosters found/)).toBeVisible()
})
