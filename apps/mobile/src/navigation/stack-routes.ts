import type { ScreenName } from '@/lib/navigation'
import { NotFoundScreen } from '@/screens/home/NotFoundScreen'
import type { RouteDefinition, RouteDefinitions } from './route-definition'
import { accountRoutes } from './routes/account'
import { assistantRoutes } from './routes/assistant'
import { chatRoutes } from './routes/chat'
import { directoryRoutes } from './routes/directory'
import { editorRoutes } from './routes/editor'
import { learnRoutes } from './routes/learn'
import { listingRoutes } from './routes/listings'
import { myPetRoutes } from './routes/my-pets'
import { reportRoutes } from './routes/reports'
import { shopRoutes } from './routes/shop'
import { trustRoutes } from './routes/trust'

const routes: RouteDefinitions = {
  ...accountRoutes,
  ...listingRoutes,
  ...myPetRoutes,
  ...editorRoutes,
  ...chatRoutes,
  ...reportRoutes,
  ...assistantRoutes,
  ...directoryRoutes,
  ...learnRoutes,
  ...shopRoutes,
  ...trustRoutes,
  NotFound: { component: NotFoundScreen, path: '*' },
}

/** The screens that open above the tabs. */
export const STACK_ROUTES = Object.entries(routes) as [ScreenName, RouteDefinition<ScreenName>][]
