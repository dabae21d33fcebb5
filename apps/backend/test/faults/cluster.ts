import { randomUUID } from 'node:crypto'
import { mkdir, mkdtemp, rename, rm, symlink, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { ApiClient } from '@pulang/dev-backend/api-client'
import { executeStatement, replaceDatabaseName } from '@pulang/dev-backend/postgres'
import { startBuiltServer } from '@pulang/dev-backend/server-process'
import { SignInFlow } from '@pulang/dev-backend/sign-in-flow'
import { startGatewayHost } from '@pulang/dev-backend/stand-ins/gateway-host'
import { notificationsApi } from '@pulang/shared/contracts/notifications'
import type { Role } from '@pulang/shared/rules/roles'
import sql from 'sql-template-tag'
import { Database } from '../../src/db/database'
import { createLogger } from '../../src/lib/logger'
import { createTestDatabase } from '../databases'

/** AI_BASE_URL points at the gateway host, which reads `/chat/completions` as this gateway. */
export const LANGUAGE_MODEL_GATEWAY = 'chat'

export type Storage = Awaited<ReturnType<typeof createStorage>>
export type Cluster = Awaited<ReturnType<typeof startCluster>>

/** Creates an empty database and media directory. Its faults affect nothing but those two. */
export async function createStorage() {
  const { name, url: databaseUrl, drop } = await createTestDatabase()
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres')
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'pulang-faults-'))
  const mediaDirectory = path.join(rootDirectory, 'media')
  const mediaLinkPath = path.join(rootDirectory, 'media-link')
  const regularFilePath = path.join(rootDirectory, 'regular-file')

  // Permissions do not restrict root, so MEDIA_DIR is a link that can point at a regular file.
  async function setMediaWritable(isWritable: boolean) {
    await symlink(isWritable ? mediaDirectory : regularFilePath, `${mediaLinkPath}.new`)
    await rename(`${mediaLinkPath}.new`, mediaLinkPath)
  }

  function dropConnections() {
    return executeStatement(
      maintenanceUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = '${name}' AND backend_type = 'client backend'`,
    )
  }

  async function setDatabaseReachable(isReachable: boolean) {
    await executeStatement(
      maintenanceUrl,
      `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isReachable}`,
    )
    if (!isReachable) await dropConnections()
  }

  async function remove() {
    await drop()
    await rm(rootDirectory, { recursive: true })
  }

  await mkdir(mediaDirectory)
  await writeFile(regularFilePath, '')
  await setMediaWritable(true)
  return {
    databaseUrl,
    rootDirectory,
    mediaDirectory,
    mediaLinkPath,
    setMediaWritable,
    dropConnections,
    setDatabaseReachable,
    remove,
  }
}

/** Starts two built servers on `storage` at the same moment. Stopping them removes `storage`. */
export async function startCluster(storage: Storage) {
  const gateways = await startGatewayHost()
  const environment = {
    DATABASE_URL: storage.databaseUrl,
    DATABASE_POOL_SIZE: '4',
    MEDIA_DIR: storage.mediaLinkPath,
    AI_BASE_URL: `${gateways.url}/gateways`,
    AI_TIMEOUT_SECONDS: '3',
    LOG_LEVEL: 'silent',
  }
  const servers = await Promise.all([
    startBuiltServer(gateways.url, environment),
    startBuiltServer(gateways.url, environment),
  ])
  const database = new Database(storage.databaseUrl, 2, createLogger('silent'))

  const stoppedIndexes = new Set<number>()

  function stopServer(serverIndex: number, signal: NodeJS.Signals) {
    stoppedIndexes.add(serverIndex)
    return servers[serverIndex].stop(signal)
  }

  /** Starts a stopped server again on its port. */
  async function restartServer(serverIndex: number) {
    const { port } = new URL(servers[serverIndex].url)
    servers[serverIndex] = await startBuiltServer(gateways.url, { ...environment, PORT: port })
    stoppedIndexes.delete(serverIndex)
  }

  /** Ends every fault that a test caused. A server that crashed by itself stays down. */
  async function clearFaults() {
    gateways.clearFaults()
    await Promise.all([storage.setMediaWritable(true), storage.setDatabaseReachable(true)])
    await Promise.all([...stoppedIndexes].map(restartServer))
  }

  /** Returns a signed-in client of the first server, with a registered push token. */
  async function createUser(role: Role = 'member') {
    const email = `${randomUUID()}@example.com`
    const listMail = () => gateways.outbox.listMessages(email)
    const flow = new SignInFlow(servers[0].url, email)
    const { token, user } = await flow.completeSignIn(() => listMail().at(-1)?.text)
    await database.execute(sql`UPDATE users SET role = ${role} WHERE id = ${user.id}`)
    const client = new ApiClient(servers[0].url, token)
    const device = { token: randomUUID(), platform: 'android' } as const
    await client.call(notificationsApi.registerDevice, { body: device })
    const listPushes = () => gateways.outbox.listPushes(device.token)
    return Object.assign(client, { id: user.id, listMail, listPushes })
  }

  function listJobs(jobName: string) {
    return database.queryRows<{ lockedBy: string | null; lastError: string | null }>(
      sql`SELECT locked_by, last_error FROM graphile_worker.jobs WHERE task_identifier = ${jobName}`,
    )
  }

  /** Returns the HTTP status and the checks of each server's /readyz. */
  function getReadiness() {
    return Promise.all(
      servers.map(async ({ url }) => {
        const response = await fetch(`${url}/readyz`)
        return { status: response.status, ...(await response.json()).data }
      }),
    )
  }

  async function stop() {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')))
    gateways.stop()
    await database.close()
    await storage.remove()
  }

  return {
    servers,
    storage,
    gateways,
    database,
    stopServer,
    restartServer,
    clearFaults,
    createUser,
    listJobs,
    getReadiness,
    stop,
  }
}
