import { mkdir } from 'node:fs/promises'
import { chromium, type Browser } from '@playwright/test'
import setUpTestRun from '@pulang/backend/test/global-setup'
import { startSampleServer } from '@pulang/backend/test/sample-server'
import type { SampleAccountName } from '@pulang/dev-backend/samples/accounts'
import { STATE_CAPITALS } from '@pulang/shared/geo/states'
import sharp from 'sharp'
import { loadApp, waitForContent, WEB_DIR } from '../e2e/support/app'
import { resolveSamplePath } from '../e2e/support/sample-screens'
import { findChromium } from './chromium'

const OUTPUT_DIRECTORY = 'docs/screenshots'
const VIEWPORT = { width: 390, height: 820 }
const SCALE = 1.5
const CORNER_RADIUS = 36

// Evaluated in the page. Images are lazy, so one that is not on screen may never load.
const DECODE_VISIBLE_IMAGES = `Promise.all([...document.images]
  .filter((image) => image.checkVisibility() && image.x < innerWidth && image.y < innerHeight)
  .map((image) => image.decode()))`

const LOCATION = {
  ...STATE_CAPITALS['Kuala Lumpur'],
  state: 'Kuala Lumpur',
  city: 'Kuala Lumpur',
  source: 'town',
}

interface Screenshot {
  name: string
  path: string
  accountName: SampleAccountName
  colorScheme?: 'dark'
}

const SCREENSHOTS: Screenshot[] = [
  { name: 'home', path: '/', accountName: 'adopter' },
  { name: 'browse', path: '/pets', accountName: 'adopter' },
  { name: 'pet', path: '/pets/:listing', accountName: 'owner' },
  { name: 'lost-found', path: '/lost-found', accountName: 'adopter' },
  { name: 'chat', path: '/chats/:conversation', accountName: 'rescuer', colorScheme: 'dark' },
]

type SampleServer = Awaited<ReturnType<typeof startSampleServer>>

async function captureScreen(
  browser: Browser,
  server: SampleServer,
  { path, accountName, colorScheme }: Screenshot,
): Promise<Buffer> {
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: SCALE,
    colorScheme,
    reducedMotion: 'reduce',
    timezoneId: 'Asia/Kuala_Lumpur',
  })
  await loadApp(page, server.url, await resolveSamplePath(server.database, path), {
    user: server.users[accountName],
    preferences: { location: LOCATION },
  })
  await waitForContent(page)
  await page.waitForLoadState('networkidle')
  await page.evaluate(DECODE_VISIBLE_IMAGES)
  const image = await page.screenshot({ animations: 'disabled' })
  await page.close()
  return image
}

function drawRoundedRectangle(attributes: string): Buffer {
  const size = `width="${VIEWPORT.width * SCALE}" height="${VIEWPORT.height * SCALE}"`
  return Buffer.from(`<svg ${size}><rect ${size} rx="${CORNER_RADIUS}" ${attributes}/></svg>`)
}

async function saveFramedImage(image: Buffer, outputPath: string): Promise<void> {
  await sharp(image)
    .composite([
      { input: drawRoundedRectangle('fill="none" stroke="#9D8F80" stroke-width="4"') },
      { input: drawRoundedRectangle('fill="black"'), blend: 'dest-in' },
    ])
    .webp({ quality: 85 })
    .toFile(outputPath)
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true })
const browser = await chromium.launch({ executablePath: findChromium() })
const dropTemplateDatabase = await setUpTestRun()
const server = await startSampleServer({ WEB_DIR })
try {
  for (const screenshot of SCREENSHOTS) {
    const outputPath = `${OUTPUT_DIRECTORY}/${screenshot.name}.webp`
    await saveFramedImage(await captureScreen(browser, server, screenshot), outputPath)
    console.log(`Wrote ${outputPath}`)
  }
} finally {
  await browser.close()
  await server.stop()
  await dropTemplateDatabase()
}
