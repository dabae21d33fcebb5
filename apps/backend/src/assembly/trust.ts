import { defineScheduledJob } from '../jobs/job'
import { createDeletionPage } from '../pages/deletion-page'
import { createLegalPage } from '../pages/legal-page'
import { createModerationRoutes } from '../routes/moderation-routes'
import { createPhotoGrantRouter } from '../routes/photo-grant-router'
import { createPrivacyRoutes } from '../routes/privacy-routes'
import { AccountStandingService } from '../services/account-standing-service'
import { DataExportService } from '../services/data-export-service'
import { DecisionService } from '../services/decision-service'
import { DeletionService } from '../services/deletion-service'
import { FlagService } from '../services/flag-service'
import { HidingService } from '../services/hiding-service'
import { MediaSweepService } from '../services/media-sweep-service'
import { ModerationQueueService } from '../services/moderation-queue-service'
import { PhotoGrantService } from '../services/photo-grant-service'
import type { Core, Feature } from './feature'

export function assembleTrust({ context, sessions, signIn, notifications }: Core): Feature {
  const { settings } = context
  const hiding = new HidingService(context, notifications)
  const grants = new PhotoGrantService(context)
  const queue = new ModerationQueueService(context, grants)
  const deletions = new DeletionService(context, sessions)
  const sweep = new MediaSweepService(context)
  return {
    routes: [
      ...createModerationRoutes({
        flags: new FlagService(context, hiding, notifications),
        queue,
        decisions: new DecisionService(context, queue, hiding),
        standings: new AccountStandingService(context, sessions, notifications),
      }),
      ...createPrivacyRoutes(deletions, new DataExportService(context)),
    ],
    routers: [
      createPhotoGrantRouter(grants),
      createLegalPage(settings, 'privacy'),
      createLegalPage(settings, 'terms'),
      createDeletionPage(settings, signIn, deletions),
    ],
    jobs: [
      defineScheduledJob('erase_accounts', '25 * * * *', () => deletions.eraseDueAccounts()),
      defineScheduledJob('purge_photo_grants', '35 * * * *', () => grants.purgeExpiredGrants()),
      defineScheduledJob('sweep_photos', '40 19 * * *', () => sweep.sweepUnattachedPhotos()),
      defineScheduledJob('sweep_files', '50 19 * * *', () => sweep.sweepOrphanedFiles()),
    ],
  }
}
