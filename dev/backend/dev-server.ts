import { buildWorkers } from '@pulang/backend/bundler'
import { startServer, type RunningServer } from '@pulang/backend/assemble'
import { readSettings } from '@pulang/backend/config/settings'
import { API_PORT, APP_PORT, environment } from './environment'
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './postgres'
import { SAMPLE_ACCOUNTS } from './samples/accounts'
import { loadSamples } from './samples/load-samples'
import { createStandIns } from './stand-ins/stand-ins'

const hasSampleData = environment.SAMPLE_DATA !== '0'

/** Starts the API with stand-ins and samples. `publicHost` is the address that phones use. */
export async function startDevServer(publicHost: string): Promise<RunningServer> {
  await createDatabaseIfMissing(DEV_DATABASE_URL)
  await buildWorkers()

  const appHosts = [...new Set(['localhost', '127.0.0.1', publicHost])]
  const settings = readSettings({
    PUBLIC_URL: `http://${publicHost}:${API_PORT}`,
    APP_ORIGINS: appHosts.map((host) => `http://${host}:${APP_PORT}`).join(),
    EXTRA_REDIRECT_URIS: `exp://${publicHost}:${APP_PORT}/--/browser-return`,
    LOG_LEVEL: 'warn',
    ...environment,
    DATABASE_URL: DEV_DATABASE_URL,
  })
  const { outbox, gateways, feature } = createStandIns(settings.PUBLIC_URL)
  const server = await startServer({ settings, gateways, extraFeatures: [feature] })
  if (hasSampleData) await loadSamples(`http://localhost:${API_PORT}`, server.core, outbox)

  outbox.on('entry', (entry) => {
    const text = entry.channel === 'push' ? `${entry.title}: ${entry.body}` : entry.text
    console.log(`[${entry.channel} to ${entry.to}] ${text}`)
  })
  return server
}

export function printServerSummary(): void {
  console.log(`API      http://localhost:${API_PORT}/api/v1`)
  console.log(`Outbox   http://localhost:${API_PORT}/dev/outbox`)
  console.log('\nSign in with any email or mobile number; each code is printed here.')
  if (!hasSampleData) return
  console.log('Sample accounts:')
  for (const { email, displayName } of Object.values(SAMPLE_ACCOUNTS)) {
    console.log(`  ${email.padEnd(28)}${displayName}`)
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error)
  process.exit(1)
}
