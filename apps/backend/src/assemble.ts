import { once } from 'node:events'
import { assembleAccounts } from './assembly/accounts'
import { assembleAssistant } from './assembly/assistant'
import { assembleChat } from './assembly/chat'
import { assembleCore, type CoreOptions } from './assembly/core'
import { assembleDirectory } from './assembly/directory'
import { createExpressApp } from './assembly/express-app'
import type { Core, Feature } from './assembly/feature'
import { createHttpServer, drainConnections } from './assembly/http-server'
import { assembleImports } from './assembly/imports'
import { assembleLearn } from './assembly/learn'
import { assembleListings } from './assembly/listings'
import { assemblePlatform } from './assembly/platform'
import { assembleReports } from './assembly/reports'
import { assembleShop } from './assembly/shop'
import { assembleTrust } from './assembly/trust'
import { startJobRunner } from './jobs/job-runner'
import { attachSocketServer } from './realtime/socket-server'
import { createHealthRouter } from './routes/health-router'
import { HealthService } from './services/health-service'

const FEATURE_ASSEMBLERS = [
  assembleListings,
  assemblePlatform,
  assembleAccounts,
  assembleChat,
  assembleReports,
  assembleDirectory,
  assembleLearn,
  assembleAssistant,
  assembleShop,
  assembleTrust,
  assembleImports,
]

interface ServerOptions extends CoreOptions {
  /** Entry points that the caller adds beside the product's own. */
  extraFeatures?: Feature[]
}

export interface RunningServer {
  core: Core
  features: Feature[]
  /** Finishes the requests and jobs in progress, then releases every resource. */
  stop: () => Promise<void>
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, gateways, extraFeatures = [] } = options
  if (!gateways.mail && !gateways.sms) {
    throw new Error('GATEWAYS_MODULE must supply a mail or sms gateway to deliver sign-in codes')
  }

  const core = await assembleCore(options)
  const health = new HealthService(core.context)
  const features: Feature[] = [
    { routers: [createHealthRouter(health)] },
    ...FEATURE_ASSEMBLERS.map((assembleFeature) => assembleFeature(core)),
    ...extraFeatures,
  ]
  for (const feature of features) await feature.start?.()

  const httpServer = createHttpServer(createExpressApp(core, features))
  const socketRoutes = features.flatMap((feature) => feature.socketRoutes ?? [])
  const closeSockets = attachSocketServer(httpServer, core.context, core.sessions, socketRoutes)
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening')
  const jobs = features.flatMap((feature) => feature.jobs ?? [])
  const stopJobs = startJobRunner(core.context, jobs)

  async function stop(): Promise<void> {
    health.markDraining()
    await Promise.all([drainConnections(httpServer), closeSockets(), stopJobs()])
    for (const feature of features) await feature.stop?.()
    await core.close()
  }
  return { core, features, stop }
}
