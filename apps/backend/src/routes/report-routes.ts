import { reportsApi } from '@pulang/shared/contracts/reports'
import type { MatchService } from '../services/match-service'
import type { PosterService } from '../services/poster-service'
import type { ReportSearchService } from '../services/report-search-service'
import type { ReportService } from '../services/report-service'
import { defineRoute, type Route } from './route'

interface ReportServices {
  search: ReportSearchService
  reports: ReportService
  matches: MatchService
  posters: PosterService
}

export function createReportRoutes({ search, reports, matches, posters }: ReportServices): Route[] {
  return [
    defineRoute(reportsApi.listReports, ({ query }) => search.listReports(query)),
    defineRoute(reportsApi.getReport, ({ actor, params }) => search.getReport(actor, params.id)),
    defineRoute(reportsApi.listOwnReports, ({ actor, query }) =>
      search.listOwnReports(actor, query),
    ),
    defineRoute(reportsApi.createReport, ({ actor, body }) => reports.createReport(actor, body)),
    defineRoute(reportsApi.updateReport, ({ actor, params, body }) =>
      reports.updateReport(actor, params.id, body),
    ),
    defineRoute(reportsApi.changeReportStatus, ({ actor, params, body }) =>
      reports.changeStatus(actor, params.id, body.status),
    ),
    defineRoute(reportsApi.extendReport, ({ actor, params }) =>
      reports.extendReport(actor, params.id),
    ),
    defineRoute(reportsApi.listMatches, ({ actor, params, query }) =>
      matches.listMatches(actor, params.id, query.locale),
    ),
    defineRoute(reportsApi.downloadPoster, ({ params, query }) =>
      posters.renderPoster(params.id, 'pdf', query.locale),
    ),
    defineRoute(reportsApi.downloadCard, ({ params, query }) =>
      posters.renderPoster(params.id, 'jpg', query.locale),
    ),
  ]
}
