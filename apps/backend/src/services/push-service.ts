import type { Device } from '@pulang/shared/contracts/notifications'
import { deleteDevices, listPushMessages, upsertDevice } from '../db/devices'
import { enqueueJob, type JobType } from '../db/job-queue'
import { applyGatewayTimeout } from '../lib/gateway-timeout'
import type { Actor, Context } from './context'

const MAX_RETRY_COUNT = 10

interface PushDelivery {
  notificationIds: string[]
  /** Set on a retry, so that devices that already have the push do not receive it again. */
  retry?: { deviceIds: string[]; count: number }
}

export const DELIVER_PUSH_JOB: JobType<PushDelivery> = { name: 'deliver_push' }

export class PushService {
  constructor(private readonly context: Context) {}

  registerDevice(actor: Actor, device: Device): Promise<void> {
    return upsertDevice(this.context.database, actor, device)
  }

  async deliverPush({ notificationIds, retry }: PushDelivery): Promise<void> {
    const { database, gateways, logger } = this.context
    const allMessages = await listPushMessages(database, notificationIds)
    const messages = allMessages.filter(
      ({ deviceId }) => !retry || retry.deviceIds.includes(deviceId),
    )
    if (!gateways.push || messages.length === 0) return

    const outcomes = await applyGatewayTimeout(gateways.push.send(messages))
    const listDeviceIds = (outcome: (typeof outcomes)[number]): string[] =>
      messages.filter((_message, index) => outcomes[index] === outcome).map((row) => row.deviceId)

    await deleteDevices(database, listDeviceIds('dead_token'))
    const rejectedCount = listDeviceIds('rejected').length
    if (rejectedCount > 0) logger.warn({ rejectedCount }, 'push gateway rejected messages')

    const nextRetry = { deviceIds: listDeviceIds('retry'), count: (retry?.count ?? 0) + 1 }
    if (nextRetry.deviceIds.length > 0 && nextRetry.count <= MAX_RETRY_COUNT) {
      const delivery = { notificationIds, retry: nextRetry }
      await enqueueJob(database, DELIVER_PUSH_JOB, delivery, { delaySeconds: 2 ** nextRetry.count })
    }
  }
}
