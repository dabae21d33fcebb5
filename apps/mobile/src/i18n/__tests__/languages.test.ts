import { ERRORS } from '@pulang/shared/errors/codes'
import { english } from '../en'
import { malay } from '../ms'
import { chinese } from '../zh'

/** Replaces each message with its sorted placeholders, keeping the tree of keys. */
function extractPlaceholders(messages) {
  if (typeof messages === 'string') return (messages.match(/{{\w+}}/g) ?? []).sort()
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  )
}

test.each([
  ['Malay', malay],
  ['Chinese', chinese],
])('%s has the same keys and placeholders as English', (_name, language) => {
  expect(extractPlaceholders(language.messages)).toEqual(extractPlaceholders(english.messages))
})

test('every error code has a message', () => {
  expect(Object.keys(ERRORS).filter((code) => !(code in english.messages.errors))).toEqual([])
})
