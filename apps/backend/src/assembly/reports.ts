import { defineJobHandler, defineScheduledJob } from '../jobs/job'
import { createReportPage } from '../pages/report-page'
import { createAlertRoutes } from '../routes/alert-routes'
import { createReportRoutes } from '../routes/report-routes'
import { createSightingRoutes } from '../routes/sighting-routes'
import { AlertService, SEND_ALERTS_JOB } from '../services/alert-service'
import { ANNOUNCE_MATCHES_JOB, MatchService } from '../services/match-service'
import { PosterService } from '../services/poster-service'
import { ReportExpiryService } from '../services/report-expiry-service'
import { ReportSearchService } from '../services/report-search-service'
import { ReportService } from '../services/report-service'
import { SightingService } from '../services/sighting-service'
import type { Core, Feature } from './feature'

export function assembleReports({ context, photos, notifications }: Core): Feature {
  const search = new ReportSearchService(context)
  const reports = new ReportService(context, photos)
  const matches = new MatchService(context, notifications)
  const posters = new PosterService(context, search)
  const sightings = new SightingService(context, photos, notifications)
  const alerts = new AlertService(context, notifications)
  const expiry = new ReportExpiryService(context, notifications)
  return {
    routes: [
      ...createReportRoutes({ search, reports, matches, posters }),
      ...createSightingRoutes(sightings),
      ...createAlertRoutes(alerts),
    ],
    routers: [createReportPage(context, search, sightings)],
    jobs: [
      defineJobHandler(SEND_ALERTS_JOB, ({ reportId }) => alerts.sendAlerts(reportId)),
      defineJobHandler(ANNOUNCE_MATCHES_JOB, async ({ subjectIds }) => {
        for (const subjectId of subjectIds) await matches.announceMatches(subjectId)
      }),
      defineScheduledJob('expire_reports', '*/15 * * * *', () => expiry.expireReports()),
    ],
    stop: () => posters.stop(),
  }
}
