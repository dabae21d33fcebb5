import type { Feature } from '@pulang/backend/assembly/feature'
import type { Gateways } from '@pulang/backend/gateways/gateways'
import { createMapRouter } from './map-router'
import { Outbox } from './outbox'
import { createOutboxRouter } from './outbox-router'
import { createPaymentStandIn } from './payment'
import { createWriterStandIn } from './writer'

interface StandIns {
  outbox: Outbox
  payment: ReturnType<typeof createPaymentStandIn>
  gateways: Gateways
  /** The stand-ins' own pages. */
  feature: Feature
}

export function createStandIns(publicUrl: string): StandIns {
  const outbox = new Outbox()
  const payment = createPaymentStandIn(publicUrl)
  return {
    outbox,
    payment,
    gateways: {
      ...outbox.createGateways(),
      payment: payment.gateway,
      languageModel: createWriterStandIn(),
    },
    feature: { routers: [createOutboxRouter(outbox), createMapRouter(), payment.router] },
  }
}
