import { assembleCore } from '../assembly/core'
import type { Core } from '../assembly/feature'
import { readSettings } from '../config/settings'

/** Connects to the database only once a command runs, so `--help` needs no settings. */
export async function runWithCore(action: (core: Core) => Promise<void>): Promise<void> {
  const settings = { ...readSettings(), LOG_LEVEL: 'warn' } as const
  const core = await assembleCore({ settings, gateways: {} })
  try {
    await action(core)
  } finally {
    await core.close()
  }
}
