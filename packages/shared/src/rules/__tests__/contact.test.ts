import { expect, test } from 'vitest'
import { formatMobileNumber, parseContactAddress } from '../contact'

test.each([
  '0123456789',
  '012-345 6789',
  '(012) 345.6789',
  '+60 12-345 6789',
  '+6012–3456789',
  '60123456789',
  '0060123456789',
  '+60 (0)12 345 6789',
  '123456789',
  '０１２３４５６７８９',
  '\u202a+60 12‑345 6789\u202c',
])('parses the mobile number %s', (text) => {
  expect(parseContactAddress(text)).toEqual({ channel: 'sms', address: '+60123456789' })
})

test('parses an 011 number with eight subscriber digits', () => {
  expect(parseContactAddress('011-2345 6789')?.address).toBe('+601123456789')
})

test('lower-cases and trims an email address', () => {
  expect(parseContactAddress(' Aina@Example.COM ')?.address).toBe('aina@example.com')
})

test.each([
  '',
  '03-7956 1234',
  '+65 9123 4567',
  '012345',
  '01234567890123',
  'aina@',
  'a@b.my\nBcc: c@d.my',
])('rejects %j', (text) => {
  expect(parseContactAddress(text)).toBeUndefined()
})

test.for([
  ['+60123456789', '012-345 6789'],
  ['+601123456789', '011-2345 6789'],
  ['aina@example.com', 'aina@example.com'],
])('%s is formatted as %s', ([text, expected]) => {
  expect(formatMobileNumber(text)).toBe(expected)
})
