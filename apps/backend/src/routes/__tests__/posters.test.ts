import type { ApiClient } from '@pulang/dev-backend/api-client'
import type { Endpoint } from '@pulang/shared/contracts/endpoint'
import { reportsApi } from '@pulang/shared/contracts/reports'
import { LOCALES, type Locale } from '@pulang/shared/rules/locale'
import jsQR from 'jsqr'
import sharp, { type Sharp } from 'sharp'
import { expect } from 'vitest'
import { test } from '../../../test/api-test'
import { changeReportStatus, createReport } from '../../../test/builders/reports'
import { extractPdfText } from '../../../test/pdf-text'

const LONGEST_TEXTS = {
  petName: '橘'.repeat(30),
  placeLabel: 'W'.repeat(80),
  description: 'Tolong 🙏 走失了。'.repeat(100),
}

async function downloadFile(client: ApiClient, endpoint: Endpoint, id: string, locale?: Locale) {
  const response = await client.sendRequest(endpoint, { params: { id }, query: { locale } })
  return Buffer.from(await response.arrayBuffer())
}

async function decodeQrCode(image: Sharp) {
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data
}

/** A PDF holds a JPEG image as the bytes of its file. */
function extractJpegImages(pdf: Buffer) {
  const streams = pdf.toString('latin1').matchAll(/stream\n(\xff\xd8.*?)\nendstream/gs)
  return [...streams].map(([, content]) => sharp(Buffer.from(content, 'latin1')))
}

test("the poster's QR code holds the address of the public page", async ({ user }) => {
  const { id, shareUrl } = await createReport(user)
  const [, qrImage] = extractJpegImages(await downloadFile(user, reportsApi.downloadPoster, id))
  expect(await decodeQrCode(qrImage)).toBe(shareUrl)
})

test.for(LOCALES)(
  "the %s card's QR code survives a chat app's compression",
  async (locale, { user }) => {
    const { id, shareUrl } = await createReport(user, LONGEST_TEXTS)
    const card = await downloadFile(user, reportsApi.downloadCard, id, locale)
    const compressedCard = await sharp(card).resize(810).jpeg({ quality: 60 }).toBuffer()
    expect(await decodeQrCode(sharp(compressedCard))).toBe(shareUrl)
  },
)

test('the longest texts fit one A4 page', async ({ user }) => {
  const { id } = await createReport(user, LONGEST_TEXTS)
  const pdf = await downloadFile(user, reportsApi.downloadPoster, id, 'ms')
  expect(pdf.toString('latin1').match(/\/MediaBox \[.*\]/g)).toEqual(['/MediaBox [0 0 595 842]'])
})

test('the poster uses only embedded fonts', async ({ user }) => {
  const pdf = await downloadFile(
    user,
    reportsApi.downloadPoster,
    (await createReport(user)).id,
    'zh',
  )
  const fontNames = pdf.toString('latin1').match(/(?<=\/BaseFont \/)\S+/g)
  expect(fontNames.filter((name) => !/^[A-Z]{6}\+Noto/.test(name))).toEqual([])
})

test.for([
  { name: 'an emoji', description: 'Tolong 🙏', expectedText: '🙏' },
  { name: 'Tamil', description: 'படம', expectedText: 'படம' },
  { name: 'Jawi from right to left', description: 'دوا', expectedText: 'اود' },
  {
    name: 'a phone number within Jawi',
    description: 'دوا 012-345 6789',
    expectedText: '012-345 6789',
  },
])('the poster prints $name', async ({ description, expectedText }, { user }) => {
  const { id } = await createReport(user, { description })
  const pdf = await downloadFile(user, reportsApi.downloadPoster, id)
  expect(extractPdfText(pdf).normalize('NFKC')).toContain(expectedText)
})

test('a reunited report has no poster', async ({ user }) => {
  const { id } = await changeReportStatus(user, (await createReport(user)).id, 'reunited')
  expect((await user.sendRequest(reportsApi.downloadPoster, { params: { id } })).status).toBe(409)
})
