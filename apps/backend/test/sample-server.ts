import { SAMPLE_ACCOUNTS, type SampleAccountName } from '@pulang/dev-backend/samples/accounts'
import { loadSamples } from '@pulang/dev-backend/samples/load-samples'
import { startTestServer, type TestUser } from './test-server'

/** Starts a test server that holds the sample data, with each sample account signed in. */
export async function startSampleServer(environment: Record<string, string> = {}) {
  const server = await startTestServer({ environment: { RATE_LIMIT_SCALE: '100', ...environment } })
  await loadSamples(server.url, server.core, server.outbox)
  const users = {} as Record<SampleAccountName, TestUser>
  for (const [name, { email }] of Object.entries(SAMPLE_ACCOUNTS)) {
    users[name as SampleAccountName] = await server.createUser({ email })
  }
  return { ...server, users }
}
