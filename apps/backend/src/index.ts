import { pathToFileURL } from 'node:url'
import { startServer } from './assemble'
import { readSettings } from './config/settings'
import type { Gateways } from './gateways/gateways'
import { stopOnSignal } from './lib/shutdown'

/** The module's named exports (`mail`, `sms`, `push`, `payment`) are the gateways. */
async function loadGateways(modulePath: string | undefined): Promise<Gateways> {
  return modulePath ? ((await import(pathToFileURL(modulePath).href)) as Gateways) : {}
}

try {
  const settings = readSettings()
  const gateways = await loadGateways(settings.GATEWAYS_MODULE)
  const server = await startServer({ settings, gateways })
  stopOnSignal(server.stop)
  server.core.context.logger.info({ port: settings.PORT }, 'listening')
} catch (error) {
  console.error('Pulang could not start:', error instanceof Error ? error.message || error : error)
  process.exit(1)
}
