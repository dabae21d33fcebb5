import type { Logger } from 'pino'
import type { Settings } from '../config/settings'
import { Database } from '../db/database'
import { EventBus } from '../db/event-bus'
import { migrateDatabase } from '../db/migrate'
import type { Gateways } from '../gateways/gateways'
import { createLogger } from '../lib/logger'
import { MediaStore } from '../lib/photos/media-store'
import { AccountService } from '../services/account-service'
import type { Clock, Context } from '../services/context'
import { NotificationService } from '../services/notification-service'
import { PhotoService } from '../services/photo-service'
import { SessionService } from '../services/session-service'
import { SignInService } from '../services/sign-in-service'
import type { Core } from './feature'

export interface CoreOptions {
  settings: Settings
  gateways: Gateways
  clock?: Clock
  logger?: Logger
}

/** Migrates and connects to the database, and builds the shared services. */
export async function assembleCore({
  settings,
  gateways,
  clock = { now: () => new Date() },
  logger = createLogger(settings.LOG_LEVEL),
}: CoreOptions): Promise<Core> {
  await migrateDatabase(settings.DATABASE_URL, logger)
  const database = new Database(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger)
  const eventBus = new EventBus(settings.DATABASE_URL, logger)
  await eventBus.connect()
  const mediaStore = new MediaStore(settings.MEDIA_DIR)
  const context: Context = { settings, clock, logger, database, eventBus, mediaStore, gateways }

  return {
    context,
    accounts: new AccountService(context),
    sessions: new SessionService(context),
    signIn: new SignInService(context),
    photos: new PhotoService(context),
    notifications: new NotificationService(context),
    close: async () => {
      await eventBus.close()
      await database.close()
    },
  }
}
