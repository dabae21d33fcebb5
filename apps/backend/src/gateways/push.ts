import type { Device } from '@pulang/shared/contracts/notifications'

export interface PushMessage extends Device {
  title: string
  body: string
  /** The deep-link path to open when the notification is tapped. */
  path: string
  /** Stable across retries; a later message with the same id replaces the earlier one. */
  notificationId: string
}

export interface PushGateway {
  /** Returns one outcome per message, in the same order. */
  send(messages: PushMessage[]): Promise<('accepted' | 'dead_token' | 'retry' | 'rejected')[]>
}
