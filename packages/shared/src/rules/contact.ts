import { z } from 'zod'

export interface ContactAddress {
  channel: 'mail' | 'sms'
  /** A lower-case email address or an E.164 number. */
  address: string
}

const emailSchema = z.email().max(254)

// 011 and 015 numbers have eight subscriber digits; the other mobile prefixes have seven.
const MOBILE_NUMBER_PATTERN = /^(?:(?:\+|00)?60)?0?(1[15]\d{8}|1[02-46-9]\d{7})$/

// Includes Unicode dashes and the direction marks that contact apps add to a copied number.
const NUMBER_SEPARATORS = /[\s().\-\u2010-\u2015\u200e\u202a-\u202e]/g

/** Returns the E.164 form of a Malaysian mobile number in any usual spelling. */
export function parseMobileNumber(text: string): string | undefined {
  const match = MOBILE_NUMBER_PATTERN.exec(text.normalize('NFKC').replace(NUMBER_SEPARATORS, ''))
  return match ? `+60${match[1]}` : undefined
}

export function parseContactAddress(text: string): ContactAddress | undefined {
  const email = emailSchema.safeParse(text.normalize('NFKC').trim().toLowerCase())
  if (email.success) return { channel: 'mail', address: email.data }
  const mobileNumber = parseMobileNumber(text)
  return mobileNumber ? { channel: 'sms', address: mobileNumber } : undefined
}

/** Formats an E.164 mobile number as "012-345 6789" or "011-2345 6789". Returns other text unchanged. */
export function formatMobileNumber(text: string): string {
  return text.replace(/^\+60(1\d)(\d{3,4})(\d{4})$/, '0$1-$2 $3')
}
