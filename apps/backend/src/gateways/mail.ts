export interface MailMessage {
  to: string
  subject: string
  text: string
}

export interface MailGateway {
  /** Resolves once the provider has accepted the message. */
  send(message: MailMessage): Promise<void>
}
