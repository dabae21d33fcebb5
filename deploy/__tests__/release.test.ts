import { execFile, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { text as readText } from 'node:stream/consumers'
import { parseEnv, promisify } from 'node:util'
import { chromium } from '@playwright/test'
import { publishListing } from '@pulang/backend/test/builders/listings'
import { readFixture, uploadPhoto } from '@pulang/backend/test/builders/photos'
import { createReport } from '@pulang/backend/test/builders/reports'
import { createTestDatabase } from '@pulang/backend/test/databases'
import { ApiClient } from '@pulang/dev-backend/api-client'
import { SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { accountApi } from '@pulang/shared/contracts/account'
import { assistantApi } from '@pulang/shared/contracts/assistant'
import { capabilitiesApi } from '@pulang/shared/contracts/capabilities'
import { importsApi } from '@pulang/shared/contracts/imports'
import getPort from 'get-port'
import { SMTPServer } from 'smtp-server'
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest'
import { findChromium } from '../../scripts/chromium'
import { buildRelease } from './build-release'

const START_TIMEOUT_MS = 120_000

const serverPort = await getPort({ host: '127.0.0.1' })
const serverUrl = `http://127.0.0.1:${serverPort}`
// Only the PG* variables are inherited, so every setting has to come from the .env file.
const environment = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PATH$|HOME$|PG)/.test(name)),
)
const mailBodiesByRecipient = new Map<string, string>()
let releaseDirectory: string
let smtpUrl: string
let databaseUrl: string

async function signIn(email = `${randomUUID()}@example.com`) {
  const flow = new SignInFlow(serverUrl, email)
  const { token } = await flow.completeSignIn(() => mailBodiesByRecipient.get(email))
  return new ApiClient(serverUrl, token)
}

async function writeSettingsFile() {
  const settings = {
    ...parseEnv(await readFile('deploy/.env.example', 'utf8')),
    DATABASE_URL: databaseUrl,
    PORT: serverPort,
    PUBLIC_URL: serverUrl,
    SMTP_URL: smtpUrl,
  }
  const lines = Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`)
  await writeFile(path.join(releaseDirectory, '.env'), lines)
}

beforeAll(async () => {
  const parentDirectory = await mkdtemp(path.join(tmpdir(), 'pulang-release-'))
  releaseDirectory = await buildRelease(parentDirectory)
  return () => rm(parentDirectory, { recursive: true })
})

beforeAll(async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acceptMessage) {
      const message = await readText(stream)
      mailBodiesByRecipient.set(
        envelope.rcptTo[0].address,
        message.slice(message.indexOf('\r\n\r\n')),
      )
      acceptMessage()
    },
  })
  const listener = smtpServer.listen(0, '127.0.0.1')
  await once(listener, 'listening')
  smtpUrl = `smtp://127.0.0.1:${listener.address().port}`
  return () => new Promise((resolve) => smtpServer.close(resolve))
})

beforeAll(async () => {
  const database = await createTestDatabase()
  databaseUrl = database.url
  return database.drop
})

beforeAll(async () => {
  await writeSettingsFile()
  // A process group of its own lets one signal reach npm, its shell and the server.
  const child = spawn('npm', ['start'], {
    cwd: releaseDirectory,
    env: environment,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  child.stdout.resume()
  const closing = once(child, 'close')
  return async () => {
    if (child.exitCode === null) process.kill(-child.pid)
    await closing
  }
})

beforeAll(async () => {
  await vi.waitFor(() => fetch(`${serverUrl}/healthz`), {
    timeout: START_TIMEOUT_MS,
    interval: 200,
  })
})

test('the release holds no sources, dev/ or development dependencies', () => {
  const excludedPaths = ['dev', 'apps/backend/src', 'node_modules/tsx', 'node_modules/expo']
  expect(excludedPaths.filter((name) => existsSync(path.join(releaseDirectory, name)))).toEqual([])
})

test('the server is ready', async () => {
  expect((await fetch(`${serverUrl}/readyz`)).status).toBe(200)
})

test('features without a gateway are off', async () => {
  const capabilities = await new ApiClient(serverUrl).call(capabilitiesApi.getCapabilities)
  expect(capabilities).toMatchObject({ mail: true, sms: false, push: false, payment: false })
})

test('a code sent over SMTP signs in', async () => {
  const user = await signIn()
  expect(await user.call(accountApi.getAccount)).toMatchObject({ role: 'member' })
})

test("the operator's CLI grants a role", async () => {
  const commandArguments = ['run', 'admin:production', '--', 'grant', 'ops@example.com', 'admin']
  await promisify(execFile)('npm', commandArguments, { cwd: releaseDirectory, env: environment })
  const user = await signIn('ops@example.com')
  expect(await user.call(accountApi.getAccount)).toMatchObject({ role: 'admin' })
})

test('a published pet has a public page', async () => {
  const { shareUrl } = await publishListing(await signIn(), { name: 'Milo' })
  expect(await (await fetch(shareUrl)).text()).toMatch(/property="og:title" content="[^"]*Milo/)
})

test('a deep link serves the web app and its scripts', async () => {
  const page = await (await fetch(`${serverUrl}/my-pets`)).text()
  const scriptPaths = [...page.matchAll(/<script src="([^"]+)"/g)].map((match) => match[1])
  expect(scriptPaths).not.toEqual([])
  for (const scriptPath of scriptPaths) {
    const { headers } = await fetch(`${serverUrl}${scriptPath}`, { method: 'HEAD' })
    expect(headers.get('Content-Type')).toContain('javascript')
  }
})

test('the web app starts in Chromium', async () => {
  const browser = await chromium.launch({ executablePath: findChromium() })
  onTestFinished(() => browser.close())
  const page = await browser.newPage({ locale: 'en' })

  await page.goto(serverUrl)
  await page.getByRole('heading', { name: 'Help them come home' }).waitFor()

  expect(await page.pageErrors()).toEqual([])
})

test('the development outbox is not served', async () => {
  const { headers } = await fetch(`${serverUrl}/dev/outbox.json`)
  expect(headers.get('Content-Type')).not.toContain('json')
})

test('a cat photo receives a Cuteness score', async () => {
  const user = await signIn()
  const photo = await uploadPhoto(user, await readFixture('cat.jpg'))
  const { score } = await user.call(assistantApi.scoreCuteness, { body: { photoId: photo.id } })
  expect(score).toBeGreaterThan(0)
})

test('the HEIC worker decodes a photo', async () => {
  const photo = await uploadPhoto(await signIn(), await readFixture('solid.heic'))
  expect(photo).toMatchObject({ width: 64, height: 48 })
})

test('the poster worker draws a PDF', async () => {
  const report = await createReport(await signIn())
  const response = await fetch(`${serverUrl}/api/v1/reports/${report.id}/poster`)
  expect(await response.text()).toMatch(/^%PDF/)
})

test('the spreadsheet worker reads a file', async () => {
  const user = await signIn()
  const file = new File(['name,species\nMilo,cat\n'], 'pets.csv')
  const { rows } = await user.call(importsApi.importListings, { file })
  expect(rows).toHaveLength(1)
})
