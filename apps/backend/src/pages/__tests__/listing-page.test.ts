import sharp from 'sharp'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import { createDraft, publishListing } from '../../../test/builders/listings'
import { uploadPhoto } from '../../../test/builders/photos'

async function fetchText(url: string, headers = {}) {
  return (await fetch(url, { headers })).text()
}

test('the share page links into the app', async ({ user }) => {
  const listing = await publishListing(user)
  expect(await fetchText(listing.shareUrl)).toContain(`href="pulang://pets/${listing.id}"`)
})

test('the link preview image is a 1200 by 630 JPEG', async ({ user }) => {
  const page = await fetchText((await publishListing(user)).shareUrl)
  const image = await fetch(/property="og:image" content="([^"]+)"/.exec(page)[1])
  const metadata = await sharp(await image.arrayBuffer()).metadata()
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 630 })
})

test('the page shows every photo', async ({ user }) => {
  const photos = await Promise.all([uploadPhoto(user), uploadPhoto(user)])
  const { shareUrl } = await publishListing(user, { photoIds: photos.map(({ id }) => id) })
  const shownKeys = (await fetchText(shareUrl)).match(/(?<=<img src="\/media\/)[^/]+/g)
  expect(shownKeys).toEqual(photos.map(({ key }) => key))
})

test("the page uses the browser's language", async ({ user }) => {
  const { shareUrl } = await publishListing(user)
  expect(await fetchText(shareUrl, { 'Accept-Language': 'zh-CN' })).toContain('Milo 正在找家')
})

test('markup in a name stays text', async ({ user }) => {
  const { shareUrl } = await publishListing(user, { name: '"></title><script>' })
  expect(await fetchText(shareUrl)).not.toContain('<script>')
})

test('a draft has no share page', async ({ user }) => {
  expect((await fetch((await createDraft(user)).shareUrl)).status).toBe(404)
})
