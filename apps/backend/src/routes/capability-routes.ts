import { capabilitiesApi } from '@pulang/shared/contracts/capabilities'
import type { Context } from '../services/context'
import { defineRoute, type Route } from './route'

export function createCapabilityRoutes({ gateways, settings }: Context): Route[] {
  return [
    defineRoute(capabilitiesApi.getCapabilities, () => ({
      mail: Boolean(gateways.mail),
      sms: Boolean(gateways.sms),
      push: Boolean(gateways.push),
      payment: Boolean(gateways.payment),
      writer: Boolean(settings.AI_BASE_URL ?? gateways.languageModel),
      contactEmail: settings.CONTACT_EMAIL,
    })),
  ]
}
