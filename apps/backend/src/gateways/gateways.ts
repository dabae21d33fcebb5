import type { LanguageModel } from './language-model'
import type { MailGateway } from './mail'
import type { PaymentGateway } from './payment'
import type { PushGateway } from './push'
import type { SmsGateway } from './sms'

/** Supplied by the entry point. `mail` or `sms` is required; omitting another disables its feature. */
export interface Gateways {
  mail?: MailGateway
  sms?: SmsGateway
  push?: PushGateway
  payment?: PaymentGateway
  /** Used when AI_BASE_URL is unset. */
  languageModel?: LanguageModel
}
