import { alertsApi } from '@pulang/shared/contracts/alerts'
import type { AlertService } from '../services/alert-service'
import { defineRoute, type Route } from './route'

export function createAlertRoutes(alerts: AlertService): Route[] {
  return [
    defineRoute(alertsApi.getAlertSubscription, ({ actor }) => alerts.getSubscription(actor)),
    defineRoute(alertsApi.saveAlertSubscription, ({ actor, body }) =>
      alerts.saveSubscription(actor, body),
    ),
    defineRoute(alertsApi.deleteAlertSubscription, ({ actor }) => alerts.deleteSubscription(actor)),
  ]
}
