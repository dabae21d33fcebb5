// A GATEWAYS_MODULE that sends mail over SMTP. A module may also export `sms`, `push` and
// `payment`; their interfaces are in apps/backend/src/gateways/.
import { createTransport } from 'nodemailer'

const { SMTP_URL, MAIL_FROM } = process.env
if (!SMTP_URL || !MAIL_FROM) throw new Error('SMTP_URL and MAIL_FROM must be set')

const transport = createTransport(SMTP_URL)

/** @type {import('@pulang/backend/gateways/mail').MailGateway} */
export const mail = {
  async send({ to, subject, text }) {
    await transport.sendMail({ from: MAIL_FROM, to, subject, text })
  },
}
