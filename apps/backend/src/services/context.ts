import type { Logger } from 'pino'
import type { Settings } from '../config/settings'
import type { Database } from '../db/database'
import type { EventBus } from '../db/event-bus'
import type { Gateways } from '../gateways/gateways'
import type { MediaStore } from '../lib/photos/media-store'

export type { Actor } from '../db/sessions'

/** The only source of the current time. SQL receives it as a parameter instead of calling now(). */
export interface Clock {
  now(): Date
}

/** The infrastructure that every service receives. */
export interface Context {
  settings: Settings
  clock: Clock
  logger: Logger
  database: Database
  eventBus: EventBus
  mediaStore: MediaStore
  gateways: Gateways
}
