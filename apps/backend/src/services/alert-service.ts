import type { AlertSettings, AlertSubscription } from '@pulang/shared/contracts/alerts'
import { toCellCentre } from '@pulang/shared/geo/grid'
import type { Locale } from '@pulang/shared/rules/locale'
import {
  deleteAlertSubscription,
  findAlertSubscription,
  markAlertSent,
  reserveAlerts,
  upsertAlertSubscription,
} from '../db/alerts'
import type { JobType } from '../db/job-queue'
import { acquireLock } from '../db/locks'
import { lockReport, type ReportRow } from '../db/reports'
import { translateReport } from '../i18n/reports'
import { buildReportPath } from '../lib/app-paths'
import { assertInMalaysia, findNearestTown } from '../lib/geo/malaysia'
import { formatReportHeadline, listReportFacts } from '../lib/reports/report-text'
import type { Actor, Context } from './context'
import type { NotificationService } from './notification-service'

export const SEND_ALERTS_JOB: JobType<{ reportId: string }> = { name: 'send_report_alerts' }

function toSubscription(settings: AlertSettings): AlertSubscription {
  return { ...settings, city: findNearestTown(settings).city }
}

// An alert holds none of the author's own words, so it cannot carry an advertisement to a city.
function renderAlertText(locale: Locale, report: ReportRow): { title: string; body: string } {
  const headline = formatReportHeadline(locale, report)
  const request = translateReport(locale, `alert.${report.kind}`)
  return {
    title: translateReport(locale, 'alert.title', { headline, city: report.city }),
    body: [...listReportFacts(locale, report), request].join(' · '),
  }
}

/** Neighbourhood alerts. */
export class AlertService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationService,
  ) {}

  async getSubscription(actor: Actor): Promise<AlertSubscription | null> {
    const settings = await findAlertSubscription(this.context.database, actor.id)
    return settings ? toSubscription(settings) : null
  }

  async saveSubscription(actor: Actor, input: AlertSettings): Promise<AlertSubscription> {
    assertInMalaysia(input)
    const settings = { ...input, ...toCellCentre(input, 'report') }
    await upsertAlertSubscription(this.context.database, actor.id, settings)
    return toSubscription(settings)
  }

  deleteSubscription(actor: Actor): Promise<void> {
    return deleteAlertSubscription(this.context.database, actor.id)
  }

  sendAlerts(reportId: string): Promise<void> {
    const { database, clock } = this.context
    return database.runTransaction(async (transaction) => {
      // Two reports in one town update the same subscribers, in no fixed order.
      await acquireLock(transaction, 'alert-subscribers')
      const report = await lockReport(transaction, reportId)
      if (report?.alertStatus !== 'pending') return

      const isOpen = report.visibleStatus === 'open'
      const userIds = isOpen ? await reserveAlerts(transaction, report, clock.now()) : []
      await markAlertSent(transaction, reportId, userIds.length)
      await this.notifications.notifyUsers(transaction, {
        userIds,
        category: 'lostFound',
        path: buildReportPath(reportId),
        sourceUserId: report.ownerId,
        renderText: (locale) => renderAlertText(locale, report),
      })
    })
  }
}
