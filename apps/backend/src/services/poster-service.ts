import type { DownloadedFile } from '@pulang/shared/contracts/endpoint'
import type { Locale } from '@pulang/shared/rules/locale'
import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import { translateReport } from '../i18n/reports'
import { ApiError } from '../lib/api-error'
import type { PosterContent, PosterFormat } from '../lib/posters/poster-content'
import {
  formatReportHeadline,
  formatReportPlace,
  formatReportTime,
  listReportFacts,
} from '../lib/reports/report-text'
import { createWorkerPool } from '../lib/worker-pool'
import type { Context } from './context'
import { assertReportOpen } from './report-access'
import type { ReportSearchService } from './report-search-service'

const MAX_QUEUED_POSTERS = 16
const WORKER_IDLE_TIMEOUT_MS = 60_000

export class PosterService {
  // Parsing the Chinese fonts would stall other requests, and holds memory until the thread ends.
  private readonly workerPool = createWorkerPool<PosterContent, Uint8Array>('poster', {
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  })

  constructor(
    private readonly context: Context,
    private readonly search: ReportSearchService,
  ) {}

  async renderPoster(
    reportId: string,
    format: PosterFormat,
    locale: Locale,
  ): Promise<DownloadedFile> {
    const report = await this.search.getReport(undefined, reportId)
    assertReportOpen(report.status)
    const photo = await this.context.mediaStore.readFile(report.cover.key, PHOTO_FILE_NAMES.full)

    if (this.workerPool.queueSize >= MAX_QUEUED_POSTERS) throw new ApiError('SERVER_BUSY')
    const content = await this.workerPool.run({
      format,
      photo,
      kind: report.kind,
      headline: formatReportHeadline(locale, report),
      name: report.petName ?? '',
      facts: listReportFacts(locale, report).join(' · '),
      place: formatReportPlace(report),
      time: formatReportTime(locale, report),
      description: report.description,
      callToAction: translateReport(locale, `poster.${report.kind}`),
      url: report.shareUrl,
    })
    return { fileName: `pulang-${report.kind}-${report.species}-${locale}.${format}`, content }
  }

  stop(): Promise<void> {
    return this.workerPool.destroy()
  }
}
