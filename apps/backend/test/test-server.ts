import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { ApiClient } from '@pulang/dev-backend/api-client'
import { SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { createStandIns } from '@pulang/dev-backend/stand-ins/stand-ins'
import { accountApi, type AccountChanges } from '@pulang/shared/contracts/account'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import type { Role } from '@pulang/shared/rules/roles'
import { milliseconds } from 'date-fns/milliseconds'
import getPort from 'get-port'
import type { Logger } from 'pino'
import sql from 'sql-template-tag'
import { startServer } from '../src/assemble'
import { readSettings } from '../src/config/settings'
import type { Gateways } from '../src/gateways/gateways'
import { createTestDatabase } from './databases'

const JOB_TIMEOUT_MS = 30_000
const JOB_POLL_INTERVAL_MS = 20

export interface TestServerOptions {
  /** Setting DATABASE_URL starts a second server on another server's database. */
  environment?: Record<string, string>
  /** Replaces stand-ins; `undefined` removes one. */
  gateways?: Gateways
  logger?: Logger
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>

function createTestClock() {
  let offsetMs = 0
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: (duration: Parameters<typeof milliseconds>[0]) => {
      offsetMs += milliseconds(duration)
    },
  }
}

/** Starts the real server on loopback, with its own database and media directory. */
export async function startTestServer({ environment, gateways, logger }: TestServerOptions = {}) {
  const ownDatabase = environment?.DATABASE_URL
    ? undefined
    : await createTestDatabase(process.env.TEST_TEMPLATE_DATABASE)
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pulang-media-'))
  const port = await getPort({ host: '127.0.0.1' })
  const url = `http://127.0.0.1:${port}`
  const settings = readSettings({
    DATABASE_URL: ownDatabase?.url,
    DATABASE_POOL_SIZE: '4',
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    CONTACT_EMAIL: 'hello@pulang.example',
    MEDIA_DIR: mediaDirectory,
    LOG_LEVEL: 'error',
    ...environment,
  })
  const clock = createTestClock()
  const standIns = createStandIns(url)
  const { outbox, payment } = standIns
  const server = await startServer({
    settings,
    clock,
    logger,
    gateways: { ...standIns.gateways, ...gateways },
    extraFeatures: [standIns.feature],
  })
  const { core, features } = server
  const { database } = core.context

  /** Signs in through the real code flow, and registers a push token. */
  async function createUser(options: AccountChanges & { email?: string; role?: Role } = {}) {
    const { email = `${randomUUID()}@example.com`, role, ...changes } = options
    if (role) await core.accounts.grantRole({ channel: 'mail', address: email }, role)
    const flow = new SignInFlow(url, email)
    const { token } = await flow.completeSignIn(() => outbox.listMessages(email).at(-1)?.text)
    const client = new ApiClient(url, token)
    const account = await client.call(accountApi.updateAccount, { body: changes })
    const device = { token: randomUUID(), platform: 'android' } as const
    await client.call(notificationsApi.registerDevice, { body: device })
    const listPushes = () => outbox.listPushes(device.token)
    return Object.assign(client, { id: account.id, email, token, account, listPushes })
  }

  /** Resolves when no job is running or due. Jobs delayed into the future are ignored. */
  async function waitForJobs() {
    const deadline = Date.now() + JOB_TIMEOUT_MS
    const query = sql`
      SELECT FROM graphile_worker.jobs WHERE run_at <= now()
      UNION ALL SELECT FROM pending_pushes LIMIT 1`
    while (await database.queryOptional(query)) {
      if (Date.now() > deadline) throw new Error(`Jobs still pending after ${JOB_TIMEOUT_MS} ms`)
      await setTimeout(JOB_POLL_INTERVAL_MS)
    }
  }

  /** Runs a scheduled job at once, then waits for the jobs that it enqueued. */
  async function runScheduledJob(jobName: string) {
    const job = features.flatMap(({ jobs }) => jobs ?? []).find(({ name }) => name === jobName)
    if (!job?.schedule) throw new Error(`No scheduled job is named "${jobName}"`)
    await job.run(undefined)
    await waitForJobs()
  }

  async function stop() {
    await server.stop()
    await ownDatabase?.drop()
    await rm(mediaDirectory, { recursive: true, force: true })
  }

  return {
    url,
    settings,
    clock,
    outbox,
    payment,
    core,
    features,
    database,
    visitor: new ApiClient(url),
    createUser,
    waitForJobs,
    runScheduledJob,
    stop,
  }
}
