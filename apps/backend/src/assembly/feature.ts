import type { Router } from 'express'
import type { JobHandler } from '../jobs/job'
import type { SocketRoute } from '../realtime/socket-route'
import type { Route } from '../routes/route'
import type { AccountService } from '../services/account-service'
import type { Context } from '../services/context'
import type { NotificationService } from '../services/notification-service'
import type { PhotoService } from '../services/photo-service'
import type { SessionService } from '../services/session-service'
import type { SignInService } from '../services/sign-in-service'

/** The infrastructure, and the services that more than one feature uses. */
export interface Core {
  context: Context
  accounts: AccountService
  sessions: SessionService
  signIn: SignInService
  photos: PhotoService
  notifications: NotificationService
  close: () => Promise<void>
}

/** The entry points that one feature adds to the server. */
export interface Feature {
  routes?: Route[]
  /** Routers mounted at the root: pages, files and callbacks. */
  routers?: Router[]
  socketRoutes?: SocketRoute[]
  jobs?: JobHandler[]
  /** Runs before the server listens. */
  start?: () => Promise<void>
  /** Runs after requests and jobs have drained. */
  stop?: () => Promise<void>
}
