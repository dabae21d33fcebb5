import pTimeout from 'p-timeout'
import type { Context } from './context'

// A probe that hangs, as on a stalled network volume, counts as failed.
const PROBE_TIMEOUT = { milliseconds: 5000 }

interface Readiness {
  accepting: boolean
  database: boolean
  eventBus: boolean
  media: boolean
}

export class HealthService {
  private isDraining = false

  constructor(private readonly context: Context) {}

  markDraining(): void {
    this.isDraining = true
  }

  async checkReadiness(): Promise<Readiness> {
    const { database, mediaStore, eventBus } = this.context
    const [databaseProbe, mediaProbe] = await Promise.allSettled([
      pTimeout(database.assertReachable(), PROBE_TIMEOUT),
      pTimeout(mediaStore.assertWritable(), PROBE_TIMEOUT),
    ])
    return {
      accepting: !this.isDraining,
      database: databaseProbe.status === 'fulfilled',
      eventBus: eventBus.isConnected,
      media: mediaProbe.status === 'fulfilled',
    }
  }
}
