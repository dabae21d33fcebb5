import { randomInt } from 'node:crypto'
import { parseContactAddress, type ContactAddress } from '@pulang/shared/rules/contact'
import type { Locale } from '@pulang/shared/rules/locale'
import type { FlagReason } from '@pulang/shared/rules/moderation'
import { RETENTION, TERMS_VERSION } from '@pulang/shared/rules/privacy'
import { subHours } from 'date-fns/subHours'
import { subMinutes } from 'date-fns/subMinutes'
import { acquireLock } from '../db/locks'
import {
  countChallengesSince,
  deleteSignInRecordsBefore,
  insertAuthorizationCode,
  insertChallenge,
  recordGuess,
} from '../db/sign-in'
import { findOrInsertUser, recordTermsAcceptance } from '../db/users'
import { translateSignIn } from '../i18n/sign-in'
import { applyGatewayTimeout } from '../lib/gateway-timeout'
import { generateSecret, hashSecret } from '../lib/secrets'
import type { Context } from './context'

const CODE_MINUTES = 10
const MAX_GUESS_COUNT = 5
const SEND_LIMITS = [
  { windowHours: 1, maxCount: 5 },
  { windowHours: RETENTION.signInRecordHours, maxCount: 15 },
]

export type SignInProblem =
  | 'invalidAddress'
  | 'mailUnavailable'
  | 'smsUnavailable'
  | 'tooManyCodes'
  | 'deliveryFailed'
  | 'wrongCode'
  | 'expiredCode'

type Outcome<Success> = (Success & { problem?: undefined }) | { problem: SignInProblem }

type Authorization = { authorizationCode: string } | { suspensionReason: FlagReason }

// Salted with the challenge token, which is not stored, so a database dump cannot be brute-forced.
function hashCode(challengeToken: string, code: string): Buffer {
  return hashSecret(`${challengeToken}:${code}`)
}

/** Proves control of an email address or mobile number with a one-time code. */
export class SignInService {
  constructor(private readonly context: Context) {}

  async sendCode(
    addressText: string,
    locale: Locale,
  ): Promise<Outcome<{ challengeToken: string; address: string }>> {
    const contact = parseContactAddress(addressText)
    if (!contact) return { problem: 'invalidAddress' }
    const gateway = this.context.gateways[contact.channel]
    if (!gateway) return { problem: `${contact.channel}Unavailable` }

    const challengeToken = generateSecret()
    const code = String(randomInt(1_000_000)).padStart(6, '0')
    const isStored = await this.storeChallenge(contact, challengeToken, code)
    if (!isStored) return { problem: 'tooManyCodes' }

    const subject = translateSignIn(locale, 'mailSubject')
    const text = translateSignIn(locale, 'message', { code })
    try {
      await applyGatewayTimeout(gateway.send({ to: contact.address, subject, text }))
    } catch (error) {
      this.context.logger.error({ error, channel: contact.channel }, 'sign-in code delivery failed')
      return { problem: 'deliveryFailed' }
    }
    return { challengeToken, address: contact.address }
  }

  async verifyCode(
    challengeToken: string,
    codeText: string,
  ): Promise<Outcome<{ contact: ContactAddress }>> {
    const guess = await recordGuess(this.context.database, {
      tokenHash: hashSecret(challengeToken),
      codeHash: hashCode(challengeToken, codeText.normalize('NFKC').replace(/\D/g, '')),
      createdAfter: subMinutes(this.context.clock.now(), CODE_MINUTES),
      maxGuessCount: MAX_GUESS_COUNT,
    })
    if (!guess) return { problem: 'expiredCode' }
    if (!guess.isCorrect) return { problem: 'wrongCode' }
    return { contact: { channel: guess.channel, address: guess.address } }
  }

  /** Creates the account on first use, and returns the code that the app exchanges for a token. */
  async authorizeContact(
    contact: ContactAddress,
    request: { codeChallenge: string; redirectUri: string; locale: Locale },
  ): Promise<Authorization> {
    const { database, clock } = this.context
    const { codeChallenge, redirectUri, locale } = request
    const createdAt = clock.now()
    const displayName = translateSignIn(locale, 'defaultDisplayName')
    const user = await findOrInsertUser(database, { ...contact, displayName, locale, createdAt })
    if (user.isSuspended) return { suspensionReason: user.suspensionReason ?? 'other' }
    await recordTermsAcceptance(database, user.id, TERMS_VERSION, createdAt)

    const authorizationCode = generateSecret()
    await insertAuthorizationCode(database, {
      codeHash: hashSecret(authorizationCode),
      userId: user.id,
      isNewUser: user.isNew,
      codeChallenge,
      redirectUri,
      createdAt,
    })
    return { authorizationCode }
  }

  purgeExpiredCodes(): Promise<void> {
    const { database, clock } = this.context
    return deleteSignInRecordsBefore(database, subHours(clock.now(), RETENTION.signInRecordHours))
  }

  /** Returns false if the address has reached a send limit. */
  private storeChallenge(contact: ContactAddress, token: string, code: string): Promise<boolean> {
    const { database, clock, settings } = this.context
    const now = clock.now()
    return database.runTransaction(async (transaction) => {
      await acquireLock(transaction, `sign-in:${contact.address}`)
      for (const { windowHours, maxCount } of SEND_LIMITS) {
        const since = subHours(now, windowHours)
        const sentCount = await countChallengesSince(transaction, contact.address, since)
        if (sentCount >= maxCount * settings.RATE_LIMIT_SCALE) return false
      }
      await insertChallenge(transaction, {
        ...contact,
        tokenHash: hashSecret(token),
        codeHash: hashCode(token, code),
        createdAt: now,
      })
      return true
    })
  }
}
