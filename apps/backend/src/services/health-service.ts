import type { Context } from './context'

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
      database.assertReachable(),
      mediaStore.assertWritable(),
    ])
    return {
      accepting: !this.isDraining,
      database: databaseProbe.status === 'fulfilled',
      eventBus: eventBus.isConnected,
      media: mediaProbe.status === 'fulfilled',
    }
  }
}
