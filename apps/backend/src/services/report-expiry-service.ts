import { REPORT_LIMITS } from '@pulang/shared/rules/reports'
import { addDays } from 'date-fns/addDays'
import { subHours } from 'date-fns/subHours'
import type { Transaction } from '../db/database'
import { updatePhotoVisibility } from '../db/photos'
import { closeExpiredReports, markClosingAnnounced, type DueReportRow } from '../db/reports'
import { translateReport } from '../i18n/reports'
import { buildReportPath } from '../lib/app-paths'
import { formatReportTitle } from '../lib/reports/report-text'
import type { Context } from './context'
import type { NotificationService } from './notification-service'

const BATCH_SIZE = 100
// A notice that is later than this, as after downtime, postpones the closing.
const MAX_NOTICE_DELAY_HOURS = 1

export class ReportExpiryService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationService,
  ) {}

  /** Warns of the reports that are about to close, and closes those whose notice has expired. */
  async expireReports(): Promise<void> {
    const now = this.context.clock.now()
    const dueBy = addDays(now, REPORT_LIMITS.closingNoticeDays)
    const earliestClosing = subHours(dueBy, MAX_NOTICE_DELAY_HOURS)
    await this.processBatches('closing', (transaction) =>
      markClosingAnnounced(transaction, { dueBy, earliestClosing }, BATCH_SIZE),
    )
    await this.processBatches('closed', async (transaction) => {
      const rows = await closeExpiredReports(transaction, now, BATCH_SIZE)
      for (const { id } of rows) {
        await updatePhotoVisibility(transaction, { type: 'report', id }, 'private')
      }
      return rows
    })
  }

  // A batch and its notifications commit together, so each author is notified exactly once.
  private async processBatches(
    event: 'closing' | 'closed',
    updateBatch: (transaction: Transaction) => Promise<DueReportRow[]>,
  ): Promise<void> {
    let rowCount = BATCH_SIZE
    while (rowCount === BATCH_SIZE) {
      rowCount = await this.context.database.runTransaction(async (transaction) => {
        const rows = await updateBatch(transaction)
        for (const row of rows) await this.notifyAuthor(transaction, event, row)
        return rows.length
      })
    }
  }

  private notifyAuthor(
    transaction: Transaction,
    event: 'closing' | 'closed',
    report: DueReportRow,
  ): Promise<void> {
    return this.notifications.notifyUsers(transaction, {
      userIds: [report.ownerId],
      category: 'lostFound',
      path: buildReportPath(report.id),
      renderText: (locale) => {
        const values = { ...REPORT_LIMITS, title: formatReportTitle(locale, report) }
        return {
          title: translateReport(locale, `${event}.title`, values),
          body: translateReport(locale, `${event}.body`, values),
        }
      },
    })
  }
}
