import fc from 'fast-check'
import { expect, test } from 'vitest'
import { isPaymentRequest } from '../payment-request'

const PAYMENT_REQUESTS = [
  'Please pay a RM200 deposit to hold him',
  'There is a small booking fee',
  'You need to pay first, then I will deliver',
  'Can you bank in today?',
  'Just transfer RM150 and she is yours',
  'Maybank 5140 1234 5678',
  'CIMB 7012345678 Ali',
  '1640-1234-5678',
  'I will send my account number',
  'TNG also can',
  'Boleh bayar dulu tak?',
  'Kena bagi wang pendahuluan RM100',
  'Duit booking RM50 je',
  'Sila masukkan duit hari ini',
  'Ini no akaun saya',
  'Kos penghantaran RM300 dari Sabah',
  '请先付订金',
  '需要押金RM100',
  '請先轉帳給我',
  '这是我的银行户口',
  'No deposit, only the delivery fee',
]

const ORDINARY_MESSAGES = [
  'Is Milo still available?',
  'No deposit needed, just come and meet her',
  "We don't take deposits",
  'The adoption fee is RM50, paid when you collect him',
  'Call me on 012-345 6789',
  'WhatsApp +60 11-2345 6789',
  'The clinic is on 03-7956 1234',
  'Meet outside Maybank in SS2, my number is 0123456789',
  'Her microchip is 458098500123456',
  'See you on 2027-01-09 10 am',
  'We found him at the bus depot',
  'I can transfer her to your carrier',
  'Tak perlu deposit, datang tengok dulu',
  'Kucing ni dah vaksin ke?',
  '不需要订金，先来看看吧',
  '我一定会好好照顾它',
]

test.each(PAYMENT_REQUESTS)('warns about %j', (message) => {
  expect(isPaymentRequest(message)).toBe(true)
})

test.each(ORDINARY_MESSAGES)('does not warn about %j', (message) => {
  expect(isPaymentRequest(message)).toBe(false)
})

test('letter case, full-width forms and invisible characters do not change the result', () => {
  const toFullWidth = (character: string) => String.fromCharCode(character.charCodeAt(0) + 0xfee0)
  const transformArbitrary = fc.constantFrom(
    (text: string) => text.toUpperCase(),
    (text: string) => text.replace(/[!-~]/g, toFullWidth),
    (text: string) => [...text].join('\u200b'),
    (text: string) => text.replaceAll(' ', ' \n '),
  )
  const messageArbitrary = fc.constantFrom(...PAYMENT_REQUESTS, ...ORDINARY_MESSAGES)
  fc.assert(
    fc.property(
      messageArbitrary,
      fc.array(transformArbitrary, { maxLength: 3 }),
      (message, transforms) => {
        const variant = transforms.reduce((text, transform) => transform(text), message)
        return isPaymentRequest(variant) === isPaymentRequest(message)
      },
    ),
  )
})

test('surrounding sentences do not hide a request', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom(...PAYMENT_REQUESTS), fc.string(), (...sentences) =>
      isPaymentRequest(sentences.join('. ')),
    ),
  )
})
