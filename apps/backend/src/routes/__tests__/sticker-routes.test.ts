import { stickersApi } from '@pulang/shared/contracts/stickers'
import { strFromU8, unzipSync } from 'fflate'
import sharp from 'sharp'
import { afterAll, describe, expect, test } from 'vitest'
import { startTestServer } from '../../../test/test-server'
import { readSettings } from '../../config/settings'
import { StickerService } from '../../services/sticker-service'

const TELEGRAM_URL = 'https://t.me/addstickers/example'
const SIGNAL_URL = 'https://signal.art/addstickers/#pack_id=1&pack_key=2'

const server = await startTestServer({
  environment: {
    TELEGRAM_STICKER_LINKS: `adopt=${TELEGRAM_URL}`,
    SIGNAL_STICKER_LINKS: `jom=${SIGNAL_URL}`,
  },
})
afterAll(server.stop)
const packs = await server.visitor.call(stickersApi.listStickerPacks, { query: {} })

async function downloadArchive(params) {
  const response = await server.visitor.sendRequest(stickersApi.downloadWhatsAppPack, { params })
  return unzipSync(new Uint8Array(await response.arrayBuffer()))
}

describe.each(packs)('pack $id', (pack) => {
  test('has 12 to 30 stickers', () => {
    expect(pack.stickers.length).toBeGreaterThanOrEqual(12)
    expect(pack.stickers.length).toBeLessThanOrEqual(30)
  })

  test("has stickers within WhatsApp's limits", async () => {
    const files = await downloadArchive(pack)
    for (const { fileName, emoji } of pack.stickers) {
      expect(await sharp(files[fileName]).metadata()).toMatchObject({
        format: 'webp',
        width: 512,
        height: 512,
        hasAlpha: true,
      })
      expect(files[fileName].length).toBeLessThanOrEqual(100_000)
      expect(emoji.length).toBeOneOf([1, 2, 3])
    }
  })

  test("has a tray icon within WhatsApp's limits", async () => {
    const trayIcon = (await downloadArchive(pack))['tray.png']
    expect(await sharp(trayIcon).metadata()).toMatchObject({ format: 'png', width: 96, height: 96 })
    expect(trayIcon.length).toBeLessThanOrEqual(50_000)
  })

  test('names its title and author in the archive', async () => {
    const files = await downloadArchive(pack)
    expect([strFromU8(files['title.txt']), strFromU8(files['author.txt'])]).toEqual([
      pack.title,
      'Pulang',
    ])
  })
})

test("each pack has only the operator's links for it", () => {
  expect(packs).toMatchObject([
    { id: 'adopt', telegramUrl: TELEGRAM_URL, signalUrl: null },
    { id: 'jom', telegramUrl: null, signalUrl: SIGNAL_URL },
  ])
})

test('an unknown pack is not found', async () => {
  const response = await server.visitor.sendRequest(stickersApi.downloadWhatsAppPack, {
    params: { id: '../guides' },
  })
  expect(response.status).toBe(404)
})

test.each([TELEGRAM_URL, 'adopt=https://other.example/pack'])(
  'the link setting %j is refused',
  (value) => {
    expect(() => readSettings({ TELEGRAM_STICKER_LINKS: value })).toThrow('TELEGRAM_STICKER_LINKS')
  },
)

test('a link for an unknown pack is refused', () => {
  const settings = { ...server.settings, TELEGRAM_STICKER_LINKS: { typo: TELEGRAM_URL } }
  expect(() => new StickerService({ ...server.core.context, settings })).toThrow('"typo"')
})
