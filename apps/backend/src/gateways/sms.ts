export interface SmsMessage {
  /** E.164, for example +60123456789. */
  to: string
  text: string
}

export interface SmsGateway {
  /** Resolves once the provider has accepted the message. */
  send(message: SmsMessage): Promise<void>
}
