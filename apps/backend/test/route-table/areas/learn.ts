import { randomUUID } from 'node:crypto'
import { guidesApi } from '@pulang/shared/contracts/guides'
import { feedsApi, newsApi } from '@pulang/shared/contracts/news'
import { stickersApi } from '@pulang/shared/contracts/stickers'
import { createArticle } from '../../builders/learn'
import type { Fixtures } from '../fixtures'
import { defineRow, toIdRequest } from '../row'

const GUIDE_TEXT = { title: 'Grooming', summary: 'Brush weekly.', body: 'Start at the head.' }
const GUIDE_FIELDS = {
  category: 'care',
  picture: 'neutering',
  translations: { en: GUIDE_TEXT, ms: GUIDE_TEXT, zh: GUIDE_TEXT },
  isPublished: true,
} as const

function createGuide({ admin }: Fixtures) {
  return admin.call(guidesApi.createGuide, { body: GUIDE_FIELDS })
}

async function getBundledGuide({ admin }: Fixtures) {
  return (await admin.call(guidesApi.listManagedGuides))[0]
}

function buildFeedFields({ feedUrl }: Fixtures) {
  return { url: `${feedUrl}?${randomUUID()}`, sourceOrg: 'Sample Paws' }
}

function createFeed(fixtures: Fixtures) {
  return fixtures.admin.call(feedsApi.createFeed, { body: buildFeedFields(fixtures) })
}

// Statuses: visitor, stranger, owner, moderator, admin.
export const LEARN_ROWS = [
  defineRow(guidesApi.listGuides, [200, 200, 200, 200, 200]),
  defineRow(guidesApi.listManagedGuides, [401, 403, 403, 403, 200]),
  defineRow(guidesApi.listGuidePictures, [401, 403, 403, 403, 200]),
  defineRow(guidesApi.getManagedGuide, [401, 403, 403, 403, 200], async (fixtures) =>
    toIdRequest(await getBundledGuide(fixtures)),
  ),
  defineRow(guidesApi.deleteGuide, [401, 403, 403, 403, 200], async (fixtures) =>
    toIdRequest(await createGuide(fixtures)),
  ),
  defineRow(guidesApi.createGuide, [401, 403, 403, 403, 201], () => ({ body: GUIDE_FIELDS })),
  defineRow(guidesApi.updateGuide, [401, 403, 403, 403, 200], async (fixtures) =>
    toIdRequest(await getBundledGuide(fixtures), GUIDE_FIELDS),
  ),
  defineRow(guidesApi.restoreGuide, [401, 403, 403, 403, 200], async (fixtures) =>
    toIdRequest(await getBundledGuide(fixtures)),
  ),
  defineRow('GET /content/guides/:fileName', [200, 200, 200, 200, 200], () => ({
    params: { fileName: 'neutering.webp' },
  })),

  defineRow(newsApi.listArticles, [200, 200, 200, 200, 200]),
  defineRow(newsApi.getArticle, [200, 200, 200, 200, 200], ({ article }) => toIdRequest(article)),
  defineRow(newsApi.getArticle, [404, 404, 404, 404, 404], async ({ admin }) =>
    toIdRequest(await createArticle(admin, { isPublished: false })),
  ),
  defineRow(newsApi.listManagedArticles, [401, 403, 403, 403, 200]),
  defineRow(newsApi.getManagedArticle, [401, 403, 403, 403, 200], ({ article }) =>
    toIdRequest(article),
  ),
  defineRow(newsApi.createArticle, [401, 403, 403, 403, 201], () => ({
    body: { sourceOrg: 'Sample Paws', title: 'Open day', body: 'Come early.' },
  })),
  defineRow(newsApi.updateArticle, [401, 403, 403, 403, 200], async ({ admin }) =>
    toIdRequest(await createArticle(admin), { title: 'Open day' }),
  ),
  defineRow(newsApi.deleteArticle, [401, 403, 403, 403, 200], async ({ admin }) =>
    toIdRequest(await createArticle(admin)),
  ),

  defineRow(feedsApi.listFeeds, [401, 403, 403, 403, 200]),
  defineRow(feedsApi.createFeed, [401, 403, 403, 403, 201], (fixtures) => ({
    body: buildFeedFields(fixtures),
  })),
  defineRow(feedsApi.updateFeed, [401, 403, 403, 403, 200], async (fixtures) =>
    toIdRequest(await createFeed(fixtures), { isEnabled: false }),
  ),
  defineRow(feedsApi.refreshFeed, [401, 403, 403, 403, 200], async (fixtures) =>
    toIdRequest(await createFeed(fixtures)),
  ),
  defineRow(feedsApi.deleteFeed, [401, 403, 403, 403, 200], async (fixtures) =>
    toIdRequest(await createFeed(fixtures)),
  ),

  defineRow(stickersApi.listStickerPacks, [200, 200, 200, 200, 200]),
  defineRow(stickersApi.downloadWhatsAppPack, [200, 200, 200, 200, 200], () =>
    toIdRequest({ id: 'jom' }),
  ),
  defineRow('GET /content/stickers/jom/:fileName', [200, 200, 200, 200, 200], () => ({
    params: { fileName: 'tray.png' },
  })),
]
