import type { Core } from '@pulang/backend/assembly/feature'
import { accountApi } from '@pulang/shared/contracts/account'
import sql from 'sql-template-tag'
import { ApiClient } from '../api-client'
import { SignInFlow } from '../sign-in-flow'
import type { Outbox } from '../stand-ins/outbox'
import { SAMPLE_ACCOUNTS } from './accounts'
import { loadSampleConversations } from './conversations'
import { loadSampleFlags } from './flags'
import { loadSampleListings } from './listings'
import { loadSampleNews } from './news'
import { loadSamplePlaces } from './places'
import { loadSampleProducts } from './products'
import { loadSampleReports } from './reports'
import type { SampleContext } from './sample-context'
import { loadSampleShowcases } from './showcases'

const SAMPLE_LOADERS = {
  listings: loadSampleListings,
  conversations: loadSampleConversations,
  reports: loadSampleReports,
  showcases: loadSampleShowcases,
  places: loadSamplePlaces,
  news: loadSampleNews,
  products: loadSampleProducts,
  flags: loadSampleFlags,
}

async function signInSampleAccounts(
  serverUrl: string,
  core: Core,
  outbox: Outbox,
): Promise<SampleContext['clients']> {
  const clients: Record<string, ApiClient> = {}
  for (const [name, { email, role, ...profile }] of Object.entries(SAMPLE_ACCOUNTS)) {
    await core.accounts.grantRole({ channel: 'mail', address: email }, role)
    const flow = new SignInFlow(serverUrl, email)
    const { token } = await flow.completeSignIn(() => outbox.listMessages(email).at(-1)?.text)
    clients[name] = new ApiClient(serverUrl, token)
    await clients[name].call(accountApi.updateAccount, { body: profile })
  }
  return clients as SampleContext['clients']
}

/** Loads each set of samples once per database. */
export async function loadSamples(serverUrl: string, core: Core, outbox: Outbox): Promise<void> {
  const { database } = core.context
  await database.execute(sql`CREATE TABLE IF NOT EXISTS loaded_samples (name text PRIMARY KEY)`)
  const loaded = await database.queryRows<{ name: string }>(sql`SELECT name FROM loaded_samples`)
  const pendingLoaders = Object.entries(SAMPLE_LOADERS).filter(
    ([name]) => !loaded.some((row) => row.name === name),
  )
  if (pendingLoaders.length === 0) return

  console.log('Adding sample data…')
  const clients = await signInSampleAccounts(serverUrl, core, outbox)
  for (const [name, loadSampleSet] of pendingLoaders) {
    await loadSampleSet({ clients, core })
    await database.execute(sql`INSERT INTO loaded_samples VALUES (${name})`)
  }
}
