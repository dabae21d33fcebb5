import { EventEmitter } from 'node:events'
import type { Gateways } from '@pulang/backend/gateways/gateways'
import type { MailMessage } from '@pulang/backend/gateways/mail'
import type { PushMessage } from '@pulang/backend/gateways/push'
import type { SmsMessage } from '@pulang/backend/gateways/sms'

const MAX_ENTRY_COUNT = 20_000

type TextEntry = ({ channel: 'mail' } & MailMessage) | ({ channel: 'sms' } & SmsMessage)
type PushEntry = { channel: 'push'; to: string } & PushMessage
type OutboxEntry = TextEntry | PushEntry

/** Stands in for the mail, SMS and push providers by recording what they would have sent. */
export class Outbox extends EventEmitter<{ entry: [OutboxEntry] }> {
  readonly entries: OutboxEntry[] = []

  createGateways(): Required<Pick<Gateways, 'mail' | 'sms' | 'push'>> {
    return {
      mail: { send: (message) => this.recordEntry({ channel: 'mail', ...message }) },
      sms: { send: ({ to, text }) => this.recordEntry({ channel: 'sms', to, text }) },
      push: {
        send: async (messages) => {
          for (const message of messages) {
            await this.recordEntry({ channel: 'push', to: message.token, ...message })
          }
          return messages.map(() => 'accepted')
        },
      },
    }
  }

  listPushes(deviceToken: string): PushEntry[] {
    return this.entries.filter(
      (entry): entry is PushEntry => entry.channel === 'push' && entry.to === deviceToken,
    )
  }

  /** Returns the mail and SMS sent to `address`, oldest first. */
  listMessages(address: string): TextEntry[] {
    return this.entries.filter(
      (entry): entry is TextEntry => entry.channel !== 'push' && entry.to === address,
    )
  }

  private recordEntry(entry: OutboxEntry): Promise<void> {
    if (this.entries.push(entry) > MAX_ENTRY_COUNT) this.entries.shift()
    this.emit('entry', entry)
    return Promise.resolve()
  }
}
