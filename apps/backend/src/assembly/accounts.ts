import { defineJobHandler, defineScheduledJob } from '../jobs/job'
import { createSignInPage } from '../pages/sign-in-page'
import { createAccountRoutes } from '../routes/account-routes'
import { createNotificationRoutes } from '../routes/notification-routes'
import { DELIVER_PUSH_JOB, PushService } from '../services/push-service'
import type { Core, Feature } from './feature'

export function assembleAccounts(core: Core): Feature {
  const { context, accounts, sessions, signIn, notifications } = core
  const push = new PushService(context)
  return {
    routes: [
      ...createAccountRoutes(accounts, sessions),
      ...createNotificationRoutes(notifications, push),
    ],
    routers: [createSignInPage(context.settings, signIn)],
    jobs: [
      defineJobHandler(DELIVER_PUSH_JOB, (delivery) => push.deliverPush(delivery), 'push'),
      defineScheduledJob('purge_sign_in_codes', '10 * * * *', () => signIn.purgeExpiredCodes()),
      defineScheduledJob('purge_sessions', '20 19 * * *', () => sessions.purgeExpiredSessions()),
      defineScheduledJob('purge_notifications', '30 19 * * *', () =>
        notifications.purgeOldNotifications(),
      ),
    ],
  }
}
